import type { ReactElement } from 'react';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { IntroHeader } from '../../../components/layout/IntroHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useSettings } from '../../../hooks/useSettings';
import { recoveryKeySchema } from '../../../models/recoveryKey';
import { confirmDeviceOwner } from '../../../services/deviceOwner';
import { confirmAction } from '../../../stores/dialogStore';
import { RecoveryKeyField } from '../../shared/recoveryKey/RecoveryKeyField';
import { useSingleFieldForm } from './useSingleFieldForm';

interface EnterKeyStepProps {
  onSubmit: (recoveryKey: string) => Promise<void>;
  onErase: () => Promise<void>;
}

export function EnterKeyStep({ onSubmit, onErase }: EnterKeyStepProps): ReactElement {
  const form = useSingleFieldForm(recoveryKeySchema, '', onSubmit);
  const hasBackup = Boolean(useSettings().data?.lastBackupAt);
  const eraseCloudCopy = useAction('Could not erase the cloud copy', async (context) => {
    const isConfirmed = await confirmAction({
      title: 'Erase the cloud copy?',
      message:
        'Records that exist only in the cloud copy are lost for good. The records on this device are kept and uploaded in their place.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed && (await confirmDeviceOwner(context, 'Erase the cloud copy'))) await onErase();
  });

  return (
    <>
      <IntroHeader
        icon="key"
        title="Enter your recovery key"
        message="This account’s records are encrypted with the key that you saved when you first set up sync."
      />
      <RecoveryKeyField {...form.fieldProps} />
      {hasBackup && (
        <Banner
          variant="warning"
          message="It replaces this device’s key. Earlier backups still need the old key, so make a new backup afterwards."
        />
      )}
      <Button
        size="large"
        label="Turn on sync"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ListGroup header="Lost the key?">
        <ListRow
          title="View it on another device"
          subtitle="On a device that syncs, open Settings, then Recovery key."
        />
        <ListRow
          tone="destructive"
          title="Erase the cloud copy and upload again"
          isLoading={eraseCloudCopy.isRunning}
          onPress={eraseCloudCopy.run}
        />
      </ListGroup>
    </>
  );
}
