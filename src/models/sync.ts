import { z } from 'zod';

/** Why sync is not progressing, most urgent first. */
export const SYNC_PROBLEMS = [
  'signed-out',
  'key-mismatch',
  'offline',
  'cloud-full',
  'device-full',
  'server-error',
  'device-error',
] as const;

export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export interface SyncAccount {
  serverUrl: string;
  accountId: string;
  email: string | null;
}

/** What the engine is doing. It is not persisted. */
export interface SyncActivity {
  problem: SyncProblem | null;
  /** Consecutive passes that ended in a problem. */
  failureCount: number;
  /** The server's `Retry-After`; 0 when it gave none. */
  retryAfterMs: number;
  /** True while rows are exchanged, also when there turn out to be none. */
  isReplicating: boolean;
  /** True while a pull has further pages, whose number is unknown. */
  hasMorePages: boolean;
  /** True while any worker runs. */
  isBusy: boolean;
  /** Rows sent and files transferred since the engine was last idle. */
  completedCount: number;
  /** From 0 to 1 by media id, for the originals in transit. */
  transferProgress: Readonly<Record<string, number>>;
  /** Items whose download failed verification or was refused. They wait for Retry. */
  failedDownloadIds: readonly string[];
}

/** What the database has yet to exchange. */
export interface SyncBacklog {
  recordCount: number;
  uploadCount: number;
  downloadCount: number;
  refusedCount: number;
  /** Pulled records that failed authentication. */
  rejectedCount: number;
  /** Pulled records that need a newer app version. */
  deferredCount: number;
}

export type SyncStatus =
  | { state: 'off' | 'synced' | 'refused' | 'waiting' | SyncProblem }
  /** `progress` is null while the amount of work is unknown. */
  | { state: 'syncing'; progress: number | null };

export function getSyncStatus(
  activity: SyncActivity,
  backlog: SyncBacklog,
  hasSynced: boolean,
): SyncStatus {
  if (activity.problem) return { state: activity.problem };
  const { completedCount, failedDownloadIds, isBusy } = activity;
  const outgoingCount = backlog.recordCount + backlog.uploadCount;
  const incomingCount = Math.max(backlog.downloadCount - failedDownloadIds.length, 0);
  const partialCount = Object.values(activity.transferProgress).reduce(
    (sum, value) => sum + value,
    0,
  );

  if (outgoingCount > 0 || (isBusy && incomingCount > 0)) {
    const totalCount = completedCount + outgoingCount + incomingCount;
    return {
      state: 'syncing',
      progress: Math.min((completedCount + partialCount) / totalCount, 1),
    };
  }
  if (!hasSynced || (isBusy && activity.hasMorePages)) return { state: 'syncing', progress: null };
  if (backlog.refusedCount + backlog.rejectedCount + failedDownloadIds.length > 0)
    return { state: 'refused' };
  return { state: incomingCount > 0 ? 'waiting' : 'synced' };
}

const SERVER_URL_PATTERN =
  /^https?:\/\/(?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?(?:\/[\w.~/-]*)?$/i;

/** Adds `https://` to a bare host, and gives one server one spelling. */
function normalizeServerUrl(address: string): string {
  const url = address.includes('://') ? address : `https://${address}`;
  return url.replace(/^\w+:\/\/[^/]*/, (origin) => origin.toLowerCase()).replace(/\/+$/, '');
}

export function createServerUrlSchema(allowsHttp: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter the server address.')
    .overwrite(normalizeServerUrl)
    .regex(SERVER_URL_PATTERN, 'Enter an address such as sync.example.com.')
    .refine(
      (url) => allowsHttp || url.startsWith('https://'),
      'The address must start with https://.',
    );
}

/** Returns the address as users know it, without `https://`. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
