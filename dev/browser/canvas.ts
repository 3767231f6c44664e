import type { Size } from '../../src/models/geometry';

const JPEG_QUALITY = 0.92;

export function createDrawingContext(size: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(size.width));
  canvas.height = Math.max(1, Math.round(size.height));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for a canvas of ${canvas.width}x${canvas.height} pixels`);
  }
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Fills the canvas with the centre of `source`, as `object-fit: cover` does. */
export function drawCovering(
  context: CanvasRenderingContext2D,
  source: CanvasImageSource,
  sourceSize: Size,
): void {
  const { width, height } = context.canvas;
  const scale = Math.max(width / sourceSize.width, height / sourceSize.height);
  const drawnWidth = sourceSize.width * scale;
  const drawnHeight = sourceSize.height * scale;
  context.drawImage(
    source,
    (width - drawnWidth) / 2,
    (height - drawnHeight) / 2,
    drawnWidth,
    drawnHeight,
  );
}

/** `toBlob` waits for idle time, which a live camera preview can withhold for seconds. */
export async function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  return (await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY))).blob();
}

export function getVideoSize(video: HTMLVideoElement): Size {
  return { width: video.videoWidth, height: video.videoHeight };
}
