import { getDevPorts } from '../ports';
import { startIdentityProvider } from './identityProvider';
import { createPrintService } from './printService';
import { startSyncStandIn } from './syncStandIn';

interface DevServicesOptions {
  appPort: number;
  /** The interface of the sync server and identity provider. Printing always uses loopback. */
  host: string;
  /** Undefined keeps the synced records in memory. */
  databaseUrl: string | undefined;
  mediaDirectory: string;
}

/** Returns the function that stops the services. */
export async function startDevServices(options: DevServicesOptions): Promise<() => Promise<void>> {
  const { appPort, host, databaseUrl, mediaDirectory } = options;
  const ports = getDevPorts(appPort);
  const identityProvider = await startIdentityProvider({ port: ports.identity, host });
  const syncServer = await startSyncStandIn({
    port: ports.sync,
    host,
    identityProvider,
    databaseUrl,
    mediaDirectory,
  });
  // Last, because the end-to-end tests start when this service answers.
  const printService = await createPrintService();
  await printService.listen({ port: ports.print, host: '127.0.0.1' });

  return async () => {
    await Promise.all([printService.close(), syncServer.close(), identityProvider.close()]);
  };
}

export function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
