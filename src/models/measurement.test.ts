import { createLayer, HALF_MILLIMETER_CALIBRATION } from '../../test/annotationFactories';
import { formatMeasurement, measureLayer } from './measurement';

const RULER = createLayer('ruler', [0, 0], [30, 40]);
const SQUARE: [number, number][] = [
  [0, 0],
  [20, 0],
  [20, 20],
  [0, 20],
];

function measureOutline(...coordinates: [number, number][]): number | undefined {
  return measureLayer(createLayer('outline', ...coordinates), HALF_MILLIMETER_CALIBRATION)?.value;
}

it('measures a ruler line in millimeters', () => {
  expect(measureLayer(RULER, HALF_MILLIMETER_CALIBRATION)).toEqual({ kind: 'length', value: 25 });
});

it('measures nothing without a calibration', () => {
  expect(measureLayer(RULER, null)).toBeNull();
});

it('measures nothing with coincident calibration points', () => {
  const point = { x: 1, y: 1 };
  expect(measureLayer(RULER, { points: [point, point], distanceMillimeters: 10 })).toBeNull();
});

it('does not measure an arrow', () => {
  expect(measureLayer({ ...RULER, type: 'arrow' }, HALF_MILLIMETER_CALIBRATION)).toBeNull();
});

it('measures an outline alike in both directions', () => {
  expect(measureOutline(...SQUARE)).toBeCloseTo(100);
  expect(measureOutline(...SQUARE.toReversed())).toBeCloseTo(100);
});

it('measures a traced circle within 0.1%', () => {
  const coordinates = Array.from({ length: 360 }, (_, degrees): [number, number] => [
    200 * Math.cos((degrees * Math.PI) / 180),
    200 * Math.sin((degrees * Math.PI) / 180),
  ]);
  expect(Math.abs(Number(measureOutline(...coordinates)) / (Math.PI * 100 ** 2) - 1)).toBeLessThan(
    0.001,
  );
});

it('counts both lobes of a figure eight', () => {
  expect(measureOutline([0, 0], [20, 20], [20, 0], [0, 20])).toBeCloseTo(50);
});

it('counts a region that was traced twice once', () => {
  expect(measureOutline(...SQUARE, ...SQUARE)).toBeCloseTo(100);
});

it('gives a flat outline no area', () => {
  expect(measureOutline([0, 5], [10, 5], [20, 5])).toBe(0);
});

it.each([
  ['length', 0.254, '0.25 mm'],
  ['length', 12.54, '12.5 mm'],
  ['length', 38.02, '38 mm'],
  ['area', 1240.4, '1,240 mm²'],
] as const)('formats the %s %d as %s', (kind, value, expected) => {
  expect(formatMeasurement({ kind, value })).toBe(expected);
});
