import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { formatCaptureTime, getCaptureDate, MILLISECONDS_PER_MINUTE } from '../../models/dates';
import { rotatePhoto, setCaptureTime } from './editMediaItem';
import { getMediaItem } from './getMediaItem';

it('rotates a photo clockwise through a full turn', async () => {
  const context = await createTestContext();
  const { id } = await createTestPhoto(context);

  const rotations = [];
  while (rotations.length < 4) {
    await rotatePhoto(context, id);
    rotations.push((await getMediaItem(context, id))?.rotationDegrees);
  }

  expect(rotations).toEqual([90, 180, 270, 0]);
});

it('refuses to rotate a video', async () => {
  const context = await createTestContext();
  const { id } = await createTestPhoto(context, { kind: 'video' });

  await expect(rotatePhoto(context, id)).rejects.toMatchObject({ code: 'invalid-input' });
});

it('reads a new capture time in the offset of the capture and keeps the visit', async () => {
  const context = await createTestContext();
  const { id, visitId } = await createTestPhoto(context, { utcOffsetMinutes: 330 });

  await setCaptureTime(context, id, { date: '2020-03-01', time: '05:30' });

  expect(await getMediaItem(context, id)).toMatchObject({
    capturedAt: Date.UTC(2020, 2, 1),
    utcOffsetMinutes: 330,
    visitId,
  });
});

it('refuses a capture time one minute in the future', async () => {
  const context = await createTestContext();
  const item = await createTestPhoto(context);
  const future = { ...item, capturedAt: item.capturedAt + MILLISECONDS_PER_MINUTE };
  const input = { date: getCaptureDate(future), time: formatCaptureTime(future, 'HH:mm') };

  await expect(setCaptureTime(context, item.id, input)).rejects.toMatchObject({
    userMessage: 'The time cannot be in the future.',
  });
});

it.each([
  { date: '2020-02-30', time: '10:00' },
  { date: '2020-02-01', time: '' },
])('refuses the capture time %j', async (input) => {
  const context = await createTestContext();
  const { id } = await createTestPhoto(context);

  await expect(setCaptureTime(context, id, input)).rejects.toMatchObject({ code: 'invalid-input' });
});
