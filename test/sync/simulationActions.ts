/** What a user of one device can do in the convergence simulation. */
import { isNotNull, isNull, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '../../src/db/entities';
import { createComparisonView } from '../../src/models/comparison';
import { MILLISECONDS_PER_DAY } from '../../src/models/dates';
import type { TrashableType, TrashTarget } from '../../src/models/trash';
import { saveAnnotation } from '../../src/services/annotations/annotations';
import { saveComparison } from '../../src/services/comparisons/comparisons';
import { reassignMedia } from '../../src/services/media/reassignMedia';
import { updatePatient } from '../../src/services/patients/patients';
import { addTag } from '../../src/services/tags/tags';
import { emptyTrash, purgeExpiredRecords, purgeFromTrash } from '../../src/services/trash/purge';
import { moveToTrash, restoreFromTrash } from '../../src/services/trash/trash';
import type { TestContext } from '../createTestContext';
import { createTestPatient, createTestPhoto } from '../factories';
import { cutConnection, interceptRequests, stopIntercepting } from './interceptRequests';
import { syncDevices } from './syncFixture';

export const SECRET_TEXT = 'Confidential';
export const SHARED_TAG_NAME = 'Left temple';

/** `choice` is a random natural number that selects the action's targets. */
type Action = (device: TestContext, choice: number) => Promise<unknown>;

const TRASHABLE_TYPES = ['mediaItem', 'mediaItem', 'visit', 'patient'] as const;

/** Ordered by row id, which the seed determines; the ids themselves are random. */
export async function listIds(
  device: TestContext,
  type: TrashableType,
  state: 'live' | 'trashed',
): Promise<string[]> {
  const table = ENTITY_TABLES[type];
  const rows = await device.database.reader
    .select({ id: table.id })
    .from(table)
    .where(state === 'live' ? isNull(table.deletedAt) : isNotNull(table.deletedAt))
    .orderBy(sql`rowid`);
  return rows.map(({ id }) => id);
}

/** Skips the action when the device has no such record. */
function withRecord(
  type: TrashableType | 'any',
  state: 'live' | 'trashed',
  runAction: (device: TestContext, target: TrashTarget, choice: number) => Promise<unknown>,
): Action {
  return async (device, choice) => {
    const targets: TrashTarget[] = [];
    for (const targetType of type === 'any' ? TRASHABLE_TYPES : [type]) {
      targets.push(
        ...(await listIds(device, targetType, state)).map((id) => ({ type: targetType, id })),
      );
    }
    const target = targets[choice % targets.length];
    if (target) await runAction(device, target, choice);
  };
}

export const ACTIONS = {
  addPatient: (device) => createTestPatient(device, SECRET_TEXT),
  editPatient: withRecord('patient', 'live', (device, { id }, choice) =>
    updatePatient(device, id, { displayName: `${SECRET_TEXT} ${choice}`, notes: SECRET_TEXT }),
  ),
  capturePhoto: withRecord('patient', 'live', (device, { id }) =>
    createTestPhoto(device, { patientId: id }),
  ),
  retagPhoto: withRecord('mediaItem', 'live', async (device, { id }) =>
    reassignMedia(device, [id], { locationId: await addTag(device, 'location', SHARED_TAG_NAME) }),
  ),
  movePhoto: withRecord('mediaItem', 'live', (device, photo, choice) =>
    withRecord('patient', 'live', (_device, { id }) =>
      reassignMedia(device, [photo.id], { patientId: id }),
    )(device, choice),
  ),
  annotatePhoto: withRecord('mediaItem', 'live', (device, { id }, choice) =>
    saveAnnotation(device, id, {
      layers: [
        {
          type: 'text',
          points: [{ x: choice % 64, y: 1 }],
          color: '#FF0000',
          width: 2,
          text: SECRET_TEXT,
        },
      ],
      calibration: null,
    }),
  ),
  comparePhotos: withRecord('mediaItem', 'live', (device, photo, choice) =>
    withRecord('mediaItem', 'live', (_device, { id }) =>
      saveComparison(device, createComparisonView(photo.id, id)),
    )(device, choice + 1),
  ),
  trashRecord: withRecord('any', 'live', (device, target) => moveToTrash(device, [target])),
  restoreRecord: withRecord('any', 'trashed', (device, target) =>
    restoreFromTrash(device, [target]),
  ),
  purgeRecord: withRecord('any', 'trashed', (device, target) => purgeFromTrash(device, [target])),
  emptyTrash: (device) => emptyTrash(device),
  async skewClock(device, choice) {
    device.platform.clock.advanceTime(((choice % 241) - 120) * MILLISECONDS_PER_DAY);
    await purgeExpiredRecords(device);
  },
  syncDevice: (device) => syncDevices(device),
  async syncAndDropResponse(device, choice) {
    let requestCount = 0;
    interceptRequests(({ send }) =>
      requestCount++ === choice % 8 ? send().then(cutConnection) : send(),
    );
    await syncDevices(device);
    stopIntercepting();
  },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
