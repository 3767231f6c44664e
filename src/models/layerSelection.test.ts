import { createLayer, createTextLayer } from '../../test/annotationFactories';
import type { AnnotationLayer } from './annotation';
import { findLayerIndex, projectLayers } from './layerSelection';

const PHOTO = { width: 800, height: 600, rotationDegrees: 0 } as const;
const CIRCLE = createLayer('circle', [400, 300], [600, 300]);
const ARROW = createLayer('arrow', [350, 300], [450, 300]);

function findIndex(layers: AnnotationLayer[], x: number, y: number): number | null {
  return findLayerIndex(projectLayers({ layers, calibration: null }, PHOTO, PHOTO), { x, y }, 20);
}

it('prefers a stroke to the circle around it', () => {
  expect(findIndex([ARROW, CIRCLE], 400, 310)).toBe(0);
});

it('finds a circle from inside when no stroke is near', () => {
  expect(findIndex([ARROW, CIRCLE], 400, 400)).toBe(1);
});

it('finds the front one of two overlapping redactions', () => {
  const redaction = createLayer('redaction', [0, 0], [200, 200]);
  expect(findIndex([redaction, redaction], 100, 100)).toBe(1);
});

it('finds a label by the far end of its text', () => {
  expect(findIndex([createTextLayer('Suture removed today', 400, 100)], 500, 100)).toBe(0);
});

it('finds nothing on bare skin', () => {
  expect(findIndex([ARROW, CIRCLE], 50, 50)).toBeNull();
});
