import { MILLISECONDS_PER_MINUTE } from './dates';
import type { Settings } from './settings';

export const LOCK_TIMEOUTS: { minutes: Settings['lockTimeoutMin']; label: string }[] = [
  { minutes: 0, label: 'Immediately' },
  { minutes: 1, label: '1 minute' },
  { minutes: 5, label: '5 minutes' },
  { minutes: 15, label: '15 minutes' },
];

/** How long one of the app's own pickers or prompts may keep it in the background unlocked. */
const SYSTEM_PROMPT_TIMEOUT_MINUTES = 5;

/** Fails closed: a missing timestamp, or a clock that was set backwards, locks. */
export function isLockDue(
  {
    lockEnabled,
    lockTimeoutMin,
    lastBackgroundAt,
  }: Pick<Settings, 'lockEnabled' | 'lockTimeoutMin' | 'lastBackgroundAt'>,
  now: number,
  wasSystemPromptOpen: boolean,
): boolean {
  if (!lockEnabled) return false;
  if (lastBackgroundAt === null || now < lastBackgroundAt) return true;
  const timeoutMinutes = Math.max(
    lockTimeoutMin,
    wasSystemPromptOpen ? SYSTEM_PROMPT_TIMEOUT_MINUTES : 0,
  );
  return now - lastBackgroundAt >= timeoutMinutes * MILLISECONDS_PER_MINUTE;
}
