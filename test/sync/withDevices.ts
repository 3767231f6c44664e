import { randomUUID } from 'node:crypto';

import { closeLibrary, openLibrary } from '../../src/services/openLibrary';
import { getRecoveryKey } from '../../src/services/sync/recoveryKey';
import { createNodePlatform } from '../platform/createNodePlatform';
import { connectDevice, type Device, type SignInTarget } from './connectDevice';

async function openDevice(): Promise<Device> {
  const platform = createNodePlatform();
  return { ...(await openLibrary(platform)), platform };
}

/** Runs `operation` with two new devices of a new account, outside Jest, and deletes them. */
export async function withDevices<Result>(
  server: SignInTarget,
  operation: (sender: Device, receiver: Device) => Promise<Result>,
): Promise<Result> {
  const subject = randomUUID();
  const [sender, receiver] = await Promise.all([openDevice(), openDevice()]);
  try {
    await connectDevice(sender, server, subject);
    await connectDevice(receiver, server, subject, await getRecoveryKey(sender));
    return await operation(sender, receiver);
  } finally {
    for (const device of [sender, receiver]) {
      await closeLibrary(device);
      device.platform.deleteDirectory();
    }
  }
}
