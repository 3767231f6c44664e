import { useEffect } from 'react';

import { refreshEntitlement } from '../services/subscription/billing';
import { purgeExpiredRecords } from '../services/trash/purge';
import { useServices } from './useServices';

/**
 * Queries the store for the entitlement at launch and on resume, and purges expired trash on resume.
 * Neither loses anything by failing, and both run again on the next resume.
 */
export function useMaintenance(): void {
  const context = useServices();
  useEffect(() => {
    void Promise.allSettled([refreshEntitlement(context)]);
    return context.platform.lifecycle.subscribeToState((state) => {
      if (state === 'active')
        void Promise.allSettled([refreshEntitlement(context), purgeExpiredRecords(context)]);
    });
  }, [context]);
}
