import { MILLISECONDS_PER_DAY } from './dates';

export const TRASH_RETENTION_DAYS = 30;

/** A row is purged when its retention started strictly before the returned time. */
export function getRetentionCutoff(now: number): number {
  return now - TRASH_RETENTION_DAYS * MILLISECONDS_PER_DAY;
}

export function countRemainingDays(retentionStartedAt: number, now: number): number {
  const dayCount = Math.ceil((retentionStartedAt - getRetentionCutoff(now)) / MILLISECONDS_PER_DAY);
  return Math.min(Math.max(dayCount, 0), TRASH_RETENTION_DAYS);
}
