import { selectMediaItem, setMediaPaths } from '../../db/queries/mediaItems';
import { isFileMarkedPurged } from '../../db/queries/orphanFiles';
import { AppError, hasErrorCode } from '../../models/errors';
import { getOriginalPath, getThumbnailPath } from '../../models/filePaths';
import type { CompletedDownload } from '../../sync/session';
import type { ServiceContext } from '../context';
import { computeFingerprint } from '../media/contentHash';
import { adoptFile } from '../media/orphanFiles';
import { queueThumbnail } from '../media/thumbnails';

/** Drops the file when its item has been purged or has got one from elsewhere meanwhile. */
async function adoptDownload(
  context: ServiceContext,
  { item, temporaryPath }: CompletedDownload,
  column: 'fileUri' | 'thumbUri',
  path: string,
): Promise<void> {
  const { database, platform } = context;
  // The item was purged here and restored elsewhere, and the purge has yet to delete this path.
  if (await isFileMarkedPurged(database.reader, path))
    throw new Error(`${path} is still being erased`);
  try {
    if ((await selectMediaItem(database.reader, item.id))?.[column] === null) {
      await adoptFile(context, { temporaryPath, path }, async (transaction) => {
        const paths = column === 'fileUri' ? { fileUri: path } : { thumbUri: path };
        if (!(await setMediaPaths(transaction, item.id, paths))) {
          throw new AppError('not-found', `Media item ${item.id} was purged`);
        }
      });
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not-found')) throw error;
  }
  await platform.files.deleteFile(temporaryPath);
}

/** Verifies a downloaded file and moves it into the library. */
export async function storeDownload(
  context: ServiceContext,
  download: CompletedDownload,
): Promise<void> {
  const { item, file, temporaryPath } = download;
  if (file === 'thumbnail') {
    // The mutex keeps a thumbnail made on this device from being written to the path as well.
    return context.thumbnailMutex.runExclusive(() =>
      adoptDownload(context, download, 'thumbUri', getThumbnailPath(item.id)),
    );
  }
  const { contentHash } = await computeFingerprint(context.platform, temporaryPath);
  if (contentHash !== item.contentHash) {
    throw new AppError(
      'unreadable-file',
      `The download of ${item.id} has contentHash ${contentHash}`,
    );
  }
  await adoptDownload(context, download, 'fileUri', getOriginalPath(item.id, item.fileExtension));
  if (!item.thumbUri) queueThumbnail(context, item.id);
}
