import type { AnnotationLayer, Calibration } from './annotation';
import { clampValue, getBoundingBox, getDistance, type Point, type Size } from './geometry';
import { getDrawingUnit, transformLayer } from './layerShapes';
import { formatMeasurement, measureLayer } from './measurement';
import { getDisplayTransform, type PhotoGeometry } from './transform';

/** In ems. */
export const LABEL_METRICS = { lineHeight: 1.3, paddingX: 0.55, paddingY: 0.22, radius: 0.5 };

const MEASUREMENT_FONT_UNITS = 19;
const MAX_WIDTH_RATIO = 0.8;
/** From here on, most characters are East Asian or emoji, and a full em wide. */
const FIRST_WIDE_CHARACTER = '\u1100';

/** An upright label in a view of the photo. */
export interface LayerLabel {
  text: string;
  fontSize: number;
  center: Point;
  /** An estimate: measuring would take a second layout pass, which a view capture could miss. */
  size: Size;
  maxWidth: number;
}

function estimateCharacterWidth(character: string): number {
  if (character >= FIRST_WIDE_CHARACTER) return 1.15;
  if (/[mwMW@%]/.test(character)) return 0.95;
  if (/[ .,il]/.test(character)) return 0.3;
  return character === character.toLowerCase() ? 0.62 : 0.72;
}

function estimateLabelSize(text: string, fontSize: number, maxWidth: number): Size {
  const { lineHeight, paddingX, paddingY } = LABEL_METRICS;
  const textWidth = Array.from(text).reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    0,
  );
  const width = (textWidth + 2 * paddingX) * fontSize;
  return {
    width: Math.min(width, maxWidth),
    height: (Math.ceil(width / maxWidth) * lineHeight + 2 * paddingY) * fontSize,
  };
}

/** Keeps a measurement beside its line or outline, where it hides nothing that was measured. */
function getMeasurementCenter(
  { type, points, width }: AnnotationLayer,
  labelSize: Size,
  viewSize: Size,
): Point {
  const gap = (8 + width) * getDrawingUnit(viewSize);
  const box = getBoundingBox(points);
  const [start, end] = points;
  let normal = { x: 0, y: 1 };
  let clearance = gap + box.height / 2;
  if (type === 'ruler' && start && end && getDistance(start, end) > 0) {
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    normal = { x: -Math.sin(angle), y: Math.cos(angle) };
    clearance = gap;
  }
  const distance =
    clearance + (Math.abs(normal.x) * labelSize.width + Math.abs(normal.y) * labelSize.height) / 2;
  const offsetCenter = (sign: number) => ({
    x: box.x + box.width / 2 + sign * distance * normal.x,
    y: box.y + box.height / 2 + sign * distance * normal.y,
  });
  const preferredCenter = offsetCenter(1);
  const overflow = getDistance(preferredCenter, clampCenter(preferredCenter, labelSize, viewSize));
  return overflow < gap ? preferredCenter : offsetCenter(-1);
}

function clampCenter({ x, y }: Point, { width, height }: Size, viewSize: Size): Point {
  return {
    x: clampValue(x, width / 2, viewSize.width - width / 2),
    y: clampValue(y, height / 2, viewSize.height - height / 2),
  };
}

/** Returns a layer's text or measurement, placed inside a view of `viewSize`, or null for none. */
export function getLayerLabel(
  layer: AnnotationLayer,
  calibration: Calibration | null,
  photo: PhotoGeometry,
  viewSize: Size,
): LayerLabel | null {
  const measurement = measureLayer(layer, calibration);
  const text = measurement ? formatMeasurement(measurement) : layer.text;
  if (!text) return null;
  const viewLayer = transformLayer(getDisplayTransform(photo, viewSize), layer);
  const fontSize =
    (measurement ? MEASUREMENT_FONT_UNITS : 14 + 2 * layer.width) * getDrawingUnit(viewSize);
  const maxWidth = viewSize.width * MAX_WIDTH_RATIO;
  const size = estimateLabelSize(text, fontSize, maxWidth);
  const center = measurement
    ? getMeasurementCenter(viewLayer, size, viewSize)
    : viewLayer.points[0];
  return center
    ? { text, fontSize, size, maxWidth, center: clampCenter(center, size, viewSize) }
    : null;
}
