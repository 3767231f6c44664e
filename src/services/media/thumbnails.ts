import {
  selectIdsWithoutThumbnail,
  selectMediaItem,
  setMediaPaths,
} from '../../db/queries/mediaItems';
import { AppError } from '../../models/errors';
import { getThumbnailPath } from '../../models/filePaths';
import { THUMBNAIL_EDGE_LENGTH } from '../../models/media';
import type { ServiceContext } from '../context';
import { adoptFile } from './orphanFiles';

async function createThumbnail(context: ServiceContext, mediaId: string): Promise<void> {
  const { files, images, videos } = context.platform;
  const item = await selectMediaItem(context.database.reader, mediaId);
  if (!item?.fileUri || item.thumbUri) return;
  const { path: temporaryPath } =
    item.kind === 'photo'
      ? await images.resizeImage(item.fileUri, THUMBNAIL_EDGE_LENGTH)
      : await videos.extractFrame(item.fileUri, THUMBNAIL_EDGE_LENGTH);
  const path = getThumbnailPath(mediaId);
  try {
    await adoptFile(context, { temporaryPath, path }, async (transaction) => {
      if (!(await setMediaPaths(transaction, mediaId, { thumbUri: path }))) {
        throw new AppError('not-found', `Media item ${mediaId} was purged`);
      }
    });
  } finally {
    await files.deleteFile(temporaryPath);
  }
}

/** Returns at once. After a failure `thumbUri` stays null, and the next launch tries again. */
export function queueThumbnail(context: ServiceContext, mediaId: string): void {
  context.thumbnailMutex
    .runExclusive(() => createThumbnail(context, mediaId))
    .catch(() => undefined);
}

export async function createMissingThumbnails(context: ServiceContext): Promise<void> {
  const mediaIds = await selectIdsWithoutThumbnail(context.database.reader);
  mediaIds.forEach((mediaId) => queueThumbnail(context, mediaId));
}
