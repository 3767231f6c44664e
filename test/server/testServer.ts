import {
  startIdentityProvider,
  type IdentityProviderStandIn,
} from '../../dev/services/identityProvider';
import { serveBackend, type SyncStandIn } from '../../dev/services/syncStandIn';
import type { Limits } from '../../server/context';
import {
  createMemoryTestBackend,
  openPostgresTestBackend,
  type Backup,
  type TestBackend,
} from './testBackends';

export const STORE_KINDS = ['postgres', 'memory'] as const;

export const LOOPBACK_LISTEN_OPTIONS = { port: 0, host: '127.0.0.1' };

/** Tests share one client address, and some make thousands of requests. */
const UNLIMITED_RATES = { requestsPerMinute: Infinity, signInsPerMinute: Infinity };

export interface TestServerOptions {
  /** Defaults to `memory`. */
  store?: (typeof STORE_KINDS)[number];
  limits?: Partial<Limits>;
  getTime?: () => number;
}

export interface TestServer extends SyncStandIn {
  backend: TestBackend;
  identityProvider: IdentityProviderStandIn;
  issueIdToken: IdentityProviderStandIn['issueIdToken'];
  createBackup(): Promise<Backup>;
  readLog(): string;
  /** Returns everything that the server holds: its rows, its files and its log. */
  readAllContent(): Promise<Buffer>;
}

/** Starts the sync routes and an identity provider on free loopback ports. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const backend =
    options.store === 'postgres' ? await openPostgresTestBackend() : createMemoryTestBackend();
  const identityProvider = await startIdentityProvider(LOOPBACK_LISTEN_OPTIONS);
  const logLines: string[] = [];
  const readLog = () => logLines.join('');
  const standIn = await serveBackend(backend, {
    ...LOOPBACK_LISTEN_OPTIONS,
    identityProvider,
    limits: { ...UNLIMITED_RATES, ...options.limits },
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    getTime: options.getTime,
  });

  return {
    ...standIn,
    backend,
    identityProvider,
    issueIdToken: identityProvider.issueIdToken,
    createBackup: backend.createBackup,
    readLog,
    async readAllContent() {
      return Buffer.concat([...(await backend.readContent()), Buffer.from(readLog())]);
    },
    async close() {
      await standIn.close();
      await identityProvider.close();
    },
  };
}
