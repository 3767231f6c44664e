import type { AnnotationLayer, Calibration, LayerType } from '../src/models/annotation';

/** One pixel is half a millimeter. */
export const HALF_MILLIMETER_CALIBRATION: Calibration = {
  points: [
    { x: 0, y: 0 },
    { x: 20, y: 0 },
  ],
  distanceMillimeters: 10,
};

export function createLayer(
  type: LayerType,
  ...coordinates: [x: number, y: number][]
): AnnotationLayer {
  return { type, points: coordinates.map(([x, y]) => ({ x, y })), color: '#FFCC00', width: 4 };
}

export function createTextLayer(text: string, x: number, y: number): AnnotationLayer {
  return { ...createLayer('text', [x, y]), text };
}
