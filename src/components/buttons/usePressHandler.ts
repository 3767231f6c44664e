import { useRef, useState } from 'react';

import { showErrorToast } from '../../stores/toastStore';

/** May return a promise; the control then ignores presses until the promise settles. */
export type PressHandler = () => unknown;

interface GuardedPressHandler {
  handlePress: () => void;
  isPending: boolean;
}

/** Blocks repeat presses while `onPress` is pending, and shows its rejection as a toast. */
export function usePressHandler(onPress: PressHandler | undefined): GuardedPressHandler {
  const [isPending, setIsPending] = useState(false);
  // State lags by a render, so two presses in one frame would both pass a check of `isPending`.
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (result instanceof Promise) {
      updatePending(true);
      result.catch(showErrorToast).finally(() => updatePending(false));
    }
  }

  return { handlePress, isPending };
}
