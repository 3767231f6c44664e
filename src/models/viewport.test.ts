import { FULL_VIEWPORT, getContentPoint, moveViewport } from './viewport';

const BOUNDS = {
  containerSize: { width: 400, height: 600 },
  contentSize: { width: 400, height: 300 },
};
const CENTER = { x: 200, y: 300 };

describe('moveViewport', () => {
  it('keeps the content under the focal point while it zooms', () => {
    const focalPoint = { x: 100, y: 280 };

    const viewport = moveViewport(FULL_VIEWPORT, BOUNDS, 4, focalPoint, focalPoint);

    expect(getContentPoint(viewport, BOUNDS, focalPoint)).toEqual({ x: 100, y: 130 });
  });

  it.each([
    [20, 8],
    [0.2, 1],
  ])('limits a scale of %d to %d', (scale, expected) => {
    expect(moveViewport(FULL_VIEWPORT, BOUNDS, scale, CENTER, CENTER).scale).toBe(expected);
  });

  it('stops a pan at the edge of the content', () => {
    const viewport = moveViewport(FULL_VIEWPORT, BOUNDS, 4, CENTER, { x: 5000, y: 5000 });

    expect(getContentPoint(viewport, BOUNDS, { x: 0, y: 0 })).toEqual({ x: 0, y: 0 });
  });

  it('keeps content centered along an axis where it is smaller than the container', () => {
    expect(moveViewport(FULL_VIEWPORT, BOUNDS, 1.5, CENTER, { x: 200, y: 0 }).offsetY).toBe(0);
  });
});
