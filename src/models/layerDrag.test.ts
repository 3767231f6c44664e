import { createLayer } from '../../test/annotationFactories';
import type { AnnotationLayer } from './annotation';
import type { Point } from './geometry';
import { applyDrag, extendTrace, findHandleIndex, finishDrag } from './layerDrag';

const PHOTO_SIZE = { width: 400, height: 300 };
const RULER = createLayer('ruler', [100, 100], [200, 120]);

function drawLayer(layer: AnnotationLayer, pixelsPerPoint = 1): AnnotationLayer | null {
  return finishDrag(
    { kind: 'draw', layer, layerIndex: null },
    layer.points,
    PHOTO_SIZE,
    pixelsPerPoint,
  );
}

it('takes a redaction that starts beside the photo to its edge', () => {
  expect(drawLayer(createLayer('redaction', [-30, -10], [7, 7], [50, 40]))).toEqual(
    createLayer('redaction', [0, 0], [50, 40]),
  );
});

it('drops an accidental mark', () => {
  expect(drawLayer(createLayer('arrow', [10, 10], [13, 12]))).toBeNull();
});

it('keeps a small mark that was drawn while zoomed in', () => {
  expect(drawLayer(createLayer('arrow', [10, 10], [13, 12]), 0.25)).not.toBeNull();
});

it('drops an outline that is a straight line', () => {
  expect(drawLayer(createLayer('outline', [0, 0], [50, 50], [100, 100]))).toBeNull();
});

it('stores only the corners of a stroke', () => {
  expect(drawLayer(createLayer('pen', [0, 0], [25, 0.1], [50, 0], [50, 20], [50, 40]))).toEqual(
    createLayer('pen', [0, 0], [50, 0], [50, 40]),
  );
});

it('stops a moved layer at the edge without changing its shape', () => {
  const trace = [
    { x: 150, y: 110 },
    { x: 900, y: 120 },
  ];
  expect(applyDrag({ kind: 'move', layer: RULER, layerIndex: 0 }, trace, PHOTO_SIZE)).toEqual(
    createLayer('ruler', [300, 110], [400, 130]),
  );
});

it('moves a handle by as much as the finger, wherever it was grabbed', () => {
  const trace = [
    { x: 210, y: 130 },
    { x: 215, y: 130 },
  ];
  expect(
    applyDrag({ kind: 'reshape', pointIndex: 1, layer: RULER, layerIndex: 0 }, trace, PHOTO_SIZE),
  ).toEqual(createLayer('ruler', [100, 100], [205, 120]));
});

it('finds the nearer of two handles in reach', () => {
  expect(findHandleIndex(RULER, { x: 170, y: 110 }, 100)).toBe(1);
});

it('bounds a long trace and keeps its ends', () => {
  const points = Array.from({ length: 5000 }, (_, x) => ({ x, y: 0 }));
  const trace = points.reduce<Point[]>(extendTrace, []);
  expect(trace.length).toBeLessThanOrEqual(1500);
  expect([trace[0], trace.at(-1)]).toEqual([points[0], points.at(-1)]);
});
