import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { throwIfCancelled } from '../models/errors';
import type { ExportFile, ExportRequest, ExportTask } from '../models/export';
import type { Rectangle } from '../models/geometry';
import type { ServiceContext } from '../services/context';
import { getExportPlan, type ExportPlan } from '../services/export/exportPlan';
import { getRecordSummary, type RecordSummary } from '../services/patientRecord/patientRecord';
import { cancelRenderJob, submitRenderJob } from '../stores/renderJobStore';
import { useLibraryQuery } from './useLibraryQuery';
import { useServices } from './useServices';

/** Keeps the previous plan while an option changes, so the caller must not change the patient. */
export function useExportPlan(request: ExportRequest): UseQueryResult<ExportPlan> {
  return useLibraryQuery(['exportPlan', request], (context) => getExportPlan(context, request), {
    keepsPreviousData: true,
  });
}

export function useRecordSummary(patientId: string): UseQueryResult<RecordSummary> {
  return useLibraryQuery(['recordSummary', patientId], (context) =>
    getRecordSummary(context, patientId),
  );
}

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress?: number }
  /** The file is made and waits for the user to share it. */
  | { status: 'ready'; file: ExportFile }
  | { status: 'failed'; error: unknown };

export interface FileExport {
  state: ExportState;
  /** Makes the file, unless one is ready, and opens the share sheet. Never rejects. */
  start: (getAnchor: () => Rectangle | undefined) => Promise<void>;
  /** Stops the work, and discards a ready file or an error. */
  cancel: () => void;
}

/** Unmounting, as the lock does, cancels the export, so no share sheet opens afterwards. */
export function useFileExport(
  createFile: (context: ServiceContext, task: ExportTask) => Promise<ExportFile>,
): FileExport {
  const context = useServices();
  const { lifecycle, sharing } = context.platform;
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }, []);
  useEffect(() => cancel, [cancel]);

  function createTask(signal: AbortSignal): ExportTask {
    signal.addEventListener('abort', cancelRenderJob);
    return {
      signal,
      async renderDrawing(request) {
        throwIfCancelled(signal);
        return submitRenderJob(request);
      },
      onProgress(progress) {
        if (!signal.aborted) setState({ status: 'running', progress });
      },
    };
  }

  async function startExport(getAnchor: () => Rectangle | undefined): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    let hasLeftForeground = false;
    const unsubscribe = lifecycle.subscribeToState(() => (hasLeftForeground = true));
    setState({ status: 'running' });
    try {
      const file =
        state.status === 'ready' ? state.file : await createFile(context, createTask(signal));
      throwIfCancelled(signal);
      // After an absence the lock may be about to close, so sharing needs another press.
      if (hasLeftForeground) return setState({ status: 'ready', file });
      setState({ status: 'idle' });
      await sharing.shareFile(file.path, { mimeType: file.mimeType, anchor: getAnchor() });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error });
    } finally {
      unsubscribe();
      if (!signal.aborted) controllerRef.current = null;
    }
  }

  return { state, start: startExport, cancel };
}
