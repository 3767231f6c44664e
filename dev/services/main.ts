import { DEFAULT_APP_PORT, getDevPorts } from '../ports';
import { startDevServices, waitForStopSignal } from './startDevServices';

async function runDevServices(): Promise<void> {
  // Expo reads the same variable for Metro's port.
  const appPort = Number(process.env.RCT_METRO_PORT || DEFAULT_APP_PORT);
  const databaseUrl = process.env.DATABASE_URL || undefined;
  const stopServices = await startDevServices({
    appPort,
    host: '0.0.0.0',
    databaseUrl,
    mediaDirectory: '.data/media',
  });
  const ports = getDevPorts(appPort);
  console.log(
    `Dev services: sync on port ${ports.sync} (${databaseUrl ? 'PostgreSQL' : 'in memory'}), ` +
      `sign-in on ${ports.identity}, PDF printing on ${ports.print}`,
  );
  await waitForStopSignal();
  await stopServices();
}

runDevServices().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
