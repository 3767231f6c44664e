import { AppError } from '../../src/models/errors';
import type { Size } from '../../src/models/geometry';
import type { ImageFile, ImageProcessor, VideoProcessor } from '../../src/platform/types';
import { createDrawingContext, drawCovering, encodeJpeg, getVideoSize } from './canvas';
import type { BrowserFileStore } from './files';

function createDecodingError(path: string, cause: unknown): AppError {
  return new AppError('unreadable-file', `The browser cannot decode "${path}"`, {
    cause,
    userMessage:
      'The browser preview cannot decode this file. It is damaged, or in a format such as HEIC that needs a phone or tablet.',
  });
}

async function writeScaledJpeg(
  files: BrowserFileStore,
  source: CanvasImageSource,
  sourceSize: Size,
  maxEdgeLength: number,
): Promise<ImageFile> {
  const scale = Math.min(1, maxEdgeLength / Math.max(sourceSize.width, sourceSize.height));
  const context = createDrawingContext({
    width: sourceSize.width * scale,
    height: sourceSize.height * scale,
  });
  const { width, height } = context.canvas;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  drawCovering(context, source, sourceSize);
  const path = await files.writeTemporaryFile(await encodeJpeg(context.canvas), 'jpg');
  return { path, width, height };
}

export function createBrowserImageProcessor(files: BrowserFileStore): ImageProcessor {
  async function resizeImage(path: string, maxEdgeLength: number): Promise<ImageFile> {
    const bitmap = await createImageBitmap(await files.readBlob(path)).catch((error: unknown) => {
      throw createDecodingError(path, error);
    });
    try {
      return await writeScaledJpeg(files, bitmap, bitmap, maxEdgeLength);
    } finally {
      bitmap.close();
    }
  }

  return {
    resizeImage,
    normalizeImage: (path) => resizeImage(path, Infinity),
    // The service worker answers with `Cache-Control: no-store`, so the browser keeps no copy.
    clearImageCaches: async () => {},
  };
}

export function createBrowserVideoProcessor(files: BrowserFileStore): VideoProcessor {
  return {
    async extractFrame(path, maxEdgeLength) {
      const video = document.createElement('video');
      video.src = URL.createObjectURL(await files.readBlob(path));
      try {
        // The first frame can be drawn reliably only after a seek.
        await new Promise((resolve, reject) => {
          video.onloadeddata = () => (video.currentTime = 0);
          video.onseeked = resolve;
          video.onerror = () => reject(createDecodingError(path, video.error));
        });
        if (video.videoWidth === 0) {
          throw createDecodingError(path, 'No video track has a supported codec');
        }
        return await writeScaledJpeg(files, video, getVideoSize(video), maxEdgeLength);
      } finally {
        URL.revokeObjectURL(video.src);
      }
    },
  };
}
