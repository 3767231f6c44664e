import {
  createLayer,
  createTextLayer,
  HALF_MILLIMETER_CALIBRATION,
} from '../../test/annotationFactories';
import { getLayerLabel } from './layerLabels';

const PHOTO = { width: 800, height: 600, rotationDegrees: 0 } as const;

it('scales a label with the view', () => {
  const layer = createTextLayer('Scar', 200, 300);
  expect(getLayerLabel(layer, null, PHOTO, PHOTO)).toMatchObject({
    fontSize: 22,
    center: { x: 200, y: 300 },
  });
  expect(getLayerLabel(layer, null, PHOTO, { width: 2400, height: 1800 })).toMatchObject({
    fontSize: 66,
    center: { x: 600, y: 900 },
  });
});

it('follows its point on a rotated photo', () => {
  const label = getLayerLabel(
    createTextLayer('Scar', 200, 100),
    null,
    { ...PHOTO, rotationDegrees: 90 },
    { width: 600, height: 800 },
  );
  expect(label?.center).toEqual({ x: expect.closeTo(500), y: expect.closeTo(200) });
});

it('keeps the longest label inside the photo when it is placed in a corner', () => {
  const label = getLayerLabel(createTextLayer('縫'.repeat(60), 0, 0), null, PHOTO, PHOTO);
  expect(label?.center).toEqual({
    x: Number(label?.size.width) / 2,
    y: Number(label?.size.height) / 2,
  });
});

it('puts a length above a line that runs along the bottom edge', () => {
  const label = getLayerLabel(
    createLayer('ruler', [100, 595], [300, 595]),
    HALF_MILLIMETER_CALIBRATION,
    PHOTO,
    PHOTO,
  );
  expect(label?.text).toBe('100 mm');
  expect(Number(label?.center.y) + Number(label?.size.height) / 2).toBeLessThan(595);
});
