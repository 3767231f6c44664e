import { getBreakpoints } from './breakpoints';

it.each([
  [599, { isTablet: false, isSplit: false }],
  [600, { isTablet: true, isSplit: false }],
  [899, { isTablet: true, isSplit: false }],
  [900, { isTablet: true, isSplit: true }],
])('classifies a window of %i pt', (windowWidth, expected) => {
  expect(getBreakpoints(windowWidth)).toEqual(expected);
});
