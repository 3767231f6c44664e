import { BUILT_IN_SERIES } from '../../models/builtInSeries';
import { mirrorPath } from './outlinePaths';
import { OUTLINES } from './outlines';

/** In a profile, the point of the face that is furthest from the centre line is the nose tip. */
function getNoseTipX(contour: string): number {
  const xValues = Array.from(contour.matchAll(/(-?[\d.]+),/g), ([, x]) => Number(x));
  return xValues.reduce((furthest, x) => (Math.abs(x) > Math.abs(furthest) ? x : furthest));
}

it('has a distinct outline for every built-in view', () => {
  const views = BUILT_IN_SERIES.flatMap((series) => series.views);

  const drawings = new Set(views.map((view) => JSON.stringify(OUTLINES[view.outline])));

  expect(drawings.size).toBe(new Set(views.map((view) => view.name)).size);
});

it.each(Object.entries(OUTLINES))(
  'draws %s with only the absolute commands that mirrorPath supports',
  (_name, outline) => {
    expect(Object.values(outline).join(' ')).toMatch(/^[MLCQZ\d\s,.-]+$/);
  },
);

it('points the right profile at the right edge of the frame', () => {
  expect(getNoseTipX(OUTLINES.faceRightProfile.contour)).toBeGreaterThan(0);
});

it('points the left profile at the left edge of the frame', () => {
  expect(getNoseTipX(OUTLINES.faceLeftProfile.contour)).toBeLessThan(0);
});

it('negates only the x coordinates of a mirrored path', () => {
  expect(mirrorPath('M0,1 L-2.5,3 L4,-5')).toBe('M0,1 L2.5,3 L-4,-5');
});
