import { useEffect } from 'react';

import { purgeExpiredRecords } from '../services/trash/purge';
import { reportError } from './reportError';
import { useServices } from './useServices';

export function usePurgeOnResume(): void {
  const context = useServices();
  useEffect(
    () =>
      context.platform.lifecycle.subscribeToState((state) => {
        if (state !== 'active') return;
        purgeExpiredRecords(context).catch((error) =>
          reportError('Could not clear old items from Trash', error),
        );
      }),
    [context],
  );
}
