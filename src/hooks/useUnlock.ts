import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { SecurityLevel } from '../platform/types';
import { setLockEnabled, unlockApp, type UnlockResult } from '../services/lock/lock';
import { useServices } from './useServices';

export function useSecurityLevel(): SecurityLevel | undefined {
  const { authentication } = useServices().platform;
  return useQuery({
    queryKey: ['securityLevel'],
    queryFn: () => authentication.getSecurityLevel(),
    gcTime: 0,
  }).data;
}

export function useUnlock(onUnlock: () => void): UseMutationResult<UnlockResult, Error, void> {
  const context = useServices();
  return useMutation({
    mutationFn: () => unlockApp(context),
    onSuccess: (result) => result === 'success' && onUnlock(),
  });
}

/** For a device whose passcode was removed, where the lock can no longer protect anything. */
export function useRemoveLock(onUnlock: () => void): UseMutationResult<void, Error, void> {
  const context = useServices();
  return useMutation({ mutationFn: () => setLockEnabled(context, false), onSuccess: onUnlock });
}
