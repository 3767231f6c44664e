import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { useBackupReminderReason } from '../../hooks/useBackup';

export const REMINDER_MESSAGES = {
  'only-on-device': 'Some photos have been only on this device for over a week.',
  'key-replaced':
    'Your recovery key changed when you joined your sync account. Make a new backup; earlier ones open only with the earlier key.',
};

export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const { data: reason } = useBackupReminderReason();
  return (
    reason && (
      <Banner
        variant="neutral"
        icon="backup"
        message={REMINDER_MESSAGES[reason]}
        action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
      />
    )
  );
}
