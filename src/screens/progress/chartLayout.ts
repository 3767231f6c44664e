import { countDaysBetween } from '../../models/dates';
import type { Point, Rectangle } from '../../models/geometry';
import type { ProgressPoint } from '../../models/progress';

const MAX_INTERVAL_COUNT = 4;
const ROUND_STEPS = [1, 2, 2.5, 5, 10];

type PlottedPoint = ProgressPoint & Point;

interface ChartLayout {
  ticks: { value: number; y: number }[];
  points: PlottedPoint[];
}

/** The value axis starts at zero, so that a change is not exaggerated, and dates are to scale. */
export function getChartLayout(points: ProgressPoint[], plot: Rectangle): ChartLayout {
  const maxValue = Math.max(...points.map((point) => point.value)) || 1;
  const minStep = maxValue / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...ROUND_STEPS.map((factor) => factor * magnitude).filter((candidate) => candidate >= minStep),
  );
  const intervalCount = Math.ceil(maxValue / step);
  const getY = (value: number) => plot.y + plot.height * (1 - value / (step * intervalCount));

  const countDays = (point?: ProgressPoint) =>
    point && points[0] ? countDaysBetween(points[0].date, point.date) : 0;
  const daySpan = countDays(points.at(-1));
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => ({
      value: index * step,
      y: getY(index * step),
    })),
    points: points.map((point) => ({
      ...point,
      x: plot.x + plot.width * (daySpan === 0 ? 0.5 : countDays(point) / daySpan),
      y: getY(point.value),
    })),
  };
}

/** Returns the points that have space for a label of `labelWidth`, always including the last. */
export function selectLabeledPoints(points: PlottedPoint[], labelWidth: number): PlottedPoint[] {
  const last = points.at(-1);
  if (!last) return [];
  const labeledPoints: PlottedPoint[] = [];
  for (const point of points) {
    const previousX = labeledPoints.at(-1)?.x ?? -Infinity;
    if (point.x - previousX >= labelWidth && last.x - point.x >= labelWidth)
      labeledPoints.push(point);
  }
  return [...labeledPoints, last];
}
