import { readReplicationState } from '../../db/queries/replicationState';
import {
  countLibraryContents,
  countSyncBacklog,
  selectQueueEntries,
  type LibraryContents,
  type QueueEntry,
  type QueueEntryPage,
} from '../../db/queries/syncBacklog';
import {
  getSyncStatus,
  type SyncAccount,
  type SyncBacklog,
  type SyncStatus,
} from '../../models/sync';
import { isSameAccount, loadCredentials } from '../../sync/credentials';
import type { ServiceContext } from '../context';
import { getSettings } from '../settings';

export type { QueueEntry, QueueEntryPage };

const MAX_LISTED_ENTRY_COUNT = 20;

export interface SyncConnection {
  /** The account that the library is bound to; null before the first set-up. */
  account: SyncAccount | null;
  isSignedIn: boolean;
}

export interface SyncOverview {
  status: SyncStatus;
  lastSyncAt: number | null;
  /** Null while sync is off. */
  backlog: SyncBacklog | null;
}

export interface SyncQueue {
  refused: QueueEntryPage;
  waiting: QueueEntryPage;
}

export async function getSyncConnection({
  database,
  platform,
}: ServiceContext): Promise<SyncConnection> {
  const state = await readReplicationState(database.reader);
  if (!state) return { account: null, isSignedIn: false };
  const account = { serverUrl: state.serverUrl, accountId: state.accountId, email: state.email };
  const credentials = await loadCredentials(platform);
  return { account, isSignedIn: credentials !== null && isSameAccount(account, credentials) };
}

export async function getSyncOverview(context: ServiceContext): Promise<SyncOverview> {
  // Read first: once the engine is idle, the backlog that is read afterwards is final.
  const activity = context.sync.activity.getState();
  const { syncEnabled, lastSyncAt } = await getSettings(context);
  if (!syncEnabled) return { status: { state: 'off' }, lastSyncAt, backlog: null };
  const backlog = await countSyncBacklog(context.database.reader);
  return { status: getSyncStatus(activity, backlog, lastSyncAt !== null), lastSyncAt, backlog };
}

export function getLibraryContents({ database }: ServiceContext): Promise<LibraryContents> {
  return countLibraryContents(database.reader);
}

export function getSyncQueue({ database, sync }: ServiceContext): Promise<SyncQueue> {
  return selectQueueEntries(
    database.reader,
    sync.activity.getState().failedDownloadIds,
    MAX_LISTED_ENTRY_COUNT,
  );
}
