import { createTestContext } from '../../../test/createTestContext';
import { getSettings, updateSettings } from '../settings';
import { isLockedAtLaunch, setLockEnabled, unlockApp } from './lock';

it('cannot be turned on without a device passcode', async () => {
  const context = await createTestContext();
  context.platform.authentication.setSecurityLevel('none');

  await expect(setLockEnabled(context, true)).rejects.toMatchObject({ code: 'invalid-input' });
});

it('can be turned on with a passcode and no biometrics', async () => {
  const context = await createTestContext();
  context.platform.authentication.setSecurityLevel('passcode');

  await setLockEnabled(context, true);

  expect(await isLockedAtLaunch(context)).toBe(true);
});

it('stays on when authentication fails', async () => {
  const context = await createTestContext();
  await setLockEnabled(context, true);
  context.platform.authentication.setResult('failed');

  await expect(setLockEnabled(context, false)).rejects.toMatchObject({ code: 'cancelled' });

  expect((await getSettings(context)).lockEnabled).toBe(true);
});

it('reports a passcode that was removed later', async () => {
  const context = await createTestContext();
  await setLockEnabled(context, true);
  context.platform.authentication.setSecurityLevel('none');

  expect(await unlockApp(context)).toBe('passcode-removed');
});

it('locks a launch that interrupts a presentation, until it is unlocked', async () => {
  const context = await createTestContext();
  await updateSettings(context, { isPresenting: true });
  expect(await isLockedAtLaunch(context)).toBe(true);

  await unlockApp(context);

  expect(await isLockedAtLaunch(context)).toBe(false);
});

it('unlocks after an interrupted presentation although nothing can be written', async () => {
  const context = await createTestContext();
  await updateSettings(context, { isPresenting: true });
  await context.database.executeScript('pragma query_only = on');

  expect(await unlockApp(context)).toBe('success');
});
