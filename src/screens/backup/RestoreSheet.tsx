import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { reportError } from '../../hooks/reportError';
import { useRestoreBackup } from '../../hooks/useBackup';
import { getUserMessage, hasErrorCode } from '../../models/errors';
import { formatByteCount } from '../../models/text';
import type { DocumentReader } from '../../platform/types';
import { useBackupStore } from '../../stores/backupStore';
import { RecoveryKeyField } from '../shared/recoveryKey/RecoveryKeyField';
import { BackupProgress } from './BackupProgress';

interface RestoreSheetProps {
  document: DocumentReader;
  onClose: () => void;
}

export function RestoreSheet({ document, onClose }: RestoreSheetProps): ReactElement {
  const restoreBackup = useRestoreBackup();
  const job = useBackupStore((state) => state.job);
  const [keyInput, setKeyInput] = useState('');
  const [error, setError] = useState<unknown>(null);
  const isKeyError = hasErrorCode(error, 'invalid-input');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function closeSheet(): Promise<void> {
    onClose();
    await document.close();
  }

  async function startRestore(): Promise<void> {
    setError(null);
    try {
      await restoreBackup(document, keyInput);
    } catch (restoreError) {
      if (isMountedRef.current) {
        if (!hasErrorCode(restoreError, 'cancelled')) setError(restoreError);
        return;
      }
      // The lock unmounts the sheet while the restore goes on; the alert waits for the unlock.
      reportError('Could not restore', restoreError);
    }
    await closeSheet();
  }

  return (
    <Sheet
      title="Restore"
      cancelLabel={job ? null : 'Cancel'}
      onClose={() => !job && void closeSheet()}
    >
      <ListGroup>
        <ListRow
          icon="backup"
          title={document.fileName}
          subtitle={formatByteCount(document.byteCount)}
        />
      </ListGroup>
      {job ? (
        <BackupProgress job={job} />
      ) : (
        <>
          <RecoveryKeyField
            value={keyInput}
            onChangeText={setKeyInput}
            error={isKeyError ? getUserMessage(error) : undefined}
          />
          {error !== null && !isKeyError && (
            <Banner
              variant="destructive"
              title="Could not restore"
              message={getUserMessage(error)}
            />
          )}
          <Button size="large" label="Restore" onPress={startRestore} />
        </>
      )}
    </Sheet>
  );
}
