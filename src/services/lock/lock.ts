import { AppError } from '../../models/errors';
import { isLockDue } from '../../models/lock';
import type { AuthenticationResult } from '../../platform/types';
import type { ServiceContext } from '../context';
import { confirmDeviceOwner } from '../deviceOwner';
import { getSettings, updateSettings } from '../settings';

/** A launch also locks when the previous one ended while a patient held the device. */
export async function isLockedAtLaunch(context: ServiceContext): Promise<boolean> {
  const { lockEnabled, isPresenting } = await getSettings(context);
  return lockEnabled || isPresenting;
}

export function recordBackgroundTime(context: ServiceContext): Promise<void> {
  return updateSettings(context, { lastBackgroundAt: context.platform.clock.getTime() });
}

export async function isLockedOnResume(
  context: ServiceContext,
  wasSystemPromptOpen: boolean,
): Promise<boolean> {
  return isLockDue(
    await getSettings(context),
    context.platform.clock.getTime(),
    wasSystemPromptOpen,
  );
}

/** `passcode-removed` means that the lock is on but the device can no longer authenticate anyone. */
export type UnlockResult = Exclude<AuthenticationResult, 'unavailable'> | 'passcode-removed';

export async function unlockApp(context: ServiceContext): Promise<UnlockResult> {
  const result = await context.platform.authentication.authenticateUser('Unlock Sameframe');
  if (result === 'cancelled' || result === 'failed') return result;
  const { lockEnabled, isPresenting } = await getSettings(context);
  // A flag that stays set costs one more authentication; a full disk must not lock the owner out.
  if (isPresenting) await updateSettings(context, { isPresenting: false }).catch(() => undefined);
  return result === 'unavailable' && lockEnabled ? 'passcode-removed' : 'success';
}

/** Turning the lock on needs a device passcode. Turning it off needs authentication. */
export async function setLockEnabled(context: ServiceContext, lockEnabled: boolean): Promise<void> {
  if (lockEnabled && (await context.platform.authentication.getSecurityLevel()) === 'none') {
    throw new AppError('invalid-input', 'lockEnabled requires a device passcode', {
      userMessage: 'App lock uses this device’s passcode. Set one in the device’s settings first.',
    });
  }
  if (!lockEnabled && !(await confirmDeviceOwner(context, 'Turn off App lock'))) {
    throw new AppError('cancelled', 'The device owner did not authenticate');
  }
  await updateSettings(context, { lockEnabled });
}
