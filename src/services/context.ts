import type { Mutex } from 'async-mutex';

import type { Database } from '../db/database';
import type { ServicePlatform } from '../platform/types';
import type { SyncEngine } from '../sync/engine';

/** The first argument of every service function. */
export interface ServiceContext {
  platform: ServicePlatform;
  database: Database;
  /** Held while a thumbnail is made in the background. */
  thumbnailMutex: Mutex;
  sync: SyncEngine;
}
