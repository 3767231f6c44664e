import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createTestPatient,
  createTestPhotos,
  EXCISION_ID,
  LEFT_FOREARM_ID,
  writeTestPhoto,
} from '../../../test/factories';
import { expectLibraryIntact } from '../../../test/libraryChecks';
import { createNodePlatform } from '../../../test/platform/createNodePlatform';
import { withFaults } from '../../../test/platform/withFaults';
import type { CapturedFile, Shot } from '../../models/capture';
import { createCaptureTime, getLocalDate, MILLISECONDS_PER_DAY } from '../../models/dates';
import { getTemporaryPath } from '../../models/filePaths';
import { FREE_ITEM_CAP } from '../../models/subscription';
import { getMediaItem } from '../media/getMediaItem';
import { getPatient } from '../patients/patients';
import { getPlan } from '../subscription/plan';
import { emptyTrash } from '../trash/purge';
import { moveToTrash } from '../trash/trash';
import { createVisit, getTimeline } from '../visits/visits';
import { createCaptureQueue, type CaptureQueue } from './captureQueue';

type NewShot = Pick<Shot, 'file' | 'details' | 'viewKey'>;

async function setUpQueue(platform = createNodePlatform()) {
  const context = await createTestContext(platform);
  const patientId = await createTestPatient(context);

  async function createShot(overrides: Partial<NewShot> = {}): Promise<NewShot> {
    platform.clock.advanceTime(1);
    return {
      file: overrides.file ?? { kind: 'photo', path: await writeTestPhoto(context) },
      viewKey: overrides.viewKey ?? null,
      details: {
        patientId,
        visitId: null,
        locationId: LEFT_FOREARM_ID,
        procedureId: EXCISION_ID,
        viewName: null,
        referenceMediaId: null,
        guide: 'none',
        cameraFacing: 'back',
        flashMode: 'off',
        ...createCaptureTime(platform.clock.getTime()),
      },
    };
  }

  return { context, patientId, createShot, queue: createCaptureQueue(context) };
}

async function writeUnreadableVideo({ platform }: TestContext): Promise<CapturedFile> {
  const path = getTemporaryPath('clip.mov');
  await platform.files.writeBytes(path, new Uint8Array(1000).fill(7));
  return { kind: 'video', path, estimate: { width: 1440, height: 1080, durationSec: 12 } };
}

function listShots(queue: CaptureQueue): Shot[] {
  return queue.store.getState().shots;
}

it('saves 20 rapid shots in order into one visit', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  const shots: NewShot[] = [];
  while (shots.length < 20) shots.push(await createShot());

  await Promise.all(shots.map(queue.addShot));

  const [visit, ...otherVisits] = await getTimeline(context, patientId);
  expect(visit?.items.map((item) => item.id)).toEqual(listShots(queue).map((shot) => shot.mediaId));
  expect([visit?.items.length, otherVisits.length]).toEqual([20, 0]);
  await expectLibraryIntact(context);
});

it('files a shot under the date of its shutter press', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  const shot = await createShot();
  context.platform.clock.advanceTime(MILLISECONDS_PER_DAY);

  await queue.addShot(shot);

  expect(await getTimeline(context, patientId)).toMatchObject([
    { date: getLocalDate(shot.details.capturedAt) },
  ]);
});

it('saves one of two quick shots at 49 items', async () => {
  const { context, createShot, queue } = await setUpQueue();
  await createTestPhotos(context, FREE_ITEM_CAP - 1);
  const shots = [await createShot(), await createShot()];

  const outcomes = await Promise.allSettled(shots.map(queue.addShot));

  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'free-cap-reached' } },
  ]);
  expect(await getPlan(context)).toMatchObject({ activeItemCount: FREE_ITEM_CAP });
  await expectLibraryIntact(context);
});

it('moves the replaced shot to the trash, so a retake fits at the cap', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  await createTestPhotos(context, FREE_ITEM_CAP - 1);
  await queue.addShot(await createShot({ viewKey: 'frontal' }));

  await queue.addShot(await createShot({ viewKey: 'frontal' }));

  expect(await getTimeline(context, patientId)).toMatchObject([
    { items: [{ id: listShots(queue)[1]?.mediaId }] },
  ]);
});

it('keeps the earlier shot when its retake fails', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  await queue.addShot(await createShot({ viewKey: 'frontal' }));
  const retake = await createShot({ viewKey: 'frontal' });
  context.platform.files.setFreeByteCount(0);

  await queue.addShot(retake);

  expect(listShots(queue)).toMatchObject([
    { status: 'saved' },
    { status: 'failed', error: { code: 'storage-full' } },
  ]);
  expect(await getTimeline(context, patientId)).toMatchObject([
    { items: [{ id: listShots(queue)[0]?.mediaId }] },
  ]);
});

it('saves a recording past the cap, with the estimate for unreadable metadata', async () => {
  const { context, createShot, queue } = await setUpQueue();
  await createTestPhotos(context, FREE_ITEM_CAP);

  await queue.addShot(await createShot({ file: await writeUnreadableVideo(context) }));

  expect(await getMediaItem(context, listShots(queue)[0]?.mediaId ?? '')).toMatchObject({
    kind: 'video',
    fileExtension: 'mov',
    durationSec: 12,
  });
});

it.each(['photo', 'video'])(
  'saves a %s exactly once when any one step fails and it is retried',
  async (kind) => {
    for (let callNumber = 1, hasFaultOccurred = true; hasFaultOccurred; callNumber++) {
      const platform = withFaults(createNodePlatform());
      const { context, createShot, queue } = await setUpQueue(platform);
      const shot = await createShot(
        kind === 'video' ? { file: await writeUnreadableVideo(context) } : {},
      );

      platform.faults.injectFault('fail', callNumber);
      await queue.addShot(shot);
      hasFaultOccurred = platform.faults.hasFaultOccurred();
      platform.faults.clearFault();
      await queue.retryFailedShots();

      expect(listShots(queue)).toMatchObject([{ status: 'saved' }]);
      expect(await getPlan(context)).toMatchObject({ activeItemCount: 1 });
    }
  },
);

it('deletes the file of a discarded shot', async () => {
  const { context, createShot, queue } = await setUpQueue();
  const shot = await createShot();
  context.platform.files.setFreeByteCount(0);
  await queue.addShot(shot);

  await queue.discardFailedShots();

  expect(listShots(queue)).toEqual([]);
  expect(context.platform.files.listPaths()).toEqual([]);
});

it('keeps a shot whose patient is purged before it is saved', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  const shot = await createShot();
  await moveToTrash(context, [{ type: 'patient', id: patientId }]);
  await emptyTrash(context);

  await queue.addShot(shot);

  expect(await getPatient(context, patientId)).toMatchObject({ isRecovered: true });
  expect(await getTimeline(context, patientId)).toMatchObject([{ items: [{ kind: 'photo' }] }]);
});

it('keeps a shot whose visit is purged before it is saved', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();
  const visitId = await createVisit(context, patientId, { date: '2026-01-05' });
  const shot = await createShot();
  await moveToTrash(context, [{ type: 'visit', id: visitId }]);
  await emptyTrash(context);

  await queue.addShot({ ...shot, details: { ...shot.details, visitId } });

  expect(await getTimeline(context, patientId)).toMatchObject([
    { isRecovered: true, items: [{ kind: 'photo' }] },
  ]);
});

it('saves the next shot before the thumbnail of the previous one is made', async () => {
  const { context, patientId, createShot, queue } = await setUpQueue();

  const timeline = await context.thumbnailMutex.runExclusive(async () => {
    await queue.addShot(await createShot());
    await queue.addShot(await createShot());
    return getTimeline(context, patientId);
  });

  expect(timeline).toMatchObject([{ items: [{ thumbUri: null }, { thumbUri: null }] }]);
});
