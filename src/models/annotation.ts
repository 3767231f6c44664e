import { z } from 'zod';

import { getDistance, type Point } from './geometry';
import { cleanText, countCharacters } from './text';

export const LAYER_TYPES = [
  'pen',
  'arrow',
  'circle',
  'text',
  'ruler',
  'outline',
  'redaction',
] as const;

export type LayerType = (typeof LAYER_TYPES)[number];

/**
 * `points` are pixels of the stored file, before the photo's `rotationDegrees` is applied:
 * - `pen`, `outline`: the trace. An outline closes by itself.
 * - `arrow`: tail and tip. `ruler`: both ends. `redaction`: opposite corners.
 * - `circle`: the center and a point on the circumference.
 * - `text`: the center of the label.
 */
export interface AnnotationLayer {
  type: LayerType;
  points: Point[];
  color: string;
  /** In drawing units; see `getDrawingUnit`. */
  width: number;
  text?: string;
}

/** Two points on a ruler in the photo, and the real distance between them. */
export interface Calibration {
  points: [Point, Point];
  distanceMillimeters: number;
}

export interface AnnotationContent {
  /** From back to front. */
  layers: AnnotationLayer[];
  calibration: Calibration | null;
}

export const EMPTY_ANNOTATION: AnnotationContent = { layers: [], calibration: null };

export const MAX_LABEL_LENGTH = 60;

/** These two limits keep an annotation under a quarter of the largest record that sync accepts. */
export const MAX_LAYER_COUNT = 200;
export const MAX_POINT_COUNT = 10_000;

export const COINCIDENT_POINTS_MESSAGE =
  'The two points are in the same place. Drag from one ruler mark to another.';

const MAX_COORDINATE = 99_999;
const MIN_CALIBRATION_PIXELS = 4;
const CAPACITY_MESSAGE = 'This photo holds as many marks as it can. Delete one to add another.';

const coordinateSchema = z
  .number()
  .min(-MAX_COORDINATE)
  .max(MAX_COORDINATE)
  .overwrite((value) => Math.round(value * 10) / 10);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

export const labelTextSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, 'Type a label.')
  .refine(
    (text) => countCharacters(text) <= MAX_LABEL_LENGTH,
    `Use at most ${MAX_LABEL_LENGTH} characters.`,
  );

const calibrationPointsSchema = z
  .tuple([pointSchema, pointSchema])
  .refine(
    ([start, end]) => getDistance(start, end) >= MIN_CALIBRATION_PIXELS,
    COINCIDENT_POINTS_MESSAGE,
  );

/** Returns true for a layer whose points follow the finger, rather than define a shape. */
export function isTraced(type: LayerType): boolean {
  'worklet';
  return type === 'pen' || type === 'outline';
}

function isLayerComplete({ type, points, text }: AnnotationLayer): boolean {
  if (type === 'text') return points.length === 1 && text !== undefined;
  if (type === 'outline') return points.length >= 3;
  return type === 'pen' ? points.length >= 2 : points.length === 2;
}

/** Keeps the fields that a newer version of the app added. */
const layerSchema = z
  .looseObject({
    type: z.enum(LAYER_TYPES),
    points: z.array(pointSchema),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    width: z.number().positive().max(100),
    text: labelTextSchema.optional(),
  })
  .refine(isLayerComplete, 'That mark is too small. Draw it again.');

export const annotationSchema: z.ZodType<AnnotationContent> = z.object({
  layers: z
    .array(layerSchema)
    .max(MAX_LAYER_COUNT, CAPACITY_MESSAGE)
    .refine(
      (layers) =>
        layers.reduce((count, layer) => count + layer.points.length, 0) <= MAX_POINT_COUNT,
      CAPACITY_MESSAGE,
    ),
  calibration: z
    .looseObject({ points: calibrationPointsSchema, distanceMillimeters: z.number().positive() })
    .nullable(),
});
