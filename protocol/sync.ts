import { z } from 'zod';

import { syncRecordSchema, type SyncRecord } from './records';

/** The body of `POST /sync/push`. */
export interface PushRequest {
  records: SyncRecord[];
  /** The device's pull cursor. Omitted before its first pull. */
  since?: string;
}

const pushResultSchema = z.discriminatedUnion('status', [
  /** The server holds this version, from this push or an earlier one. */
  z.object({ status: z.literal('accepted') }),
  /** The server holds a version that wins; a pull delivers it. */
  z.object({ status: z.literal('superseded') }),
  z.object({ status: z.literal('refused'), reason: z.string() }),
]);

export type PushResult = z.infer<typeof pushResultSchema>;

export type RefusalReason = 'invalid_record' | 'record_too_large';

export const pushResponseSchema = z.object({
  /** One result for each record, in the order of the request. */
  results: z.array(pushResultSchema),
  /**
   * A cursor past the pushed records, so that the device does not pull its own writes. Null when
   * records that the device has not pulled lie after `since`.
   */
  cursor: z.string().nullable(),
});

export type PushResponse = z.infer<typeof pushResponseSchema>;

/** The response of `GET /sync/pull?since=`. */
export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  /** Opaque; the `since` of the next request. */
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type PullResponse = z.infer<typeof pullResponseSchema>;
