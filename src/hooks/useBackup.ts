import type { UseQueryResult } from '@tanstack/react-query';

import { formatCount } from '../models/text';
import type { DocumentReader } from '../platform/types';
import { createBackup } from '../services/backup/createBackup';
import { getBackupReminderReason, type BackupReminderReason } from '../services/backup/reminder';
import { restoreBackup } from '../services/backup/restoreBackup';
import { useBackupStore, type BackupJob } from '../stores/backupStore';
import { showAlert } from '../stores/dialogStore';
import { showToast } from '../stores/toastStore';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';
import { useServices } from './useServices';

type ProgressReporter = (stage: BackupJob['stage'], progress: number) => void;

/** Publishes the progress of `runWork` in whole percents, so the screen renders rarely. */
async function runJob<Result>(
  firstStage: BackupJob['stage'],
  runWork: (signal: AbortSignal, reportProgress: ProgressReporter) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const reportProgress: ProgressReporter = (stage, exactProgress) => {
    const progress = Math.floor(exactProgress * 100) / 100;
    const { job } = useBackupStore.getState();
    if (job?.stage === stage && job.progress === progress) return;
    useBackupStore.setState({ job: { stage, progress, cancel: () => controller.abort() } });
  };
  reportProgress(firstStage, 0);
  try {
    return await runWork(controller.signal, reportProgress);
  } finally {
    useBackupStore.setState({ job: null });
  }
}

export function useBackupReminderReason(): UseQueryResult<BackupReminderReason | null> {
  return useLibraryQuery(['backupReminder'], getBackupReminderReason);
}

export function useCreateBackup(): Action<[], void> {
  return useAction('The backup was not made', async (context) => {
    const { itemCount, missingOriginalCount } = await runJob(
      'backing-up',
      (signal, reportProgress) =>
        createBackup(context, {
          signal,
          onProgress: (progress) => reportProgress('backing-up', progress),
        }),
    );
    if (missingOriginalCount === 0) {
      showToast({
        kind: 'success',
        message: `Backup saved with ${formatCount(itemCount, 'item')}`,
      });
      return;
    }
    await showAlert({
      title: 'Backup saved without some originals',
      message: `${formatCount(missingOriginalCount, 'original')} could not be downloaded from your cloud copy. Connect, let sync finish, and back up again.`,
    });
  });
}

/** The returned function rejects with the reason, for the sheet to show. */
export function useRestoreBackup(): (document: DocumentReader, keyInput: string) => Promise<void> {
  const context = useServices();
  return async (document, keyInput) => {
    const { mergedRecordCount, restoredOriginalCount } = await runJob(
      'verifying',
      (signal, onProgress) => restoreBackup(context, document, keyInput, { signal, onProgress }),
    );
    const hasChanges = mergedRecordCount + restoredOriginalCount > 0;
    showToast({
      kind: 'success',
      message: hasChanges
        ? `Backup restored with ${formatCount(restoredOriginalCount, 'new item')}`
        : 'Everything in this backup is already here',
    });
  };
}
