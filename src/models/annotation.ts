import type { Point } from './geometry';

export type LayerType = 'pen' | 'arrow' | 'circle' | 'text' | 'ruler' | 'outline' | 'redaction';

/** `points` are pixels of the stored file, before the photo's `rotationDegrees` is applied. */
export interface AnnotationLayer {
  type: LayerType;
  points: Point[];
  color: string;
  width: number;
  text?: string;
}

/** Two points on a ruler in the photo, and the real distance between them. */
export interface Calibration {
  points: [Point, Point];
  distanceMillimeters: number;
}
