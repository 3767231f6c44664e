import { clearRefusals } from '../../db/queries/outbox';
import {
  readReplicationState,
  resetReplication,
  updateReplicationState,
} from '../../db/queries/replicationState';
import { writeSettings } from '../../db/queries/settings';
import { AppError } from '../../models/errors';
import { deleteCredentials, loadCredentials } from '../../sync/credentials';
import type { ServiceContext } from '../context';
import { confirmDeviceOwner } from '../deviceOwner';
import { updateSettings } from '../settings';
import { endServerSession, eraseAccount } from './setUp';

/** Turning sync off aborts the requests in flight and keeps the sign-in and the queue. */
export function setSyncEnabled(context: ServiceContext, syncEnabled: boolean): Promise<void> {
  return context.sync.runWhileStopped(() => updateSettings(context, { syncEnabled }));
}

/** Gives everything that was refused, rejected or damaged in transit another attempt. */
export function clearSyncFailures({ database, sync }: ServiceContext): Promise<void> {
  return sync.runWhileStopped(() =>
    database.runTransaction(async (transaction) => {
      await clearRefusals(transaction);
      if ((await readReplicationState(transaction))?.rejectedRecordCount) {
        await updateReplicationState(transaction, { cursor: null, rejectedRecordCount: 0 });
      }
    }),
  );
}

export function dismissRejectedRecords({ database, sync }: ServiceContext): Promise<void> {
  return sync.runWhileStopped(() =>
    database.runTransaction((transaction) =>
      updateReplicationState(transaction, { rejectedRecordCount: 0 }),
    ),
  );
}

/** Works offline. The library stays bound, so signing in again continues where sync stopped. */
export async function signOut(context: ServiceContext): Promise<void> {
  const credentials = await loadCredentials(context.platform);
  await context.sync.runWhileStopped(async () => {
    await deleteCredentials(context.platform);
    await updateSettings(context, { syncEnabled: false });
  });
  if (credentials) await endServerSession(credentials);
}

/** Erases the account and turns sync off. Everything on this device is kept and queued again. */
export async function deleteCloudCopy(context: ServiceContext): Promise<void> {
  const { database, platform, sync } = context;
  if (!(await confirmDeviceOwner(context, 'Delete the cloud copy'))) {
    throw new AppError('cancelled', 'Device authentication did not succeed');
  }
  const credentials = await loadCredentials(platform);
  if (!credentials) {
    throw new AppError('sign-in-failed', 'The device has no session token', {
      userMessage: 'Sign in first.',
    });
  }
  await sync.runWhileStopped(async () => {
    await eraseAccount(credentials);
    await deleteCredentials(platform);
    await database.runTransaction(async (transaction) => {
      await writeSettings(transaction, { syncEnabled: false, lastSyncAt: null });
      await resetReplication(transaction);
    });
  });
}
