const TABLET_MIN_WIDTH = 600;
const SPLIT_MIN_WIDTH = 900;

export interface Breakpoints {
  /** Sheets are centred and bars have space for labels. */
  isTablet: boolean;
  /** A sidebar fits beside the main content. */
  isSplit: boolean;
}

export function getBreakpoints(windowWidth: number): Breakpoints {
  return { isTablet: windowWidth >= TABLET_MIN_WIDTH, isSplit: windowWidth >= SPLIT_MIN_WIDTH };
}
