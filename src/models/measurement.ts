import type { AnnotationLayer, Calibration } from './annotation';
import { getDistance } from './geometry';
import { getPolygonArea } from './polygonArea';

export type MeasurementKind = 'length' | 'area';

/** `value` is in millimeters or square millimeters. */
export interface Measurement {
  kind: MeasurementKind;
  value: number;
}

export const MEASUREMENT_NAMES: Record<MeasurementKind, string> = {
  length: 'Length',
  area: 'Area',
};

export const MEASUREMENT_UNITS: Record<MeasurementKind, string> = { length: 'mm', area: 'mm²' };

/** Returns null without a calibration, and for every layer but a ruler line or an outline. */
export function measureLayer(
  { type, points }: AnnotationLayer,
  calibration: Calibration | null,
): Measurement | null {
  const [start, end] = points;
  if (!calibration || !start || !end) return null;
  const millimetersPerPixel = calibration.distanceMillimeters / getDistance(...calibration.points);
  if (!Number.isFinite(millimetersPerPixel)) return null;
  if (type === 'ruler')
    return { kind: 'length', value: getDistance(start, end) * millimetersPerPixel };
  if (type === 'outline')
    return { kind: 'area', value: getPolygonArea(points) * millimetersPerPixel ** 2 };
  return null;
}

/** Rounds to the precision that is shown: two decimals under 1, one under 100, then none. */
function roundMeasuredValue(value: number): number {
  const magnitude = Math.abs(value);
  if (magnitude < 1) return Number(value.toFixed(2));
  return Number(value.toFixed(magnitude < 100 ? 1 : 0));
}

export function formatMeasuredValue(value: number): string {
  return roundMeasuredValue(value).toLocaleString('en-US');
}

/** Returns, for example, "12.5 mm" or "1,240 mm²". */
export function formatMeasurement({ kind, value }: Measurement): string {
  return `${formatMeasuredValue(value)} ${MEASUREMENT_UNITS[kind]}`;
}
