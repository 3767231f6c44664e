import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/buttons/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { IntroHeader } from '../../../components/layout/IntroHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useConfirmRecoveryKeySaved, useRecoveryKey } from '../../../hooks/useRecoveryKey';
import { RecoveryKeyCard } from './RecoveryKeyCard';

interface SaveRecoveryKeyFormProps {
  confirmLabel: string;
  /** Called after `isRecoveryKeySaved` is stored. */
  onSaved: () => unknown;
}

/** Shows the key for the first time and asks the user to confirm having saved it. */
export function SaveRecoveryKeyForm({
  confirmLabel,
  onSaved,
}: SaveRecoveryKeyFormProps): ReactElement {
  const recoveryKey = useRecoveryKey();
  const confirmSaved = useConfirmRecoveryKeySaved();
  const [isChecked, setIsChecked] = useState(false);

  async function confirmAndContinue(): Promise<void> {
    if ((await confirmSaved.run()).isSuccess) await onSaved();
  }

  if (recoveryKey.isError) {
    return (
      <ErrorState
        title="Could not create the key"
        error={recoveryKey.error}
        onRetry={recoveryKey.refetch}
      />
    );
  }
  return (
    <>
      <IntroHeader
        icon="key"
        title="Save your recovery key"
        message="You need it to sync another device or restore a backup. Nobody can reset it, so print it or write it down now."
      />
      {recoveryKey.data ? (
        <RecoveryKeyCard recoveryKey={recoveryKey.data} />
      ) : (
        <Skeleton className="h-52 rounded-card" />
      )}
      <ListGroup>
        <ListRow
          title="I have saved this key"
          accessory="checkbox"
          isChecked={isChecked}
          onPress={() => setIsChecked(!isChecked)}
        />
      </ListGroup>
      <Button
        size="large"
        label={confirmLabel}
        isDisabled={!isChecked || !recoveryKey.data}
        onPress={confirmAndContinue}
      />
    </>
  );
}
