import { hasUnsentItems } from '../../db/queries/uploadJobs';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import type { ServiceContext } from '../context';
import { getSettings } from '../settings';

const REMINDER_DELAY_DAYS = 7;

export type BackupReminderReason = 'only-on-device' | 'key-replaced';

export async function getBackupReminderReason(
  context: ServiceContext,
): Promise<BackupReminderReason | null> {
  const { lastBackupAt, recoveryKeyReplacedAt } = await getSettings(context);
  if (
    lastBackupAt !== null &&
    recoveryKeyReplacedAt !== null &&
    lastBackupAt <= recoveryKeyReplacedAt
  )
    return 'key-replaced';
  const until = context.platform.clock.getTime() - REMINDER_DELAY_DAYS * MILLISECONDS_PER_DAY;
  return (await hasUnsentItems(context.database.reader, { after: lastBackupAt ?? 0, until }))
    ? 'only-on-device'
    : null;
}
