import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const CAMERA_FEED_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.cache/e2e/camera.mjpeg');

/** The photo that Chromium's fake camera shows: Chiara Bellini's healed scar. */
export const CAMERA_FEED_SCENE = 'forearmExcision-2-close-up';

/** `name` is a file name in dev/samples/photos, without its extension. */
export function getSamplePhotoPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'dev/samples/photos', `${name}.jpg`);
}

/** An MJPEG file is a sequence of baseline JPEGs, and Chromium loops it, so one frame suffices. */
export async function writeCameraFeed(): Promise<void> {
  const frame = await sharp(getSamplePhotoPath(CAMERA_FEED_SCENE))
    .resize(800, 600)
    .jpeg({ quality: 90, chromaSubsampling: '4:2:0' })
    .toBuffer();
  await mkdir(path.dirname(CAMERA_FEED_PATH), { recursive: true });
  await writeFile(CAMERA_FEED_PATH, frame);
}
