import { useRef } from 'react';

import { usePlatform } from '../platform/PlatformContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For a write that moves the next record under the same button. It finishes between the two taps of
 * a double tap, so `useAction` would run it again. The returned function is true for the second tap.
 */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = usePlatform();
  const lastTapTimeRef = useRef(0);

  return function isSecondTap() {
    const now = clock.getTime();
    if (Math.abs(now - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return true;
    lastTapTimeRef.current = now;
    return false;
  };
}
