import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../../models/errors';
import { fitSize } from '../../models/geometry';
import type { ImageFile, ImageProcessor } from '../types';
import { runWrite } from './nativeErrors';
import type { NativeFiles } from './types';

const JPEG_QUALITY = 0.92;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator decodes at full size, so only one image is in memory at a time. */
const decoderMutex = new Mutex();

/** Writes `source` as an upright JPEG without its metadata, scaled down to `maxEdgeLength`. */
export function encodeJpeg(
  files: NativeFiles,
  source: ImageSource,
  maxEdgeLength: number,
): Promise<ImageFile> {
  return decoderMutex.runExclusive(async () => {
    const context = ImageManipulator.manipulate(source);
    const renderedImages: ImageRef[] = [];

    async function renderImage(): Promise<ImageRef> {
      const image = await context.renderAsync().catch((error: unknown) => {
        throw new AppError('unreadable-file', 'The image cannot be decoded', { cause: error });
      });
      renderedImages.push(image);
      return image;
    }

    try {
      let image = await renderImage();
      if (Math.max(image.width, image.height) > maxEdgeLength) {
        const size = fitSize(image, { width: maxEdgeLength, height: maxEdgeLength });
        context.resize({
          width: Math.max(1, Math.round(size.width)),
          height: Math.max(1, Math.round(size.height)),
        });
        image = await renderImage();
      }
      const { uri, width, height } = await runWrite(() =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      );
      return { path: await files.adoptFile(uri, 'jpg'), width, height };
    } finally {
      for (const image of renderedImages) image.release();
      context.release();
    }
  });
}

export function createImageProcessor(files: NativeFiles): ImageProcessor {
  return {
    normalizeImage: (path) => encodeJpeg(files, files.getUri(path), Infinity),
    resizeImage: (path, maxEdgeLength) => encodeJpeg(files, files.getUri(path), maxEdgeLength),
    async clearImageCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
