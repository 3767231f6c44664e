import { getMenuPosition } from './getMenuPosition';

const WINDOW = { width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function getPositionAt(x: number, y: number) {
  return getMenuPosition({ x, y, width: 44, height: 44 }, WINDOW, INSETS);
}

it('opens below an anchor in the upper half', () => {
  expect(getPositionAt(16, 60)).toMatchObject({ left: 16, top: 110 });
});

it('opens above an anchor in the lower half', () => {
  expect(getPositionAt(16, 760)).toMatchObject({ left: 16, bottom: 90 });
});

it.each([0, 150, 190, 346])('stays inside the window for an anchor at x = %i', (x) => {
  const { left, width } = getPositionAt(x, 60);

  expect(left).toBeGreaterThan(0);
  expect(left + width).toBeLessThan(WINDOW.width);
});
