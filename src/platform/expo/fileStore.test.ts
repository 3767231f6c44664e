import {
  fakeDisk,
  moveFakeContainer,
  resetFakeDisk,
} from '../../../test/platform/fakeExpoFileSystem';
import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/platform/fakeExpoFileSystem'),
);

const PHOTO_PATH = 'media/ab/photo.jpg';
const BYTES = Uint8Array.of(1, 2, 3, 4);
const files = createFileStore(() => 'uuid');

beforeEach(resetFakeDisk);

it('finds a file after the storage root has moved', async () => {
  await files.writeBytes(PHOTO_PATH, BYTES);

  moveFakeContainer('file:///container-2');

  expect(await files.readBytes(PHOTO_PATH)).toEqual(BYTES);
  expect(files.getUri(PHOTO_PATH)).toBe(`file:///container-2/Documents/${PHOTO_PATH}`);
});

it('replaces a longer file completely', async () => {
  await files.writeBytes(PHOTO_PATH, BYTES);
  await files.writeBytes(PHOTO_PATH, Uint8Array.of(9));

  expect(await files.readBytes(PHOTO_PATH)).toEqual(Uint8Array.of(9));
});

it('creates a file on the first append', async () => {
  await files.appendBytes(PHOTO_PATH, Uint8Array.of(1, 2));
  await files.appendBytes(PHOTO_PATH, Uint8Array.of(3, 4));

  expect(await files.readBytes(PHOTO_PATH)).toEqual(BYTES);
});

it('overwrites only the bytes at the offset', async () => {
  await files.writeBytes(PHOTO_PATH, BYTES);
  await files.overwriteBytes(PHOTO_PATH, 1, Uint8Array.of(0, 0));

  expect(await files.readBytes(PHOTO_PATH)).toEqual(Uint8Array.of(1, 0, 0, 4));
});

it('shortens a range that passes the end of the file', async () => {
  await files.writeBytes(PHOTO_PATH, BYTES);

  expect(await files.readBytes(PHOTO_PATH, { offset: 3, length: 9 })).toEqual(Uint8Array.of(4));
});

it.each(['moveFile', 'copyFile'] as const)('%s replaces the destination', async (method) => {
  await files.writeBytes('tmp/source.jpg', BYTES);
  await files.writeBytes(PHOTO_PATH, Uint8Array.of(9));

  await files[method]('tmp/source.jpg', PHOTO_PATH);

  expect(await files.readBytes(PHOTO_PATH)).toEqual(BYTES);
});

it.each(['deleteFile', 'deleteDirectory'] as const)('%s accepts a missing path', async (method) => {
  await expect(files[method]('missing')).resolves.toBeUndefined();
});

it('reports no byte count for a missing file', async () => {
  expect(await files.getByteCount('missing')).toBeNull();
});

it('moves an adopted file out of the cache', async () => {
  fakeDisk.bytesByUri.set('file:///container-1/Caches/Camera/shot.jpg', BYTES);

  const path = await files.adoptFile('file:///container-1/Caches/Camera/shot.jpg', 'jpg');

  expect(path).toBe('tmp/uuid.jpg');
  expect([...fakeDisk.bytesByUri.keys()]).toEqual([files.getUri(path)]);
});

it('clears temporary files and the caches of native modules, and keeps media', async () => {
  await files.writeBytes(PHOTO_PATH, BYTES);
  await files.writeBytes('tmp/export.png', BYTES);
  for (const name of ['Camera', 'ImageManipulator', 'ImagePicker', 'Print']) {
    fakeDisk.bytesByUri.set(`file:///container-1/Caches/${name}/copy`, BYTES);
  }

  await files.clearTemporaryFiles();

  expect([...fakeDisk.bytesByUri.keys()]).toEqual([files.getUri(PHOTO_PATH)]);
});

it.each([
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('maps "%s" to storage-full', async (message) => {
  fakeDisk.writeError = new Error(message);

  await expect(files.writeBytes(PHOTO_PATH, BYTES)).rejects.toMatchObject({ code: 'storage-full' });
});

it('closes the handle of a failed write', async () => {
  fakeDisk.writeError = new Error('EIO');

  await expect(files.appendBytes(PHOTO_PATH, BYTES)).rejects.toBe(fakeDisk.writeError);
  expect(fakeDisk.openHandleCount).toBe(0);
});
