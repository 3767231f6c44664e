import { renderHook } from '@testing-library/react-native';

import { createScreenTestPlatform } from '../../test/renderApp';
import { PlatformContext } from '../platform/PlatformContext';
import { useDoubleTapGuard } from './useDoubleTapGuard';

it.each([
  [150, true],
  [400, false],
])('reports a tap %d ms after the first as a second tap: %s', (intervalMs, expected) => {
  const platform = createScreenTestPlatform();
  const { result } = renderHook(useDoubleTapGuard, {
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });

  const isFirstIgnored = result.current();
  platform.clock.advanceTime(intervalMs);

  expect([isFirstIgnored, result.current()]).toEqual([false, expected]);
});
