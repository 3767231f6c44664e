import { AppError } from '../../models/errors';
import type { FileStore } from '../types';
import type { NativeFiles } from './types';

const END_OF_IMAGE_MARKER = [0xff, 0xd9];

/**
 * Makes `adoptFile` refuse a truncated JPEG. On a full disk, Android's `Bitmap.compress` returns
 * false, which expo-image-manipulator ignores and reports as success.
 */
export function withJpegVerification(files: FileStore & NativeFiles): NativeFiles {
  return {
    getUri: files.getUri,
    async adoptFile(uri, extension) {
      const path = await files.adoptFile(uri, extension);
      const { length } = END_OF_IMAGE_MARKER;
      const offset = Math.max(0, ((await files.getByteCount(path)) ?? 0) - length);
      const lastBytes = await files.readBytes(path, { offset, length });
      if (END_OF_IMAGE_MARKER.every((byte, index) => lastBytes[index] === byte)) return path;
      await files.deleteFile(path);
      throw new AppError('storage-full', `${path} has no end-of-image marker`);
    },
  };
}
