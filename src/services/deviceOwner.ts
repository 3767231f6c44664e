import type { ServiceContext } from './context';

/** Asks for biometrics or the passcode. A device without a passcode has nothing to ask for. */
export async function confirmDeviceOwner(
  context: ServiceContext,
  promptMessage: string,
): Promise<boolean> {
  const result = await context.platform.authentication.authenticateUser(promptMessage);
  return result === 'success' || result === 'unavailable';
}
