import { useEffect, useRef, useState } from 'react';

import {
  formatImportTitle,
  groupFileNamesByReason,
  MAX_IMPORT_FILE_COUNT,
  type ImportResult,
  type ImportSelection,
} from '../models/import';
import { importFiles, type ImportOptions } from '../services/import/importFiles';
import { inspectFiles, type ImportControls } from '../services/import/inspectFiles';
import {
  deleteTemporaryCopies,
  discardInterruptedImport,
} from '../services/import/temporaryCopies';
import { showAlert } from '../stores/dialogStore';
import { playHaptic } from '../theme/haptics';
import { reportError } from './reportError';
import { useAction } from './useAction';
import { useServices } from './useServices';

const INTERRUPTION_ALERT = {
  title: 'The import was interrupted',
  message:
    'Sameframe was closed or locked while you were choosing, so nothing was imported. Open the patient and import again.',
};

type ProgressStepName = 'inspecting' | 'importing';

type ImportStep =
  | { name: 'start' }
  | { name: ProgressStepName; completedCount: number; totalCount: number }
  | { name: 'review'; selection: ImportSelection }
  | { name: 'result'; result: ImportResult };

interface ImportSession {
  step: ImportStep;
  chooseFiles: () => Promise<void>;
  startImport: (options: ImportOptions) => Promise<void>;
  cancelWork: () => void;
}

function showResultAlert(result: ImportResult): void {
  const message = groupFileNamesByReason(result.skippedFiles)
    .map(([reason, fileNames]) => `Skipped: ${fileNames.join(', ')}. ${reason}`)
    .join('\n\n');
  void showAlert({
    title: formatImportTitle(result),
    message: message || 'The originals are still in your photo library.',
  });
}

/** One import, from the picker to its result. Unmounting deletes the copies that await review. */
export function useImport(patientId: string): ImportSession {
  const context = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const isMountedRef = useRef(false);
  const controllerRef = useRef<AbortController>(null);
  const selectionRef = useRef<ImportSelection>(null);
  const pickMedia = useAction('Could not open the photo library', ({ platform }) =>
    platform.mediaPicker.pickMedia(MAX_IMPORT_FILE_COUNT),
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void deleteTemporaryCopies(context, selectionRef.current?.candidates ?? []);
    };
  }, [context]);

  function createControls(name: ProgressStepName): Required<ImportControls> {
    controllerRef.current = new AbortController();
    return {
      signal: controllerRef.current.signal,
      onProgress: (completedCount, totalCount) => setStep({ name, completedCount, totalCount }),
    };
  }

  async function chooseFiles(): Promise<void> {
    const outcome = await pickMedia.run();
    if (!outcome.isSuccess || outcome.result.length === 0) return;
    const controls = createControls('inspecting');
    const selection = await inspectFiles(context, patientId, outcome.result, controls);
    if (controls.signal.aborted || !isMountedRef.current) {
      await deleteTemporaryCopies(context, selection.candidates);
      if (isMountedRef.current) setStep({ name: 'start' });
      else void showAlert(INTERRUPTION_ALERT);
    } else if (selection.candidates.length === 0) {
      const result = { importedItems: [], skippedFiles: selection.skippedFiles };
      setStep({ name: 'result', result });
    } else {
      selectionRef.current = selection;
      setStep({ name: 'review', selection });
    }
  }

  async function startImport(options: ImportOptions): Promise<void> {
    const selection = selectionRef.current;
    if (!selection) return;
    selectionRef.current = null;
    const result = await importFiles(context, selection, options, createControls('importing'));
    // The lock unmounts the sheet while the import goes on; the alert waits for the unlock.
    if (!isMountedRef.current) return showResultAlert(result);
    if (result.importedItems.length > 0) playHaptic('success');
    setStep({ name: 'result', result });
  }

  return { step, chooseFiles, startImport, cancelWork: () => controllerRef.current?.abort() };
}

/** Tells the user when Android closed the app while the picker was open. */
export function useInterruptedImportNotice(): void {
  const context = useServices();
  useEffect(() => {
    discardInterruptedImport(context).then(
      (wasInterrupted) => (wasInterrupted ? showAlert(INTERRUPTION_ALERT) : undefined),
      (error) => reportError(INTERRUPTION_ALERT.title, error),
    );
  }, [context]);
}
