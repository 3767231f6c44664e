import { randomUUID } from 'node:crypto';

import { selectPatient } from '../../src/db/queries/patients';
import type { AnnotationLayer } from '../../src/models/annotation';
import { MILLISECONDS_PER_DAY } from '../../src/models/dates';
import { RECOVERED_PATIENT_NAME } from '../../src/models/patient';
import { getAnnotation, saveAnnotation } from '../../src/services/annotations/annotations';
import { reassignMedia } from '../../src/services/media/reassignMedia';
import { getPatient, updatePatient } from '../../src/services/patients/patients';
import { getPlan } from '../../src/services/subscription/plan';
import { addTag, listTags } from '../../src/services/tags/tags';
import { emptyTrash, purgeExpiredRecords } from '../../src/services/trash/purge';
import { moveToTrash, restoreFromTrash } from '../../src/services/trash/trash';
import { createTestPatient, createTestPhoto, createTestPhotos } from '../factories';
import { findFilesContaining } from '../libraryChecks';
import {
  createDevicePair,
  expectConverged,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const LABEL: AnnotationLayer = {
  type: 'text',
  points: [{ x: 1, y: 2 }],
  color: '#FF0000',
  width: 2,
  text: 'Raised border',
};

const getServer = setUpServer({ store: 'postgres' });

async function createSharedPhoto() {
  const devices = await createDevicePair(getServer());
  const photo = await createTestPhoto(devices.tablet);
  await syncDevices(devices.tablet, devices.phone);
  return { ...devices, photo, targets: [{ type: 'mediaItem' as const, id: photo.id }] };
}

it('keeps the later of two concurrent edits', async () => {
  const { tablet, phone, photo } = await createSharedPhoto();
  tablet.platform.clock.advanceTime(2000);
  phone.platform.clock.advanceTime(1000);
  await updatePatient(tablet, photo.patientId, { displayName: 'Later' });
  await updatePatient(phone, photo.patientId, { displayName: 'Earlier' });

  await syncDevices(tablet, phone);

  expect((await selectPatient(phone.database.reader, photo.patientId))?.displayName).toBe('Later');
});

it('keeps an edit that a slow clock made after the version it saw', async () => {
  const { tablet, phone, photo } = await createSharedPhoto();
  phone.platform.clock.advanceTime(-400 * MILLISECONDS_PER_DAY);
  await updatePatient(phone, photo.patientId, { displayName: 'Slow clock' });

  await syncDevices(phone, tablet);

  expect((await selectPatient(tablet.database.reader, photo.patientId))?.displayName).toBe(
    'Slow clock',
  );
});

it('lets a deletion beat a later edit', async () => {
  const { tablet, phone, photo, targets } = await createSharedPhoto();
  await moveToTrash(tablet, targets);
  phone.platform.clock.advanceTime(1000);
  await reassignMedia(phone, [photo.id], { locationId: await addTag(phone, 'location', 'Scalp') });

  await syncDevices(phone, tablet, phone);

  expect((await readItem(phone, photo.id))?.deletedAt).toEqual(expect.any(Number));
});

it('does not let a slow clock shorten the retention on another device', async () => {
  const { tablet, phone, photo, targets } = await createSharedPhoto();
  tablet.platform.clock.advanceTime(-90 * MILLISECONDS_PER_DAY);
  await moveToTrash(tablet, targets);
  await syncDevices(tablet, phone);

  await purgeExpiredRecords(phone);

  expect(await readItem(phone, photo.id)).toBeDefined();
});

it('lets a restore beat a purge, with the photo’s file and annotation', async () => {
  const { tablet, phone, photo, targets } = await createSharedPhoto();
  await saveAnnotation(tablet, photo.id, { layers: [LABEL], calibration: null });
  await moveToTrash(tablet, targets);
  await syncDevices(tablet, phone);
  await emptyTrash(tablet);
  await restoreFromTrash(phone, targets);

  await syncDevices(tablet, phone, tablet);

  expect(await getAnnotation(tablet, photo.id)).toMatchObject({ layers: [LABEL] });
  await expectConverged(tablet, phone);
});

it('does not bring back a purged photo that was edited offline for months', async () => {
  const { tablet, phone, photo, targets } = await createSharedPhoto();
  await moveToTrash(tablet, targets);
  await emptyTrash(tablet);
  await syncDevices(tablet);
  phone.platform.clock.advanceTime(200 * MILLISECONDS_PER_DAY);
  await reassignMedia(phone, [photo.id], { locationId: await addTag(phone, 'location', 'Scalp') });
  await saveAnnotation(phone, photo.id, { layers: [LABEL], calibration: null });

  await syncDevices(phone, tablet);

  expect(await readItem(phone, photo.id)).toBeUndefined();
  expect(findFilesContaining(phone, 'Raised border')).toEqual([]);
  await expectConverged(tablet, phone);
});

it('shows a photo taken offline for a patient who was purged elsewhere', async () => {
  const {
    tablet,
    phone,
    photo: { patientId },
  } = await createSharedPhoto();
  await moveToTrash(tablet, [{ type: 'patient', id: patientId }]);
  await emptyTrash(tablet);
  await createTestPhoto(phone, { patientId });

  await syncDevices(tablet, phone, tablet);

  expect((await getPatient(tablet, patientId))?.displayName).toBe(RECOVERED_PATIENT_NAME);
  await expectConverged(tablet, phone);
});

it('shows a location that two devices added as one entry with both ids', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const ids = [
    await addTag(tablet, 'location', 'Left temple'),
    await addTag(phone, 'location', 'left  TEMPLE'),
  ];

  await syncDevices(tablet, phone);

  const tags = (await listTags(phone, 'location')).filter(({ name }) => /temple/i.test(name));
  expect(tags.map((tag) => [...tag.ids].sort())).toEqual([ids.sort()]);
});

it('keeps pulled items above the free cap', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  await createTestPhotos(tablet, 26);
  await createTestPhotos(phone, 26);

  await syncDevices(tablet, phone);

  expect(await getPlan(phone)).toMatchObject({ activeItemCount: 52, remainingCapacity: 0 });
});

it('leaves no name, note or image byte readable on the server', async () => {
  const { tablet } = await createDevicePair(getServer());
  const patientId = await createTestPatient(tablet);
  const patient = { displayName: randomUUID(), notes: randomUUID() };
  await updatePatient(tablet, patientId, patient);
  const photo = await createTestPhoto(tablet, { patientId });

  await syncDevices(tablet);

  const content = await getServer().readAllContent();
  const files = await Promise.all(
    [photo.fileUri!, photo.thumbUri!].map((path) => tablet.platform.files.readBytes(path)),
  );
  const secrets = [
    ...Object.values(patient),
    'mediaItem',
    ...files.map((bytes) => Buffer.from(bytes.slice(-64))),
  ];
  expect(content.includes(photo.id)).toBe(true);
  expect(secrets.filter((secret) => content.includes(secret))).toEqual([]);
});
