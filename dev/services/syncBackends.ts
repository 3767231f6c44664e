import { openDirectoryStorage } from '../../server/storage/directoryStorage';
import type { MediaStorage } from '../../server/storage/types';
import { openDatabase } from '../../server/store/database';
import { createPostgresStore } from '../../server/store/postgresStore';
import type { SyncStore } from '../../server/store/types';
import { createMemoryStorage, type MemoryFiles } from './syncMemoryStorage';
import { createMemoryStore, type MemoryTables } from './syncMemoryStore';

/** Where a stand-in keeps its rows and files. */
export interface SyncBackend {
  store: SyncStore;
  storage: MediaStorage;
  close(): Promise<void>;
}

export function createMemoryBackend(tables?: MemoryTables, files?: MemoryFiles): SyncBackend {
  return {
    store: createMemoryStore(tables),
    storage: createMemoryStorage(files),
    async close() {},
  };
}

export async function openPostgresBackend(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<SyncBackend> {
  const storage = await openDirectoryStorage(mediaDirectory);
  const { database, close } = await openDatabase(databaseUrl);
  return { store: createPostgresStore(database), storage, close };
}
