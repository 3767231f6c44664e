import { createApp } from './app';
import { getRootCause } from './http/logging';
import { createIdentityVerifier } from './identity';
import { scheduleMaintenance } from './services/maintenance';
import { parseSettings, type StorageSettings } from './settings';
import { openDirectoryStorage } from './storage/directoryStorage';
import { openS3Storage } from './storage/s3Storage';
import type { MediaStorage } from './storage/types';
import { openDatabase } from './store/database';
import { createPostgresStore } from './store/postgresStore';

/** Below the 30 s after which container orchestrators commonly kill a process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function openStorage(settings: StorageSettings): Promise<MediaStorage> {
  return 'directory' in settings
    ? openDirectoryStorage(settings.directory)
    : openS3Storage(settings);
}

function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  const storage = await openStorage(settings.storage);
  const connection = await openDatabase(settings.databaseUrl, settings.databasePoolSize);
  const dependencies = {
    store: createPostgresStore(connection.database),
    storage,
    identity: createIdentityVerifier(settings.auth),
    limits: settings.limits,
    getTime: Date.now,
  };
  const app = createApp(dependencies, settings.http);
  const shutdownSignal = waitForShutdownSignal();
  await app.listen({ host: settings.host, port: settings.port });
  const stopMaintenance = scheduleMaintenance({ ...dependencies, logger: app.log });

  await shutdownSignal;
  app.log.info('Shutting down');
  stopMaintenance();
  const shutdownTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearTimeout(shutdownTimer);
  await connection.close();
}

main().catch((error: Error) => {
  const cause: NodeJS.ErrnoException = getRootCause(error);
  console.error(`The server cannot run. ${cause.message || cause.code}`);
  process.exit(1);
});
