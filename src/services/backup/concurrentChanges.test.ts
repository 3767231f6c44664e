import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, createTestPhotos } from '../../../test/factories';
import { loadRecoveryKey } from '../../sync/keyStore';
import { reassignMedia } from '../media/reassignMedia';
import { emptyTrash } from '../trash/purge';
import { moveToTrash } from '../trash/trash';
import { getTimeline } from '../visits/visits';
import { createBackup } from './createBackup';
import { openBackup, restoreBackup } from './restoreBackup';

/** Runs `change` once, just before the backup encrypts the first frame that contains `text`. */
function changeBeforeFrame(
  { platform: { crypto } }: TestContext,
  text: string,
  change: () => Promise<unknown>,
): void {
  const { createCipher } = crypto;
  const pendingChanges = [change];
  jest.spyOn(crypto, 'createCipher').mockImplementationOnce(async (key) => {
    const cipher = await createCipher(key);
    return {
      ...cipher,
      async encryptBytes(plaintext, associatedData) {
        if (Buffer.from(plaintext).includes(text)) await pendingChanges.pop()?.();
        return cipher.encryptBytes(plaintext, associatedData);
      },
    };
  });
}

async function restoreToFreshInstall({ platform }: TestContext): Promise<TestContext> {
  const target = await createTestContext();
  target.platform.documents.setDocumentPath(platform.documents.getDocumentPath());
  await restoreBackup(target, await openBackup(target), await loadRecoveryKey(platform));
  return target;
}

it('holds the new patient of a photo that is moved during the backup', async () => {
  const context = await createTestContext();
  const photo = await createTestPhoto(context);
  let patientId = '';
  changeBeforeFrame(context, photo.visitId, async () => {
    patientId = await createTestPatient(context, 'Hana Sato');
    await reassignMedia(context, [photo.id], { patientId });
  });

  await createBackup(context);

  const target = await restoreToFreshInstall(context);
  expect(await getTimeline(target, patientId)).toMatchObject([{ items: [{ id: photo.id }] }]);
});

it('completes when a photo is purged during the backup', async () => {
  const context = await createTestContext();
  const [keptId, purgedId] = (await createTestPhotos(context, 2)).map(({ id }) => id).sort();
  await moveToTrash(context, [{ type: 'mediaItem', id: purgedId! }]);
  changeBeforeFrame(context, keptId!, () => emptyTrash(context));

  expect(await createBackup(context)).toEqual({ itemCount: 1, missingOriginalCount: 0 });
});

it('completes and reports an original that is missing from storage', async () => {
  const context = await createTestContext();
  const [photo] = await createTestPhotos(context, 2);
  await context.platform.files.deleteFile(photo!.fileUri!);

  expect(await createBackup(context)).toEqual({ itemCount: 2, missingOriginalCount: 1 });
});
