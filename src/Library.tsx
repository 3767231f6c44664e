import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { createQueryClient, keepQueriesFresh } from './hooks/queryClient';
import { CaptureQueueContext } from './hooks/useCaptureQueue';
import { useInterruptedImportNotice } from './hooks/useImport';
import { useMaintenance } from './hooks/useMaintenance';
import { ServicesContext } from './hooks/useServices';
import { useSyncScheduler } from './hooks/useSyncScheduler';
import { RootNavigator } from './navigation/RootNavigator';
import { ExportRenderer } from './screens/export/ExportRenderer';
import { LockGate } from './screens/lock/LockGate';
import { createCaptureQueue } from './services/capture/captureQueue';
import type { ServiceContext } from './services/context';

function LibraryContent(): ReactElement {
  useMaintenance();
  useSyncScheduler();
  useInterruptedImportNotice();
  return (
    <LockGate>
      <ExportRenderer />
      <RootNavigator />
    </LockGate>
  );
}

/** The app over an open library. */
export function Library({ context }: { context: ServiceContext }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [captureQueue] = useState(() => createCaptureQueue(context));
  useEffect(() => keepQueriesFresh(context, queryClient), [context, queryClient]);
  return (
    <ServicesContext value={context}>
      <QueryClientProvider client={queryClient}>
        <CaptureQueueContext value={captureQueue}>
          <LibraryContent />
        </CaptureQueueContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
