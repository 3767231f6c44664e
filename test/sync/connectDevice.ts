import type { ServiceContext } from '../../src/services/context';
import { checkDeviceKey, joinAccount, signIn } from '../../src/services/sync/setUp';
import type { Credentials } from '../../src/sync/credentials';
import type { NodePlatform } from '../platform/createNodePlatform';

export interface Device extends ServiceContext {
  platform: NodePlatform;
}

export interface SignInTarget {
  url: string;
  issueIdToken(subject: string): Promise<string>;
}

export async function signInAs(
  device: Device,
  server: SignInTarget,
  subject: string,
): Promise<Credentials> {
  device.platform.openId.setIdToken(await server.issueIdToken(subject));
  return signIn(device, server.url);
}

/** Runs the set-up without syncing. Every device but an account's first needs `recoveryKey`. */
export async function connectDevice(
  device: Device,
  server: SignInTarget,
  subject: string,
  recoveryKey?: string,
): Promise<void> {
  const credentials = await signInAs(device, server, subject);
  if (!recoveryKey) await checkDeviceKey(device, credentials);
  await joinAccount(device, credentials, recoveryKey);
}
