import { useWindowDimensions } from 'react-native';

import { getBreakpoints, type Breakpoints } from './breakpoints';

interface Layout extends Breakpoints {
  width: number;
  height: number;
  isLandscape: boolean;
}

/** Follows the window rather than the device, so rotation and split screen work. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { ...getBreakpoints(width), width, height, isLandscape: width > height };
}
