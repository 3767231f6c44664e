import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { createPhotoFromImage, loadSampleImage } from '../../../test/samplePhotoFactory';
import { updateRecords } from '../../db/records';
import { mediaItems } from '../../db/schema/library';
import { getPairIds } from '../../models/comparison';
import { getDistance } from '../../models/geometry';
import {
  getDisplayTransform,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoint,
} from '../../models/transform';
import { autoAlignPhotos } from './autoAlign';

const SCENE = 'backMole-0-close-up';
const CROP = { left: 150, top: 60, width: 960, height: 720 };

/** In pixels of A, of which five make one pixel of the estimate. */
const MAX_ERROR = 4;

it.each([0, 90, 180, 270] as const)(
  'aligns in stored pixels a smaller B that is displayed rotated by %d°',
  async (rotationDegrees) => {
    const context = await createTestContext();
    const scene = await loadSampleImage(SCENE).resize(1280, 960).toBuffer();
    const crop = await sharp(scene).extract(CROP).resize(640).toBuffer();
    const a = await createPhotoFromImage(context, sharp(scene));
    const b = await createPhotoFromImage(context, sharp(crop).rotate(-rotationDegrees), {
      patientId: a.patientId,
    });
    await context.database.runTransaction((transaction) =>
      updateRecords(transaction, 'mediaItem', eq(mediaItems.id, b.id), { rotationDegrees }),
    );

    const alignment = await autoAlignPhotos(context, getPairIds({ a, b }));

    const landmark = transformPoint(
      invertTransform(getDisplayTransform({ ...b, rotationDegrees }, CROP)),
      { x: 200, y: 500 },
    );
    const mappedLandmark = transformPoint(alignment?.transform ?? IDENTITY_TRANSFORM, landmark);
    expect(getDistance(mappedLandmark, { x: CROP.left + 200, y: CROP.top + 500 })).toBeLessThan(
      MAX_ERROR,
    );
  },
);

it('resolves to null for unrelated photos', async () => {
  const context = await createTestContext();
  const a = await createPhotoFromImage(context, loadSampleImage(SCENE));
  const b = await createPhotoFromImage(context, loadSampleImage('face-0-frontal'), {
    patientId: a.patientId,
  });

  expect(await autoAlignPhotos(context, getPairIds({ a, b }))).toBeNull();
});

it('deletes the small copies that it makes', async () => {
  const context = await createTestContext();
  const a = await createTestPhoto(context);
  const b = await createTestPhoto(context, { patientId: a.patientId });
  const resizeImage = jest.spyOn(context.platform.images, 'resizeImage');

  await autoAlignPhotos(context, getPairIds({ a, b }));

  const byteCounts = resizeImage.mock.results.map(async ({ value }) =>
    context.platform.files.getByteCount((await value).path),
  );
  expect(await Promise.all(byteCounts)).toEqual([null, null]);
});
