import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { uploadJobs } from '../../db/schema/sync';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { updateSettings } from '../settings';
import { createBackup } from './createBackup';
import { getBackupReminderReason } from './reminder';

async function createContextWithPhoto(ageDays) {
  const context = await createTestContext();
  await createTestPhoto(context);
  context.platform.clock.advanceTime(ageDays * MILLISECONDS_PER_DAY);
  return context;
}

it.each([
  [6, null],
  [7, 'only-on-device'],
])('for a photo that has been only here for %d days, returns %s', async (ageDays, expected) => {
  expect(await getBackupReminderReason(await createContextWithPhoto(ageDays))).toBe(expected);
});

it('does not remind after a backup', async () => {
  const context = await createContextWithPhoto(8);

  await createBackup(context);

  expect(await getBackupReminderReason(context)).toBeNull();
});

it('does not remind when the photo has been uploaded', async () => {
  const context = await createContextWithPhoto(8);

  await context.database.runTransaction(async (transaction) => transaction.delete(uploadJobs));

  expect(await getBackupReminderReason(context)).toBeNull();
});

it('asks for a new backup after the recovery key was replaced', async () => {
  const context = await createContextWithPhoto(0);
  await createBackup(context);

  await updateSettings(context, { recoveryKeyReplacedAt: context.platform.clock.getTime() + 1 });

  expect(await getBackupReminderReason(context)).toBe('key-replaced');
});
