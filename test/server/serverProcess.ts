import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import {
  startIdentityProvider,
  type IdentityProviderStandIn,
} from '../../dev/services/identityProvider';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { LOOPBACK_LISTEN_OPTIONS } from './testServer';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const UNREACHABLE_RATE = '1000000000';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves when the process next logs a line that matches `pattern`. */
  waitForLog(pattern: RegExp): Promise<RegExpExecArray>;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** A database, a media directory and an identity provider that several processes can share. */
export interface Deployment {
  database: TestDatabase;
  /** Runs `server/main.ts` on a free port. `environment` overrides the deployment's settings. */
  startServer(
    environment?: Record<string, string>,
  ): Promise<ServerProcess & Pick<IdentityProviderStandIn, 'issueIdToken'>>;
  /** Stops the processes and deletes the data. */
  close(): Promise<void>;
}

export async function createDeployment(): Promise<Deployment> {
  const database = await createTestDatabase();
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'sameframe-media-'));
  const identityProvider = await startIdentityProvider(LOOPBACK_LISTEN_OPTIONS);
  const serverProcesses: ServerProcess[] = [];

  return {
    database,
    async startServer(environment) {
      const serverProcess = await spawnServer({
        PORT: '0',
        DATABASE_URL: database.url,
        MEDIA_DIRECTORY: mediaDirectory,
        OIDC_ISSUER: identityProvider.issuer,
        OIDC_CLIENT_ID: identityProvider.clientId,
        REQUESTS_PER_MINUTE: UNREACHABLE_RATE,
        SIGN_INS_PER_MINUTE: UNREACHABLE_RATE,
        ...environment,
      });
      serverProcesses.push(serverProcess);
      return { ...serverProcess, issueIdToken: identityProvider.issueIdToken };
    },
    async close() {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
      await identityProvider.close();
      await database.drop();
      await fs.rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Rejects with the exit code and the error output when the server exits before it listens. */
async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { NODE_ENV: 'production', PATH: process.env.PATH, ...environment },
  });
  const logLines = createInterface({ input: child.stdout });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exit = once(child, 'close').then(() => child.exitCode);

  function waitForLog(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      logLines.on('line', function matchLine(line) {
        const match = pattern.exec(line);
        if (!match) return;
        logLines.off('line', matchLine);
        resolve(match);
      });
      void exit.then((code) => reject(new Error(`Server exited with ${code}: ${errorOutput}`)));
    });
  }

  const [url] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+(?="})/);
  return {
    url,
    pid: Number(child.pid),
    waitForLog,
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}
