/**
 * - `fail`: every API request gets 503.
 * - `timeout`: no API request gets a response.
 * - `full`: the quota is 0, so writes other than purges get 507.
 * - `refuse`: every pushed record is refused, and part uploads get 400.
 */
export const SYNC_FAULTS = ['none', 'fail', 'timeout', 'full', 'refuse'] as const;

export type SyncFault = (typeof SYNC_FAULTS)[number];
