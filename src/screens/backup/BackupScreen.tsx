import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { IntroHeader } from '../../components/layout/IntroHeader';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAction } from '../../hooks/useAction';
import { useBackupReminderReason, useCreateBackup } from '../../hooks/useBackup';
import { useSettings, useStorageUsage } from '../../hooks/useSettings';
import { formatRecentTime } from '../../models/dates';
import { formatByteCount } from '../../models/text';
import { usePlatform } from '../../platform/PlatformContext';
import type { DocumentReader } from '../../platform/types';
import { openBackup } from '../../services/backup/restoreBackup';
import { useBackupStore } from '../../stores/backupStore';
import { SaveRecoveryKeyForm } from '../shared/recoveryKey/SaveRecoveryKeyForm';
import { BackupProgress } from './BackupProgress';
import { REMINDER_MESSAGES } from './BackupReminder';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { data: settings } = useSettings();
  const { data: usage } = useStorageUsage();
  const { data: reminderReason } = useBackupReminderReason();
  const job = useBackupStore((state) => state.job);
  const backUp = useCreateBackup();
  const chooseBackup = useAction('Could not open this file', openBackup);
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const [document, setDocument] = useState<DocumentReader | null>(null);
  const lastBackupAt = settings?.lastBackupAt;

  function startBackup(): void {
    setIsKeySheetOpen(false);
    void backUp.run();
  }

  async function chooseFile(): Promise<void> {
    const outcome = await chooseBackup.run();
    if (outcome.isSuccess) setDocument(outcome.result);
  }

  return (
    <Page title="Backup" onBack={navigation.goBack}>
      {reminderReason && <Banner variant="warning" message={REMINDER_MESSAGES[reminderReason]} />}
      {job && !document ? (
        <BackupProgress job={job} />
      ) : (
        <View className="items-center gap-5 rounded-card bg-card px-4 py-6">
          <IntroHeader
            icon="backup"
            title="Keep a second copy"
            message="One encrypted file holds your whole library. Save it away from this device. Only your recovery key opens it."
          />
          <Button
            size="large"
            label="Back up now"
            isDisabled={!settings}
            onPress={() => (settings?.isRecoveryKeySaved ? startBackup() : setIsKeySheetOpen(true))}
          />
        </View>
      )}
      <ListGroup>
        <ListRow
          title="Last backup"
          value={lastBackupAt ? formatRecentTime(lastBackupAt, clock.getTime()) : 'never'}
        />
        <ListRow title="Library size" value={usage && formatByteCount(usage.usedByteCount)} />
        {settings?.isRecoveryKeySaved && (
          <ListRow title="Recovery key" onPress={() => navigation.navigate('RecoveryKey')} />
        )}
      </ListGroup>
      <ListGroup footer="Restoring adds what is missing and never overwrites newer work.">
        <ListRow
          tone="action"
          title="Restore from a backup"
          isDisabled={job !== null}
          onPress={chooseFile}
        />
      </ListGroup>
      <Sheet title="Recovery key" isOpen={isKeySheetOpen} onClose={() => setIsKeySheetOpen(false)}>
        <SaveRecoveryKeyForm confirmLabel="Back up" onSaved={startBackup} />
      </Sheet>
      {document && <RestoreSheet document={document} onClose={() => setDocument(null)} />}
    </Page>
  );
}
