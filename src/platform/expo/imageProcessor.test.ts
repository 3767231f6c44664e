import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { fakeDisk, resetFakeDisk } from '../../../test/platform/fakeExpoFileSystem';
import { createFileStore } from './fileStore';
import { createImageProcessor } from './imageProcessor';
import { withJpegVerification } from './jpegVerification';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/platform/fakeExpoFileSystem'),
);
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_BYTES = Uint8Array.from(Buffer.from('\0\0\0\x18ftypheic', 'latin1'));
const GEOTAGGED_JPEG_BYTES = Uint8Array.from(Buffer.from('\xff\xd8Exif GPS\xff\xd9', 'latin1'));
const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const files = createFileStore(() => 'output');
const images = createImageProcessor(withJpegVerification(files));
const manipulate = ImageManipulator.manipulate as jest.Mock;

function mockDecodedImage(initialSize: { width: number; height: number }, output = ENCODED_BYTES) {
  let size = initialSize;
  const releaseImage = jest.fn();
  const saveAsync = jest.fn(async () => {
    fakeDisk.bytesByUri.set('cache/encoded.jpg', output);
    return { uri: 'cache/encoded.jpg', ...size };
  });
  const context = {
    resize: jest.fn((newSize) => (size = newSize)),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: releaseImage })),
    release: jest.fn(),
  };
  manipulate.mockReturnValue(context);
  return { context, releaseImage, saveAsync };
}

beforeEach(() => {
  resetFakeDisk();
  jest.clearAllMocks();
});

it.each([
  ['HEIC', 'tmp/photo.heic', HEIC_BYTES],
  ['HEIC named .jpg', 'tmp/photo.jpg', HEIC_BYTES],
  ['a JPEG with GPS', 'tmp/photo.jpg', GEOTAGGED_JPEG_BYTES],
])("returns only the manipulator's new JPEG for %s", async (_name, sourcePath, sourceBytes) => {
  await files.writeBytes(sourcePath, sourceBytes);
  const { saveAsync } = mockDecodedImage({ width: 3024, height: 4032 });

  const image = await images.normalizeImage(sourcePath);

  expect(manipulate).toHaveBeenCalledWith(files.getUri(sourcePath));
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.92 });
  expect(image).toEqual({ path: 'tmp/output.jpg', width: 3024, height: 4032 });
  expect(await files.readBytes(image.path)).toEqual(ENCODED_BYTES);
});

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 512, height: 384 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 384, height: 512 },
  ],
  [
    { width: 9000, height: 2 },
    { width: 512, height: 1 },
  ],
  [
    { width: 300, height: 200 },
    { width: 300, height: 200 },
  ],
])('resizes %j to %j', async (sourceSize, expectedSize) => {
  mockDecodedImage(sourceSize);

  expect(await images.resizeImage('photo.jpg', 512)).toMatchObject(expectedSize);
});

it('releases the context and both rendered images', async () => {
  const { context, releaseImage } = mockDecodedImage({ width: 4000, height: 3000 });

  await images.resizeImage('photo.jpg', 512);

  expect(releaseImage).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('releases one image before it decodes the next', async () => {
  const { context } = mockDecodedImage({ width: 40, height: 30 });

  await Promise.all([images.normalizeImage('a.jpg'), images.normalizeImage('b.jpg')]);

  expect(context.release.mock.invocationCallOrder[0]).toBeLessThan(
    manipulate.mock.invocationCallOrder[1]!,
  );
});

it('rejects an undecodable file as unreadable and releases the context', async () => {
  const { context } = mockDecodedImage({ width: 40, height: 30 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(images.normalizeImage('a.jpg')).rejects.toMatchObject({ code: 'unreadable-file' });
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('rejects and deletes a JPEG that a full disk truncated', async () => {
  mockDecodedImage({ width: 40, height: 30 }, ENCODED_BYTES.slice(0, 3));

  await expect(images.normalizeImage('a.jpg')).rejects.toMatchObject({ code: 'storage-full' });
  expect(fakeDisk.bytesByUri.size).toBe(0);
});

it('clears the memory cache and the disk cache', async () => {
  await images.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
