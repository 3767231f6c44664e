import path from 'node:path';

import sharp from 'sharp';

import type { MediaItem } from '../src/models/records';
import type { NewMediaItem } from '../src/services/media/storeMediaItem';
import type { TestContext } from './createTestContext';
import { createTestPhoto } from './factories';
import { createTemporaryPath } from './platform/nodeFileStore';

type Pipeline = ReturnType<typeof sharp>;

/** Opens one of the generated sample photos, such as `backMole-0-close-up`. */
export function loadSampleImage(name: string): Pipeline {
  return sharp(path.join(__dirname, '../dev/samples/photos', `${name}.jpg`));
}

/** Saves a photo with the pixels of `image`, for tests that need landmarks instead of noise. */
export async function createPhotoFromImage(
  context: TestContext,
  image: Pipeline,
  overrides: Partial<NewMediaItem> = {},
): Promise<MediaItem> {
  const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
  const temporaryPath = createTemporaryPath('jpg');
  await context.platform.files.writeBytes(temporaryPath, data);
  return createTestPhoto(context, {
    ...overrides,
    temporaryPath,
    width: info.width,
    height: info.height,
  });
}
