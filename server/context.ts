import type { FastifyBaseLogger } from 'fastify';

import type { IdentityVerifier } from './identity';
import type { MediaStorage } from './storage/types';
import type { SyncStore } from './store/types';

export interface Limits {
  quotaBytes: number;
  /** For each account. */
  requestsPerMinute: number;
  /** For each client address. */
  signInsPerMinute: number;
}

export interface ServerDependencies {
  store: SyncStore;
  storage: MediaStorage;
  identity: IdentityVerifier;
  limits: Limits;
  /** Milliseconds since the epoch. */
  getTime(): number;
}

export interface ServerContext extends ServerDependencies {
  logger: FastifyBaseLogger;
}
