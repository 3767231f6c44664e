import { CHUNK_BYTES } from '../../protocol/limits';
import type { MediaPart } from '../../protocol/media';
import { selectMediaItem } from '../db/queries/mediaItems';
import { AppError, hasErrorCode } from '../models/errors';
import { DOWNLOAD_DIRECTORY } from '../models/filePaths';
import type { MediaItem } from '../models/records';
import { addCompletedCount, setTransferProgress } from './activity';
import { decryptPart } from './encryption';
import { getHttpStatus, HTTP_STATUS, isRefusal } from './failures';
import { countChunks } from './parts';
import type { SyncSession } from './session';

/** Downloads leave this much space free, so that they never get in the way of a capture. */
const RESERVED_BYTE_COUNT = 500_000_000;

/** Returns null while the device that has the file has not uploaded the part. */
async function fetchPart(
  session: SyncSession,
  mediaId: string,
  part: MediaPart,
): Promise<Uint8Array | null> {
  try {
    return await decryptPart(
      session.cipher,
      mediaId,
      part,
      await session.api.downloadPart(mediaId, part),
    );
  } catch (error) {
    const status = getHttpStatus(error);
    if (status === HTTP_STATUS.notFound || status === HTTP_STATUS.gone) return null;
    throw error;
  }
}

function isPermanentFailure(error: unknown): boolean {
  return hasErrorCode(error, 'unreadable-file') || isRefusal(error);
}

async function assertFreeSpace({ platform }: SyncSession, byteCount: number): Promise<void> {
  const freeByteCount = (await platform.files.getFreeByteCount()) ?? Infinity;
  if (freeByteCount - byteCount < RESERVED_BYTE_COUNT) {
    throw new AppError(
      'storage-full',
      `A download of ${byteCount} bytes does not fit in ${freeByteCount}`,
    );
  }
}

/** A thumbnail that is missing or damaged is made from the original once that has arrived. */
export async function downloadThumbnail(session: SyncSession, mediaId: string): Promise<void> {
  const { database, platform } = session;
  const bytes = await fetchPart(session, mediaId, 'thumbnail').catch((error) => {
    if (isPermanentFailure(error)) return null;
    throw error;
  });
  const item = bytes && (await selectMediaItem(database.reader, mediaId));
  if (!bytes || !item) return;
  const temporaryPath = `${DOWNLOAD_DIRECTORY}/${mediaId}.thumbnail`;
  try {
    await platform.files.writeBytes(temporaryPath, bytes);
    await session.storeDownload({ item, file: 'thumbnail', temporaryPath });
  } finally {
    await platform.files.deleteFile(temporaryPath);
  }
}

/** Returns how many chunks `path` holds. A file that a failed write left mid-chunk is discarded. */
async function countStoredChunks(
  { platform }: SyncSession,
  item: MediaItem,
  path: string,
): Promise<number> {
  const byteCount = await platform.files.getByteCount(path);
  if (byteCount === null) return 0;
  if (byteCount >= item.byteCount) return countChunks(item.byteCount);
  if (byteCount % CHUNK_BYTES === 0) return byteCount / CHUNK_BYTES;
  await platform.files.deleteFile(path);
  return 0;
}

async function appendNextChunk(
  session: SyncSession,
  item: MediaItem,
  temporaryPath: string,
): Promise<boolean> {
  const chunkCount = countChunks(item.byteCount);
  const index = await countStoredChunks(session, item, temporaryPath);
  if (index < chunkCount) {
    await assertFreeSpace(session, item.byteCount - index * CHUNK_BYTES);
    const chunk = await fetchPart(session, item.id, index);
    if (!chunk) return false;
    if (chunk.length !== Math.min(CHUNK_BYTES, item.byteCount - index * CHUNK_BYTES)) {
      throw new AppError(
        'unreadable-file',
        `Chunk ${index} of ${item.id} has ${chunk.length} bytes`,
      );
    }
    await session.platform.files.appendBytes(temporaryPath, chunk);
    setTransferProgress(session.activity, item.id, (index + 1) / chunkCount);
  }
  if (index + 1 < chunkCount) return true;
  await session.storeDownload({ item, file: 'original', temporaryPath });
  addCompletedCount(session.activity, 1);
  return false;
}

/**
 * Downloads one more chunk of an original, and stores the file after its last chunk. The partial
 * file is the only state. Returns true when there is a further chunk to ask for.
 */
export async function downloadNextChunk(session: SyncSession, mediaId: string): Promise<boolean> {
  const { activity, database, platform } = session;
  if (activity.getState().failedDownloadIds.includes(mediaId)) return false;
  const temporaryPath = `${DOWNLOAD_DIRECTORY}/${mediaId}`;
  const item = await selectMediaItem(database.reader, mediaId);
  let hasMoreChunks = false;
  try {
    if (item?.fileUri === null) hasMoreChunks = await appendNextChunk(session, item, temporaryPath);
    // A purge during the request has already deleted the partial file, which the append recreates.
    if (!(await selectMediaItem(database.reader, mediaId)))
      await platform.files.deleteFile(temporaryPath);
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    await platform.files.deleteFile(temporaryPath);
    activity.setState(({ failedDownloadIds }) => ({
      failedDownloadIds: [...failedDownloadIds, mediaId],
    }));
  } finally {
    if (!hasMoreChunks) setTransferProgress(activity, mediaId, null);
  }
  return hasMoreChunks;
}
