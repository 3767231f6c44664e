import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ServiceContext } from '../services/context';
import { reportError } from './reportError';
import { useServices } from './useServices';

export type ActionOutcome<Result> = { isSuccess: true; result: Result } | { isSuccess: false };

export interface Action<Arguments extends unknown[], Result> {
  /** Never rejects. A call while the previous one is running is ignored, as a double tap must be. */
  run: (...args: Arguments) => Promise<ActionOutcome<Result>>;
  isRunning: boolean;
}

/** Binds a service's write to a screen. A failure is reported to the user under `failureTitle`. */
export function useAction<Arguments extends unknown[], Result>(
  failureTitle: string,
  service: (context: ServiceContext, ...args: Arguments) => Promise<Result>,
): Action<Arguments, Result> {
  const context = useServices();
  const isRunningRef = useRef(false);
  const mutation = useMutation({ mutationFn: (args: Arguments) => service(context, ...args) });

  async function runAction(...args: Arguments): Promise<ActionOutcome<Result>> {
    if (isRunningRef.current) return { isSuccess: false };
    isRunningRef.current = true;
    try {
      return { isSuccess: true, result: await mutation.mutateAsync(args) };
    } catch (error) {
      reportError(failureTitle, error);
      return { isSuccess: false };
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run: runAction, isRunning: mutation.isPending };
}
