import { randomUUID } from 'node:crypto';

import { createTestContext, relaunchApp, type TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto } from '../../../test/factories';
import { findFilesContaining } from '../../../test/libraryChecks';
import { readAllRecords } from '../../../test/sync/readAllRecords';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { emptyTrash } from '../../services/trash/purge';
import { moveToTrash } from '../../services/trash/trash';
import type { PlainRecord } from '../recordCodec';
import { orphanFiles } from '../schema/device';
import { patients } from '../schema/library';
import { outbox } from '../schema/sync';
import { selectMediaItem } from './mediaItems';
import { selectPatient } from './patients';
import { mergeRecords } from './recordMerge';

function mergeInto(context: TestContext, records: PlainRecord[], queuesInOutbox = false) {
  return context.database.runTransaction((transaction) =>
    mergeRecords(transaction, records, { queuesInOutbox }),
  );
}

async function readRecord(context: TestContext, id: string): Promise<PlainRecord> {
  return (await readAllRecords(context)).findLast((record) => record.id === id)!;
}

function createNewerRecord(
  record: PlainRecord,
  rowChanges: object,
  envelopeChanges = {},
): PlainRecord {
  const envelope = JSON.parse(record.payload);
  const payload = JSON.stringify({
    ...envelope,
    ...envelopeChanges,
    row: { ...envelope.row, ...rowChanges },
  });
  return { ...record, updatedAt: record.updatedAt + 1, payload };
}

it('copies every row and tombstone to another library', async () => {
  const source = await createTestContext();
  const target = await createTestContext();
  await createTestPhoto(source, {
    patientId: await createTestPatient(source, 'ليلى "山田" 🩺'),
    durationSec: 1 / 3,
  });
  await moveToTrash(source, [{ type: 'patient', id: await createTestPatient(source) }]);
  await emptyTrash(source);

  await mergeInto(target, await readAllRecords(source));

  expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
});

it('leaves device-local columns out of a record', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);

  expect((await readRecord(context, photo.id)).payload).not.toMatch(/Uri|syncState|retention/);
});

it('ignores a record that is older than the stored one', async () => {
  const context = await createTestContext();
  const record = await readRecord(context, await createTestPatient(context));

  const result = await mergeInto(context, [
    { ...createNewerRecord(record, { displayName: 'Old' }), updatedAt: 1 },
  ]);

  expect(result.mergedCount).toBe(0);
  expect(await readRecord(context, record.id)).toEqual(record);
});

it('keeps the file paths of an item that it updates', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  const record = await readRecord(context, photo.id);

  await mergeInto(context, [
    createNewerRecord(record, { rotationDegrees: 90, fileUri: '../../other' }),
  ]);

  expect(await selectMediaItem(context.database.reader, photo.id)).toMatchObject({
    rotationDegrees: 90,
    fileUri: photo.fileUri,
    thumbUri: photo.thumbUri,
  });
});

it('preserves the fields of a newer app version through an edit', async () => {
  const context = await createTestContext();
  const id = await createTestPatient(context);
  const newFields = { pronouns: 'they', allergies: null };
  await mergeInto(context, [createNewerRecord(await readRecord(context, id), newFields)]);

  await moveToTrash(context, [{ type: 'patient', id }]);

  expect(JSON.parse((await readRecord(context, id)).payload).row).toMatchObject(newFields);
});

it.each([
  ['a newer format', {}, { formatVersion: 2 }],
  ['an unknown entity type', {}, { entityType: 'appointment' }],
  ['another entity type', { displayName: 'Chiara' }, { entityType: 'patient' }],
  ['a path as a file extension', { fileExtension: 'jpg/../../x' }, {}],
  ['a path as an id', { visitId: '../visit' }, {}],
  ['a missing required field', { width: undefined }, {}],
])(
  'keeps a record with %s without applying it',
  async (_description, rowChanges, envelopeChanges) => {
    const context = await createTestContext();
    const photo = await createTestPhoto(context);
    const record = createNewerRecord(
      await readRecord(context, photo.id),
      rowChanges,
      envelopeChanges,
    );

    await mergeInto(context, [record]);

    const relaunched = await relaunchApp(context);
    expect(await selectMediaItem(relaunched.database.reader, photo.id)).toEqual(photo);
    expect(await readRecord(relaunched, photo.id)).toEqual(record);
  },
);

it('merges the other records of a page that has a payload which is not JSON', async () => {
  const context = await createTestContext();
  const record = await readRecord(context, await createTestPatient(context));

  await mergeInto(context, [
    { ...record, id: randomUUID(), payload: '{' },
    createNewerRecord(record, { displayName: 'New' }),
  ]);

  expect((await selectPatient(context.database.reader, record.id))?.displayName).toBe('New');
});

it('starts the retention of a merged deletion at the local time', async () => {
  const context = await createTestContext();
  const record = await readRecord(context, await createTestPatient(context));
  const now = context.platform.clock.getTime();
  const deletion = createNewerRecord(record, { deletedAt: now - 90 * MILLISECONDS_PER_DAY });

  await mergeInto(context, [{ ...deletion, deletionVersion: 1 }]);

  expect(await context.database.reader.select().from(patients)).toMatchObject([
    { retentionStartedAt: now },
  ]);
});

it('marks the files of an item that a tombstone replaces', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  const record = await readRecord(context, photo.id);

  const result = await mergeInto(context, [
    { ...record, deletionVersion: 1, isPurged: true, payload: '' },
  ]);

  expect(result.needsCleanup).toBe(true);
  expect(await context.database.reader.select().from(orphanFiles)).toEqual(
    expect.arrayContaining(
      [photo.fileUri, photo.thumbUri].map((path) => ({ path, reason: 'purged' })),
    ),
  );
});

it('queues merged records in the outbox on request', async () => {
  const source = await createTestContext();
  const target = await createTestContext();
  const id = await createTestPatient(source);

  await mergeInto(target, await readAllRecords(source), true);

  expect(await target.database.reader.select().from(outbox)).toMatchObject([
    { recordId: id, entityType: 'patient' },
  ]);
});

it('leaves no deferred version of a patient who is purged', async () => {
  const context = await createTestContext();
  const id = await createTestPatient(context, 'Hana Sato');
  await mergeInto(context, [
    createNewerRecord(await readRecord(context, id), {}, { formatVersion: 2 }),
  ]);

  await moveToTrash(context, [{ type: 'patient', id }]);
  await emptyTrash(context);

  expect(findFilesContaining(context, 'Hana Sato')).toEqual([]);
});
