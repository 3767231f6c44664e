import fc from 'fast-check';

import { selectMediaItems } from '../../src/db/queries/mediaItems';
import { annotations, comparisons } from '../../src/db/schema/library';
import { tombstones } from '../../src/db/schema/sync';
import { AppError } from '../../src/models/errors';
import { findTagById } from '../../src/models/tags';
import { closeLibrary } from '../../src/services/openLibrary';
import { getPatient } from '../../src/services/patients/patients';
import { listTags } from '../../src/services/tags/tags';
import { getTimeline } from '../../src/services/visits/visits';
import type { TestContext } from '../createTestContext';
import { createTestPatient, createTestPhotos } from '../factories';
import {
  ACTIONS,
  listIds,
  SECRET_TEXT,
  SHARED_TAG_NAME,
  type ActionName,
} from './simulationActions';
import { createAccount, expectConverged, setUpServer, syncDevices } from './syncFixture';

const SEED = Number(process.env.SIMULATION_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 30);
const TIMEOUT_MS = RUN_COUNT * 20_000;

/** The services refuse these, as they would a user: the same photo twice, a missing original. */
const EXPECTED_ERROR_CODES = ['invalid-input', 'not-found', 'not-downloaded'];

const EXTRA_WEIGHTS: ActionName[] = [
  'syncDevice',
  'syncDevice',
  'syncDevice',
  'trashRecord',
  'trashRecord',
  'restoreRecord',
  'restoreRecord',
  'capturePhoto',
];

const stepArbitrary = fc.record({
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[]), ...EXTRA_WEIGHTS),
  choice: fc.nat(1000),
});

/** The photos by what a user did to them, on any device. */
interface History {
  capturedIds: Set<string>;
  trashedIds: Set<string>;
  restoredIds: Set<string>;
  purgedIds: Set<string>;
}

const getServer = setUpServer();

async function runStep(
  device: TestContext,
  action: ActionName,
  choice: number,
  history: History,
): Promise<void> {
  const listPhotos = async () => ({
    live: await listIds(device, 'mediaItem', 'live'),
    trashed: await listIds(device, 'mediaItem', 'trashed'),
  });
  const before = await listPhotos();
  await ACTIONS[action](device, choice).catch((error) => {
    if (!(error instanceof AppError && EXPECTED_ERROR_CODES.includes(error.code))) throw error;
  });
  // A restore that downloads an original also starts background work.
  if (action === 'restoreRecord') await device.sync.runWhileStopped(async () => undefined);
  const after = await listPhotos();

  after.live.forEach((id) => history.capturedIds.add(id));
  if (action === 'trashRecord') after.trashed.forEach((id) => history.trashedIds.add(id));
  for (const id of before.trashed.filter((trashedId) => !after.trashed.includes(trashedId))) {
    if (action === 'restoreRecord') history.restoredIds.add(id);
    else if (!action.startsWith('sync')) history.purgedIds.add(id);
  }
}

async function expectVisibleAndTagged(device: TestContext, photoIds: string[]): Promise<void> {
  const locations = await listTags(device, 'location');
  expect(locations.filter(({ name }) => name === SHARED_TAG_NAME).length).toBeLessThanOrEqual(1);
  for (const photo of await selectMediaItems(device.database.reader, photoIds)) {
    const timeline = await getTimeline(device, photo.patientId);
    expect(await getPatient(device, photo.patientId)).not.toBeNull();
    expect(timeline.flatMap((visit) => visit.items.map(({ id }) => id))).toContain(photo.id);
    expect(findTagById(locations, photo.locationId)).toBeDefined();
  }
}

async function expectNoDependentOfPurgedPhoto({
  database: { reader },
}: TestContext): Promise<void> {
  const purgedIds = (await reader.select().from(tombstones)).map(({ id }) => id);
  const parentIds = [
    ...(await reader.select().from(annotations)).map(({ mediaId }) => mediaId),
    ...(await reader.select().from(comparisons)).flatMap(({ mediaAId, mediaBId }) => [
      mediaAId,
      mediaBId,
    ]),
  ];
  expect(parentIds.filter((id) => purgedIds.includes(id))).toEqual([]);
}

async function expectOutcomes(device: TestContext, history: History): Promise<void> {
  const liveIds = await listIds(device, 'mediaItem', 'live');
  const storedIds = [...liveIds, ...(await listIds(device, 'mediaItem', 'trashed'))];
  const lostIds = [...history.capturedIds].filter(
    (id) => !history.trashedIds.has(id) && !liveIds.includes(id),
  );
  const revivedIds = [...history.purgedIds].filter(
    (id) => !history.restoredIds.has(id) && storedIds.includes(id),
  );

  expect({ lostIds, revivedIds }).toEqual({ lostIds: [], revivedIds: [] });
  await expectVisibleAndTagged(device, liveIds);
  await expectNoDependentOfPurgedPhoto(device);
}

it(
  'converges three devices after any interleaving, and loses no photo',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
      async (steps) => {
        const account = createAccount(getServer());
        const devices = [
          await account.addDevice(),
          await account.addDevice(),
          await account.addDevice(),
        ] as const;
        const photos = await createTestPhotos(devices[0], 3, {
          patientId: await createTestPatient(devices[0], SECRET_TEXT),
        });
        await syncDevices(...devices);
        const history: History = {
          capturedIds: new Set(photos.map(({ id }) => id)),
          trashedIds: new Set(),
          restoredIds: new Set(),
          purgedIds: new Set(),
        };

        for (const { deviceIndex, action, choice } of steps)
          await runStep(devices[deviceIndex]!, action, choice, history);
        // One round sends the changes, one the purges of dependents that they cause, and one fetches those.
        await syncDevices(...devices, ...devices, ...devices);

        await expectConverged(...devices);
        await expectOutcomes(devices[0], history);
        await Promise.all(devices.map(closeLibrary));
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

    expect((await getServer().readAllContent()).includes(SECRET_TEXT)).toBe(false);
  },
  TIMEOUT_MS,
);
