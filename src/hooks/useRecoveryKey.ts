import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  confirmRecoveryKeySaved,
  getRecoveryKey,
  printRecoveryKey,
  revealRecoveryKey,
} from '../services/sync/recoveryKey';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** The key leaves the query cache with the last component that shows it. */
export function useRecoveryKey(): UseQueryResult<string> {
  const context = useServices();
  return useQuery({ queryKey: ['recoveryKey'], queryFn: () => getRecoveryKey(context), gcTime: 0 });
}

export function useRevealRecoveryKey(): Action<[], string | null> {
  return useAction('Could not show the recovery key', revealRecoveryKey);
}

export function useConfirmRecoveryKeySaved(): Action<[], void> {
  return useAction('Could not continue', confirmRecoveryKeySaved);
}

export function usePrintRecoveryKey(): Action<[], void> {
  return useAction('Could not print', printRecoveryKey);
}
