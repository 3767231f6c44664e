import { readReplicationState } from '../../db/queries/replicationState';
import {
  countLibraryContents,
  countSyncBacklog,
  selectQueueEntries,
  type LibraryContents,
  type QueueEntry,
} from '../../db/queries/syncBacklog';
import type { SyncAccount, SyncBacklog } from '../../models/sync';
import { isSameAccount, loadCredentials, type Credentials } from '../../sync/credentials';
import type { ServiceContext } from '../context';

export type { QueueEntry };

const MAX_LISTED_ENTRY_COUNT = 30;

export interface SyncConnection {
  /** The account that the library is bound to; null before the first set-up. */
  account: SyncAccount | null;
  isSignedIn: boolean;
}

/** Returns null when the device has no session for the account that the library is bound to. */
export async function getBoundCredentials({
  database,
  platform,
}: ServiceContext): Promise<Credentials | null> {
  const account = await readReplicationState(database.reader);
  const credentials = account && (await loadCredentials(platform));
  return account && credentials && isSameAccount(account, credentials) ? credentials : null;
}

export async function getSyncConnection(context: ServiceContext): Promise<SyncConnection> {
  const state = await readReplicationState(context.database.reader);
  return {
    account: state
      ? { serverUrl: state.serverUrl, accountId: state.accountId, email: state.email }
      : null,
    isSignedIn: (await getBoundCredentials(context)) !== null,
  };
}

export function getSyncBacklog({ database }: ServiceContext): Promise<SyncBacklog> {
  return countSyncBacklog(database.reader);
}

export function getLibraryContents({ database }: ServiceContext): Promise<LibraryContents> {
  return countLibraryContents(database.reader);
}

/** Returns the first entries of each list. `getSyncBacklog` has the totals. */
export function listQueueEntries({
  database,
  sync,
}: ServiceContext): Promise<{ refused: QueueEntry[]; waiting: QueueEntry[] }> {
  return selectQueueEntries(
    database.reader,
    sync.activity.getState().failedDownloadIds,
    MAX_LISTED_ENTRY_COUNT,
  );
}
