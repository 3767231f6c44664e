import { z } from 'zod';

import { MAX_CIPHERTEXT_LENGTH } from './limits';

/** Lowercase only: an id is part of the associated data, so it must round-trip unchanged. */
export const recordIdSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lowercase UUID');

export const base64Schema = z.string().regex(/^[A-Za-z0-9+/]+={0,2}$/, 'Expected Base64');

export const syncRecordSchema = z.object({
  id: recordIdSchema,
  deletionVersion: z.int32().nonnegative(),
  isPurged: z.boolean(),
  /** Milliseconds since the epoch; 0 for a seeded default. */
  updatedAt: z.int().nonnegative(),
  changeId: z.string().regex(/^[!-~]{1,64}$/, 'Expected 1 to 64 printable ASCII characters'),
  ciphertext: base64Schema.max(MAX_CIPHERTEXT_LENGTH),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type RecordVersion = Omit<SyncRecord, 'id' | 'ciphertext'>;

/**
 * Orders two versions of one record. The result is positive when `first` wins, negative when
 * `second` wins, and 0 when both are the same write.
 */
export function compareRecordVersions(first: RecordVersion, second: RecordVersion): number {
  return (
    first.deletionVersion - second.deletionVersion ||
    Number(first.isPurged) - Number(second.isPurged) ||
    first.updatedAt - second.updatedAt ||
    compareCodeUnits(first.changeId, second.changeId)
  );
}

/** Unlike `localeCompare`, gives the same order on every device. */
function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? 1 : -1;
}
