import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startDevServices, waitForStopSignal } from '../../dev/services/startDevServices';
import { createTestDatabase } from '../../test/server/testDatabase';
import { APP_PORT } from './environment';

/** Runs the dev services, with the sync server on a new PostgreSQL database. */
async function runTestServices(): Promise<void> {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'sameframe-e2e-'));
  try {
    const stopServices = await startDevServices({
      appPort: APP_PORT,
      host: '127.0.0.1',
      databaseUrl: database.url,
      mediaDirectory,
    });
    await waitForStopSignal();
    await stopServices();
  } finally {
    await rm(mediaDirectory, { recursive: true });
    await database.drop();
  }
}

runTestServices().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
