import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { AuthConfig } from '../../protocol/auth';
import { createApp } from '../../server/app';
import type { Limits } from '../../server/context';
import type { LogSettings } from '../../server/http/logging';
import { createIdentityVerifier } from '../../server/identity';
import { DEFAULT_LIMITS } from '../../server/settings';
import { createMemoryBackend, openPostgresBackend, type SyncBackend } from './syncBackends';
import type { SyncFault } from './syncFaults';
import { addFaultSwitch } from './syncFaultSwitch';

interface ListenOptions {
  port: number;
  host: string;
  identityProvider: AuthConfig;
}

interface StandInOptions extends ListenOptions {
  /** Selects PostgreSQL and `mediaDirectory` in place of memory. */
  databaseUrl?: string;
  mediaDirectory: string;
}

interface ServeOptions extends ListenOptions {
  limits?: Partial<Limits>;
  log?: LogSettings;
  getTime?: () => number;
}

export interface SyncStandIn {
  /** The loopback address. */
  url: string;
  setFault(fault: SyncFault): void;
  /** Ends every session, so that each device's next request gets 401. */
  expireSessions(): Promise<void>;
  close(): Promise<void>;
}

export async function startSyncStandIn(options: StandInOptions): Promise<SyncStandIn> {
  const backend = options.databaseUrl
    ? await openPostgresBackend(options.databaseUrl, options.mediaDirectory)
    : createMemoryBackend();
  return serveBackend(backend, options);
}

/** Serves the production routes over `backend`, with the `/dev` routes added. */
export async function serveBackend(
  backend: SyncBackend,
  { port, host, identityProvider, ...options }: ServeOptions,
): Promise<SyncStandIn> {
  const { store, storage } = backend;
  const { log = { level: 'error' }, getTime = Date.now } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const { issuer, clientId } = identityProvider;
  const app = createApp(
    { store, storage, identity: createIdentityVerifier({ issuer, clientId }), limits, getTime },
    { corsOrigins: ['*'], trustedProxies: [], log },
  );

  const setFault = addFaultSwitch(app, limits);
  const expireSessions = () => store.deleteSessionsUsedBefore(getTime() + 1);
  app.delete('/dev/sessions', async (_request, reply) => {
    await expireSessions();
    return reply.code(204).send();
  });
  publishIssuerOnRequestHost(app);
  await app.listen({ port, host });

  return {
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    setFault,
    expireSessions,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await backend.close();
    },
  };
}

/** A phone reaches the identity provider by the LAN address that it used for this server. */
function publishIssuerOnRequestHost(app: FastifyInstance): void {
  app.addHook<AuthConfig>('preSerialization', async (request, reply, payload) => {
    if (request.routeOptions.url !== '/auth/config' || reply.statusCode !== 200) return payload;
    const issuerUrl = new URL(payload.issuer);
    issuerUrl.hostname = request.hostname;
    return { ...payload, issuer: issuerUrl.origin };
  });
}
