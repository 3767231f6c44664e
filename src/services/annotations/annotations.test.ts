import { MAX_CIPHERTEXT_LENGTH } from '../../../protocol/limits';
import {
  createLayer,
  createTextLayer,
  HALF_MILLIMETER_CALIBRATION,
} from '../../../test/annotationFactories';
import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { sweepFaults } from '../../../test/sweepFaults';
import { annotations } from '../../db/schema/library';
import { outbox } from '../../db/schema/sync';
import {
  EMPTY_ANNOTATION,
  MAX_LAYER_COUNT,
  MAX_POINT_COUNT,
  type AnnotationContent,
} from '../../models/annotation';
import { getAnnotationId } from '../../models/derivedIds';
import { getMediaItem } from '../media/getMediaItem';
import { getAnnotation, saveAnnotation } from './annotations';

const ARROW = createLayer('arrow', [1, 2], [30, 40]);
const CONTENT = {
  layers: [
    ARROW,
    createLayer('redaction', [0, 0], [64, 10]),
    createTextLayer('<b>&"\' 縫合', 5, 5),
  ],
  calibration: HALF_MILLIMETER_CALIBRATION,
};

it('returns what was saved', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);

  await saveAnnotation(context, photo.id, CONTENT);

  expect(await getAnnotation(context, photo.id)).toEqual(CONTENT);
});

it('leaves the original’s bytes and its row unchanged', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  const readOriginal = () => context.platform.files.readBytes(photo.fileUri ?? '');
  const originalBytes = await readOriginal();

  await saveAnnotation(context, photo.id, CONTENT);

  expect(await readOriginal()).toEqual(originalBytes);
  expect(await getMediaItem(context, photo.id)).toEqual(photo);
});

it('keeps one record under the derived id, queued for sync', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  const id = getAnnotationId(photo.id);

  await saveAnnotation(context, photo.id, CONTENT);
  await saveAnnotation(context, photo.id, EMPTY_ANNOTATION);

  expect(await context.database.reader.select().from(annotations)).toMatchObject([
    { id, ...EMPTY_ANNOTATION },
  ]);
  expect(await context.database.reader.select().from(outbox)).toContainEqual(
    expect.objectContaining({ recordId: id }),
  );
});

it('keeps the largest annotation under a quarter of the sync record limit', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  const points = Array(MAX_POINT_COUNT / MAX_LAYER_COUNT).fill({
    x: 19999.123456789,
    y: 19999.123456789,
  });
  const layers = Array(MAX_LAYER_COUNT).fill({
    ...createLayer('pen'),
    points,
    text: '🩹'.repeat(60),
  });

  await saveAnnotation(context, photo.id, { layers, calibration: HALF_MILLIMETER_CALIBRATION });

  const payload = Buffer.from(JSON.stringify(await getAnnotation(context, photo.id)));
  expect(payload.toString('base64').length).toBeLessThan(MAX_CIPHERTEXT_LENGTH / 4);
});

it.each<[string, Partial<AnnotationContent>]>([
  ['too many layers', { layers: Array(MAX_LAYER_COUNT + 1).fill(ARROW) }],
  [
    'too many points',
    {
      layers: [{ ...createLayer('pen'), points: Array(MAX_POINT_COUNT + 1).fill({ x: 1, y: 1 }) }],
    },
  ],
  ['a label of 61 characters', { layers: [createTextLayer('a'.repeat(61), 1, 1)] }],
  ['a blank label', { layers: [createTextLayer('  ', 1, 1)] }],
  ['a point that is not a number', { layers: [createLayer('arrow', [NaN, 0], [1, 1])] }],
  ['a redaction with one corner', { layers: [createLayer('redaction', [1, 1])] }],
  [
    'coincident calibration points',
    {
      calibration: {
        points: [
          { x: 5, y: 5 },
          { x: 5, y: 5 },
        ],
        distanceMillimeters: 10,
      },
    },
  ],
])('refuses %s and keeps the saved layers', async (_, changes) => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  await saveAnnotation(context, photo.id, CONTENT);

  await expect(saveAnnotation(context, photo.id, { ...CONTENT, ...changes })).rejects.toMatchObject(
    { code: 'invalid-input' },
  );

  expect(await getAnnotation(context, photo.id)).toEqual(CONTENT);
});

it('refuses a photo that does not exist', async () => {
  const context = await createTestContext();

  await expect(
    saveAnnotation(context, context.platform.crypto.createUuid(), CONTENT),
  ).rejects.toMatchObject({ code: 'not-found' });
});

it('keeps the earlier layers when a save fails at any step', () =>
  sweepFaults('fail', {
    async prepareLibrary(context) {
      const photo = await createTestPhoto(context);
      await saveAnnotation(context, photo.id, CONTENT);
      return photo.id;
    },
    runOperation: (context, mediaId) => saveAnnotation(context, mediaId, EMPTY_ANNOTATION),
    async verifyLibrary(context, mediaId, hasSucceeded) {
      expect(await getAnnotation(context, mediaId)).toEqual(
        hasSucceeded ? EMPTY_ANNOTATION : CONTENT,
      );
    },
  }));
