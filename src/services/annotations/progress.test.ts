import { createLayer, HALF_MILLIMETER_CALIBRATION } from '../../../test/annotationFactories';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, LEFT_FOREARM_ID } from '../../../test/factories';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { getDefaultTagId } from '../../models/derivedIds';
import { getProgressPoints, type ProgressPoint } from '../../models/progress';
import { moveToTrash } from '../trash/trash';
import { saveAnnotation } from './annotations';
import { getProgress } from './progress';

let context: TestContext;
let patientId: string;

beforeEach(async () => {
  context = await createTestContext();
  patientId = await createTestPatient(context);
});

async function addPhoto(
  lengths: number[],
  { daysAgo = 0, locationId = LEFT_FOREARM_ID, isCalibrated = true } = {},
): Promise<string> {
  const capturedAt = context.platform.clock.getTime() - daysAgo * MILLISECONDS_PER_DAY;
  const { id } = await createTestPhoto(context, { patientId, locationId, capturedAt });
  await saveAnnotation(context, id, {
    layers: lengths.map((length) => createLayer('ruler', [0, 0], [2 * length, 0])),
    calibration: isCalibrated ? HALF_MILLIMETER_CALIBRATION : null,
  });
  return id;
}

async function getLengthPoints(): Promise<ProgressPoint[]> {
  const [firstLocation] = await getProgress(context, patientId);
  return getProgressPoints(firstLocation?.photos ?? [], 'length');
}

it('orders visits from the oldest', async () => {
  await addPhoto([10]);
  await addPhoto([30], { daysAgo: 14 });

  expect(await getLengthPoints()).toMatchObject([{ value: 30 }, { value: 10 }]);
});

it('plots the largest measurement of a visit', async () => {
  await addPhoto([10, 25]);
  await addPhoto([20]);

  expect(await getLengthPoints()).toMatchObject([{ value: 25, measurementCount: 3 }]);
});

it('lists a photo without a calibration but does not plot it', async () => {
  const id = await addPhoto([10], { isCalibrated: false });

  expect(await getProgress(context, patientId)).toMatchObject([
    { photos: [{ id, measurements: [] }] },
  ]);
});

it('leaves out a photo in the trash', async () => {
  await addPhoto([10]);
  await moveToTrash(context, [{ type: 'mediaItem', id: await addPhoto([30]) }]);

  expect(await getLengthPoints()).toMatchObject([{ value: 10 }]);
});

it('keeps locations apart, with the most measured one first', async () => {
  await addPhoto([]);
  await addPhoto([10], { locationId: getDefaultTagId('location', 'Left lower leg') });

  const groups = await getProgress(context, patientId);

  expect(groups.map(({ location, photos }) => [location.name, photos.length])).toEqual([
    ['Left lower leg', 1],
    ['Left forearm', 1],
  ]);
});
