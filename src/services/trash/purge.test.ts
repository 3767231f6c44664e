import { createTestContext, relaunchApp } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, createTestPhotos } from '../../../test/factories';
import { expectLibraryIntact, findFilesContaining } from '../../../test/libraryChecks';
import { sweepFaults } from '../../../test/sweepFaults';
import { selectMediaItem } from '../../db/queries/mediaItems';
import { selectPatient } from '../../db/queries/patients';
import { insertRecord } from '../../db/records';
import { comparisons } from '../../db/schema/library';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { getAnnotationId } from '../../models/derivedIds';
import { EXPORT_DIRECTORY } from '../../models/filePaths';
import { getPatient } from '../patients/patients';
import { emptyTrash, purgeFromTrash } from './purge';
import { moveToTrash } from './trash';

const PATIENT_NAME = 'Zebulon Quarrington';
const LABEL_TEXT = 'Irregular border at 3 o’clock';

/** Creates an annotated and exported photo, and trashes its patient. */
async function createTrashedPatient(context) {
  const { files } = context.platform;
  const patientId = await createTestPatient(context, PATIENT_NAME);
  const photo = await createTestPhoto(context, { patientId });
  await context.database.runTransaction((transaction) =>
    insertRecord(transaction, 'annotation', {
      id: getAnnotationId(photo.id),
      mediaId: photo.id,
      layers: [
        { type: 'text', points: [{ x: 1, y: 1 }], color: '#FFF', width: 2, text: LABEL_TEXT },
      ],
    }),
  );
  await files.copyFile(photo.fileUri, `${EXPORT_DIRECTORY}/photo.jpg`);
  const fileContents = [
    await files.readBytes(photo.fileUri),
    await files.readBytes(photo.thumbUri),
  ];
  await moveToTrash(context, [{ type: 'patient', id: patientId }]);
  return { photo, contents: [PATIENT_NAME, LABEL_TEXT, photo.contentHash, ...fileContents] };
}

it('leaves no byte of a purged patient in files, exports or the database', async () => {
  const context = await createTestContext();
  await createTestPhotos(context, 3);
  const { contents } = await createTrashedPatient(context);

  await emptyTrash(context);

  expect(contents.flatMap((content) => findFilesContaining(context, content))).toEqual([]);
});

it('retains an item for exactly 30 days', async () => {
  const context = await createTestContext();
  const { photo } = await createTrashedPatient(context);
  context.platform.clock.advanceTime(30 * MILLISECONDS_PER_DAY);

  const { database } = await relaunchApp(context);

  expect(await selectMediaItem(database.reader, photo.id)).toBeDefined();
});

it('purges at launch once more than 30 days have passed', async () => {
  const context = await createTestContext();
  const { photo } = await createTrashedPatient(context);
  context.platform.clock.advanceTime(30 * MILLISECONDS_PER_DAY + 1);

  const { database, platform } = await relaunchApp(context);

  expect(await selectPatient(database.reader, photo.patientId)).toBeUndefined();
  expect(platform.files.listPaths()).toEqual([]);
});

it('purges the comparisons of a purged photo', async () => {
  const context = await createTestContext();
  const [photoA, photoB] = await createTestPhotos(context, 2);
  await context.database.runTransaction((transaction) =>
    insertRecord(transaction, 'comparison', {
      id: context.platform.crypto.createUuid(),
      patientId: photoA.patientId,
      mediaAId: photoA.id,
      mediaBId: photoB.id,
      mode: 'slider',
      opacity: 0.5,
      sliderPos: 0.5,
      transform: { scale: 1, rotation: 0, tx: 0, ty: 0 },
      createdAt: transaction.now,
    }),
  );
  await moveToTrash(context, [{ type: 'mediaItem', id: photoB.id }]);

  await emptyTrash(context);

  expect(await context.database.reader.select().from(comparisons)).toEqual([]);
});

it('does not purge a target that is not in the trash', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);

  await purgeFromTrash(context, [{ type: 'patient', id: photo.patientId }]);

  expect(await selectMediaItem(context.database.reader, photo.id)).toEqual(photo);
});

it('keeps and shows a trashed patient who has a live photo', async () => {
  const context = await createTestContext();
  const { photo } = await createTrashedPatient(context);
  await createTestPhoto(context, { patientId: photo.patientId });

  await emptyTrash(context);

  expect(await getPatient(context, photo.patientId)).toMatchObject({ displayName: PATIENT_NAME });
});

it.each(['fail', 'crash'])('purges wholly or not at all after a %s at any step', (kind) =>
  sweepFaults(kind, {
    prepareLibrary: createTrashedPatient,
    runOperation: (context) => emptyTrash(context),
    async verifyLibrary(context, { photo, contents }) {
      await expectLibraryIntact(context);
      const isRetained = Boolean(await selectMediaItem(context.database.reader, photo.id));
      for (const content of contents) {
        expect(findFilesContaining(context, content).length > 0).toBe(isRetained);
      }
    },
  }),
);
