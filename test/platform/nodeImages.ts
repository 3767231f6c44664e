import sharp from 'sharp';

import { AppError } from '../../src/models/errors';
import type {
  FileStore,
  ImageFile,
  ImageProcessor,
  VideoProcessor,
} from '../../src/platform/types';
import { createTemporaryPath } from './nodeFileStore';

type Pipeline = ReturnType<typeof sharp>;

export interface NodeImageProcessor extends ImageProcessor {
  /** The number of `clearImageCaches` calls. */
  cacheClearCount: number;
}

async function saveJpeg(files: FileStore, pipeline: Pipeline): Promise<ImageFile> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .jpeg({ quality: 92 })
    .toBuffer({ resolveWithObject: true })
    .catch((error: unknown) => {
      throw new AppError('unreadable-file', 'sharp cannot decode the image', { cause: error });
    });
  const path = createTemporaryPath('jpg');
  await files.writeBytes(path, data);
  return { path, width: info.width, height: info.height };
}

async function assertNotEmpty(files: FileStore, path: string): Promise<void> {
  if (!(await files.getByteCount(path))) {
    throw new AppError('unreadable-file', `${path} is missing or empty`);
  }
}

export function createNodeImageProcessor(files: FileStore): NodeImageProcessor {
  async function loadImage(path: string): Promise<Pipeline> {
    await assertNotEmpty(files, path);
    return sharp(Buffer.from(await files.readBytes(path)), { autoOrient: true, failOn: 'error' });
  }

  const images: NodeImageProcessor = {
    cacheClearCount: 0,
    normalizeImage: async (path) => saveJpeg(files, await loadImage(path)),
    async resizeImage(path, maxEdgeLength) {
      const pipeline = await loadImage(path);
      return saveJpeg(
        files,
        pipeline.resize(maxEdgeLength, maxEdgeLength, { fit: 'inside', withoutEnlargement: true }),
      );
    },
    async clearImageCaches() {
      images.cacheClearCount += 1;
    },
  };
  return images;
}

/** Decodes nothing: every file that is not empty has one grey 4:3 frame. */
export function createNodeVideoProcessor(files: FileStore): VideoProcessor {
  return {
    async extractFrame(path, maxEdgeLength) {
      await assertNotEmpty(files, path);
      const width = Math.min(maxEdgeLength, 640);
      const height = Math.round(width * 0.75);
      return saveJpeg(files, sharp({ create: { width, height, channels: 3, background: 'grey' } }));
    },
  };
}
