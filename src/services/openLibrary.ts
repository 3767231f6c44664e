import { Mutex } from 'async-mutex';

import { openDatabase } from '../db/openDatabase';
import { mergeDeferredRecords } from '../db/queries/recordMerge';
import type { ServicePlatform } from '../platform/types';
import { deleteCredentials } from '../sync/credentials';
import { createSyncEngine } from '../sync/engine';
import type { ServiceContext } from './context';
import { deleteOrphanFiles } from './media/orphanFiles';
import { createMissingThumbnails } from './media/thumbnails';
import { storeDownload } from './sync/storeDownload';
import { completeRemotePurges, erasePurgedData, purgeExpiredRecords } from './trash/purge';

/** Opens the database and finishes whatever the previous launch left incomplete. */
export async function openLibrary(platform: ServicePlatform): Promise<ServiceContext> {
  const { database, isNew } = await openDatabase(platform);
  const thumbnailMutex = new Mutex();
  const sync = createSyncEngine({
    platform,
    database,
    onPullApplied: () => completeRemotePurges(context),
    storeDownload: (download) => storeDownload(context, download),
    waitForThumbnails: () => thumbnailMutex.waitForUnlock(),
  });
  const context: ServiceContext = { platform, database, thumbnailMutex, sync };
  try {
    // The iOS keychain can outlive an uninstall.
    if (isNew) await deleteCredentials(platform);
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
  await context.sync.close();
  await context.thumbnailMutex.waitForUnlock();
  await context.database.close();
}
