import { Mutex } from 'async-mutex';
import { decode as decodeJpeg } from 'jpeg-js';

import { estimateAlignment, type RgbaImage } from '../../imaging/estimateAlignment';
import { suggestAlignPoints } from '../../models/alignment';
import type { Alignment, Pair, PairIds } from '../../models/comparison';
import { AppError, throwIfCancelled } from '../../models/errors';
import type { SimilarityTransform, Size } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import {
  createTransform,
  getCenter,
  getDisplayTransform,
  invertTransform,
  transformPoint,
} from '../../models/transform';
import type { ServiceContext } from '../context';
import { getComparedPhotos } from './comparisons';

const ESTIMATION_EDGE_LENGTH = 256;
const BYTES_PER_PIXEL = 4;

/** Estimates share the JavaScript thread, so running them sequentially delivers the first one sooner. */
const estimationMutex = new Mutex();

function rotateClockwise({ width, height, data }: RgbaImage): RgbaImage {
  const rotatedData = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      rotatedData.set(
        data.subarray(offset, offset + BYTES_PER_PIXEL),
        (x * height + height - 1 - y) * BYTES_PER_PIXEL,
      );
    }
  }
  return { width: height, height: width, data: rotatedData };
}

/** Returns a small copy of the photo as it is displayed. A thumbnail decodes faster than an original. */
async function readDisplayedPixels(
  { platform }: ServiceContext,
  item: MediaItem,
): Promise<RgbaImage> {
  const sourcePath = item.thumbUri ?? item.fileUri;
  if (sourcePath === null)
    throw new AppError('not-downloaded', `Media item ${item.id} has no file`);
  const { path } = await platform.images.resizeImage(sourcePath, ESTIMATION_EDGE_LENGTH);
  try {
    // Without `useTArray` the decoder needs `Buffer`, which Hermes lacks.
    let image: RgbaImage = decodeJpeg(await platform.files.readBytes(path), { useTArray: true });
    for (let degrees = 0; degrees < item.rotationDegrees; degrees += 90)
      image = rotateClockwise(image);
    return image;
  } finally {
    await platform.files.deleteFile(path);
  }
}

/** An estimate puts (0, 0) at the center of the first pixel; stored coordinates put it at the corner. */
function convertToStoredPixels(
  estimate: SimilarityTransform,
  photos: Pair<MediaItem>,
  images: Pair<Size>,
): SimilarityTransform {
  const toImageB = getDisplayTransform(photos.b, images.b);
  const fromImageA = invertTransform(getDisplayTransform(photos.a, images.a));
  const centerOfB = getCenter(images.b);
  const match = transformPoint(estimate, { x: centerOfB.x - 0.5, y: centerOfB.y - 0.5 });
  return createTransform(
    toImageB.scale * estimate.scale * fromImageA.scale,
    toImageB.rotation + estimate.rotation + fromImageA.rotation,
    getCenter(photos.b),
    transformPoint(fromImageA, { x: match.x + 0.5, y: match.y + 0.5 }),
  );
}

/** Resolves to null without a confident match. An aborted `signal` skips a call that is still queued. */
export function autoAlignPhotos(
  context: ServiceContext,
  ids: PairIds,
  signal?: AbortSignal,
): Promise<Alignment | null> {
  return estimationMutex.runExclusive(async () => {
    throwIfCancelled(signal);
    const photos = await getComparedPhotos(context, ids);
    const images = {
      a: await readDisplayedPixels(context, photos.a),
      b: await readDisplayedPixels(context, photos.b),
    };
    const estimate = await estimateAlignment(images.a, images.b);
    if (!estimate) return null;
    const transform = convertToStoredPixels(estimate, photos, images);
    return { transform, alignPoints: suggestAlignPoints(photos, transform) };
  });
}
