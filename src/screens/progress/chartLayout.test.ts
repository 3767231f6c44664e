import { getChartLayout, selectLabeledPoints } from './chartLayout';

const PLOT = { x: 0, y: 0, width: 100, height: 100 };

function layOutValues(valuesByDate: Record<string, number>) {
  const points = Object.entries(valuesByDate).map(([date, value]) => ({
    visitId: date,
    date,
    value,
    measurementCount: 1,
  }));
  return getChartLayout(points, PLOT);
}

it('spaces visits by the days between them', () => {
  const { points } = layOutValues({ '2026-03-01': 9, '2026-03-03': 8, '2026-03-11': 7 });
  expect(points.map(({ x }) => x)).toEqual([0, 20, 100]);
});

it('runs the axis from zero to a round number above the largest value', () => {
  const { ticks } = layOutValues({ '2026-03-01': 36.2, '2026-03-03': 35 });
  expect(ticks.map(({ value }) => value)).toEqual([0, 10, 20, 30, 40]);
});

it('centers a single visit, even with a value of zero', () => {
  expect(layOutValues({ '2026-03-01': 0 }).points).toMatchObject([{ x: 50, y: 100 }]);
});

it('skips a label that would overlap its neighbor', () => {
  const { points } = layOutValues({
    '2026-03-01': 9,
    '2026-03-02': 8,
    '2026-03-06': 7,
    '2026-03-10': 6,
    '2026-03-11': 5,
  });
  expect(selectLabeledPoints(points, 30).map(({ value }) => value)).toEqual([9, 7, 5]);
});
