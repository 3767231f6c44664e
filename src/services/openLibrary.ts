import { Mutex } from 'async-mutex';

import { openDatabase } from '../db/openDatabase';
import { mergeDeferredRecords } from '../db/queries/recordMerge';
import type { ServicePlatform } from '../platform/types';
import type { ServiceContext } from './context';
import { deleteOrphanFiles } from './media/orphanFiles';
import { createMissingThumbnails } from './media/thumbnails';
import { erasePurgedData, purgeExpiredRecords } from './trash/purge';

/** Opens the database and finishes whatever the previous launch left incomplete. */
export async function openLibrary(platform: ServicePlatform): Promise<ServiceContext> {
  const { database } = await openDatabase(platform);
  const context: ServiceContext = { platform, database, thumbnailMutex: new Mutex() };
  try {
    await platform.files.clearTemporaryFiles();
    await deleteOrphanFiles(context, 'unindexed');
    await database.runTransaction(mergeDeferredRecords);
    await erasePurgedData(context);
    await purgeExpiredRecords(context);
    await createMissingThumbnails(context);
    return context;
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeLibrary(context: ServiceContext): Promise<void> {
  await context.thumbnailMutex.waitForUnlock();
  await context.database.close();
}
