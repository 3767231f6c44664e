import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { FACE_OVAL } from './faceOutlines';
import { GuideOverlay } from './GuideOverlay';
import { OUTLINES } from './outlines';

const FRAME = { width: 900, height: 600 };

function getDrawnPaths(): string[] {
  return screen.UNSAFE_queryAllByType(Path).map((path) => path.props.d);
}

it('draws nothing without a guide or an outline', () => {
  render(<GuideOverlay guide="none" {...FRAME} />);

  expect(getDrawnPaths()).toEqual([]);
});

it('divides the frame into thirds for the grid', () => {
  render(<GuideOverlay guide="grid" {...FRAME} />);

  expect(getDrawnPaths()).toContain('M300,0 V600 M0,200 H900 M600,0 V600 M0,400 H900');
});

it('replaces the face oval with the outline of a view', () => {
  render(<GuideOverlay guide="face" outline="basal" {...FRAME} />);

  expect(getDrawnPaths()).toContain(OUTLINES.basal.contour);
  expect(getDrawnPaths()).not.toContain(FACE_OVAL.contour);
});

it('is hidden from screen readers', () => {
  render(<GuideOverlay guide="cross" {...FRAME} />);

  expect(screen.queryByTestId('guide-overlay')).toBeNull();
  expect(screen.getByTestId('guide-overlay', { includeHiddenElements: true })).toBeTruthy();
});
