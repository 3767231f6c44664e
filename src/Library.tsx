import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { createQueryClient, keepQueriesFresh } from './hooks/queryClient';
import { usePurgeOnResume } from './hooks/usePurgeOnResume';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ExportRenderer } from './screens/export/ExportRenderer';
import { LockGate } from './screens/lock/LockGate';
import type { ServiceContext } from './services/context';

/** Mounted only while the app is unlocked. */
function UnlockedContent(): ReactElement {
  usePurgeOnResume();
  return (
    <>
      <ExportRenderer />
      <RootNavigator />
    </>
  );
}

/** The app over an open library. */
export function Library({ context }: { context: ServiceContext }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => keepQueriesFresh(context, queryClient), [context, queryClient]);
  return (
    <ServicesContext value={context}>
      <QueryClientProvider client={queryClient}>
        <LockGate>
          <UnlockedContent />
        </LockGate>
      </QueryClientProvider>
    </ServicesContext>
  );
}
