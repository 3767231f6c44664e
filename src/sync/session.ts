import type { Database, Transaction } from '../db/database';
import {
  readReplicationState,
  updateReplicationState,
  type ReplicationState,
} from '../db/queries/replicationState';
import type { MediaItem } from '../models/records';
import type { Cipher, ServicePlatform } from '../platform/types';
import type { ActivityStore } from './activity';
import { createSyncApi, type SyncApi } from './api';
import { isSameAccount, loadCredentials } from './credentials';
import { createKeyCipher, loadRecoveryKey } from './keyStore';

export interface CompletedDownload {
  item: MediaItem;
  file: 'original' | 'thumbnail';
  temporaryPath: string;
}

/** What sync needs from the layers around it. */
export interface SyncEnvironment {
  platform: ServicePlatform;
  database: Database;
  /** Runs after a complete pull that brought tombstones or their possible dependents. */
  onPullApplied(): Promise<void>;
  /** Moves the file into the library. Rejects with `unreadable-file` when it fails verification. */
  storeDownload(download: CompletedDownload): Promise<void>;
  /** Resolves when no thumbnail is being made. */
  waitForThumbnails(): Promise<void>;
}

/** One connection to one account. It ends on 401, on 409 and when the set-up changes. */
export interface SyncSession extends SyncEnvironment {
  api: SyncApi;
  cipher: Cipher;
  activity: ActivityStore;
  /** The stored state, as of this session's last commit. */
  state: ReplicationState;
  abortController: AbortController;
  /**
   * Commits `writeProgress`'s writes, the state changes that it returns and the newest checkpoint.
   * Rejects once the session has ended, so a late response changes nothing.
   */
  commitProgress(writeProgress: ProgressWriter): Promise<void>;
}

type ProgressWriter = (
  transaction: Transaction,
  state: ReplicationState,
) => Promise<Partial<ReplicationState> | void>;

function assertSessionActive({ abortController }: SyncSession): void {
  if (abortController.signal.aborted) throw new Error('The sync session has ended');
}

/** Returns null when the device has no token for the account that the library is bound to. */
export async function openSession(
  environment: SyncEnvironment,
  activity: ActivityStore,
): Promise<SyncSession | null> {
  const { platform, database } = environment;
  const state = await readReplicationState(database.reader);
  const credentials = await loadCredentials(platform);
  if (!state || !credentials || !isSameAccount(state, credentials)) return null;

  const abortController = new AbortController();
  const session: SyncSession = {
    ...environment,
    api: createSyncApi(credentials, {
      checkpoint: state.checkpoint,
      signal: abortController.signal,
    }),
    cipher: await createKeyCipher(platform, await loadRecoveryKey(platform)),
    activity,
    state,
    abortController,
    async commitProgress(writeProgress) {
      const savedChanges = await database.runTransaction(async (transaction) => {
        assertSessionActive(session);
        const changes = await writeProgress(transaction, session.state);
        await updateReplicationState(transaction, {
          ...changes,
          checkpoint: session.api.getCheckpoint(),
        });
        return changes;
      });
      session.state = { ...session.state, ...savedChanges };
    },
  };
  return session;
}
