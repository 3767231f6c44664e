import { isInList } from '../../db/conditions';
import { selectMediaItem, setMediaPaths } from '../../db/queries/mediaItems';
import { markOrphanFiles } from '../../db/queries/orphanFiles';
import { mergeRecords } from '../../db/queries/recordMerge';
import { readLibraryTotals } from '../../db/queries/totals';
import { queueUploadJobs } from '../../db/queries/uploadJobs';
import type { PlainRecord } from '../../db/recordCodec';
import { mediaItems } from '../../db/schema/library';
import { AppError, throwIfCancelled } from '../../models/errors';
import { getOriginalPath, getTemporaryPath, getThumbnailPath } from '../../models/filePaths';
import { recoveryKeySchema } from '../../models/recoveryKey';
import { formatByteCount } from '../../models/text';
import { parseInput } from '../../models/validation';
import type { DocumentReader } from '../../platform/types';
import type { ServiceContext } from '../context';
import { adoptFiles, type FileMove } from '../media/orphanFiles';
import { createMissingThumbnails } from '../media/thumbnails';
import { updateSettings } from '../settings';
import { completeRemotePurges } from '../trash/purge';
import type { FileEntry } from './backupFormat';
import { readFrames, readHeader, type Frame } from './frameReader';

const STAGING_DIRECTORY = getTemporaryPath('restore');

/** The database stores a record with its indexes and its outbox entry, and logs it once more. */
const DATABASE_BYTES_PER_PAYLOAD_CHARACTER = 4;

interface RestoreOptions {
  signal?: AbortSignal;
  /** Receives, for each of the two passes over the file, a fraction from 0 to 1. */
  onProgress?: (stage: 'verifying' | 'restoring', progress: number) => void;
}

interface RestoreResult {
  mergedRecordCount: number;
  restoredOriginalCount: number;
}

interface StagedFile extends FileMove, Pick<FileEntry, 'mediaId' | 'part'> {}

type FrameSource = (
  stage: 'verifying' | 'restoring',
  handleFrame: (frame: Frame) => Promise<void>,
) => Promise<void>;

/** Lets the user pick a file, and refuses one that is no backup before the key is asked for. */
export async function openBackup({ platform }: ServiceContext): Promise<DocumentReader> {
  const document = await platform.documents.openDocument();
  if (!document) throw new AppError('cancelled', 'The user chose no file');
  try {
    await readHeader(platform, document);
    return document;
  } catch (error) {
    await document.close();
    throw error;
  }
}

/** A media file never changes, so one that is already here is never replaced. */
async function isFileMissing(
  { database }: ServiceContext,
  { mediaId, part }: FileEntry,
): Promise<boolean> {
  const item = await selectMediaItem(database.reader, mediaId);
  return !(part === 'original' ? item?.fileUri : item?.thumbUri);
}

/** Reads the whole file without changing anything, and checks that what is new will fit. */
async function verifyBackup(context: ServiceContext, readAllFrames: FrameSource): Promise<void> {
  let neededByteCount = 0;
  let isCounted = false;
  await readAllFrames('verifying', async ({ entry, bytes }) => {
    if (entry.type === 'file') {
      if (entry.offset === 0) isCounted = await isFileMissing(context, entry);
      if (isCounted) neededByteCount += bytes.length;
    } else if (entry.type === 'records') {
      for (const { payload } of entry.records)
        neededByteCount += payload.length * DATABASE_BYTES_PER_PAYLOAD_CHARACTER;
    }
  });
  const freeByteCount = await context.platform.files.getFreeByteCount();
  if (freeByteCount !== null && freeByteCount < neededByteCount) {
    throw new AppError(
      'storage-full',
      `neededByteCount ${neededByteCount} exceeds freeByteCount ${freeByteCount}`,
      {
        userMessage: `This backup needs ${formatByteCount(neededByteCount)}, and this device has ${formatByteCount(freeByteCount)} free. Nothing was changed.`,
      },
    );
  }
}

/** Commits a batch of rows together with their files. */
function mergeBatch(
  context: ServiceContext,
  records: PlainRecord[],
  stagedFiles: StagedFile[],
): Promise<RestoreResult> {
  return adoptFiles(context, stagedFiles, async (transaction) => {
    const { mergedCount } = await mergeRecords(transaction, records, { queuesInOutbox: true });
    const originalIds: string[] = [];
    for (const { mediaId, part, path } of stagedFiles) {
      const hasRow = await setMediaPaths(
        transaction,
        mediaId,
        part === 'original' ? { fileUri: path } : { thumbUri: path },
      );
      // Without a row, this device purged the item after the backup was made.
      if (!hasRow) await markOrphanFiles(transaction, [path], 'purged');
      else if (part === 'original') originalIds.push(mediaId);
    }
    await queueUploadJobs(transaction, isInList(mediaItems.id, originalIds));
    return { mergedRecordCount: mergedCount, restoredOriginalCount: originalIds.length };
  });
}

async function mergeBackup(
  context: ServiceContext,
  readAllFrames: FrameSource,
): Promise<RestoreResult> {
  const result = { mergedRecordCount: 0, restoredOriginalCount: 0 };
  const wasEmpty = (await readLibraryTotals(context.database.reader)).storedByteCount === 0;
  const stagedFiles: StagedFile[] = [];

  async function stageChunk(entry: FileEntry, bytes: Uint8Array): Promise<void> {
    const { mediaId, part, fileExtension, offset } = entry;
    const temporaryPath = `${STAGING_DIRECTORY}/${mediaId}.${part}`;
    if (offset === 0 && (await isFileMissing(context, entry))) {
      const path =
        part === 'original' ? getOriginalPath(mediaId, fileExtension) : getThumbnailPath(mediaId);
      stagedFiles.push({ mediaId, part, temporaryPath, path });
      await context.platform.files.writeBytes(temporaryPath, bytes);
    } else if (stagedFiles.at(-1)?.temporaryPath === temporaryPath) {
      await context.platform.files.appendBytes(temporaryPath, bytes);
    }
  }

  await readAllFrames('restoring', async ({ entry, bytes }) => {
    if (entry.type === 'file') {
      await stageChunk(entry, bytes);
    } else if (entry.type === 'records') {
      const batchResult = await mergeBatch(context, entry.records, stagedFiles.splice(0));
      result.mergedRecordCount += batchResult.mergedRecordCount;
      result.restoredOriginalCount += batchResult.restoredOriginalCount;
    } else if (wasEmpty) {
      // Every item here is in this backup, so no reminder is due for them.
      await updateSettings(context, { lastBackupAt: entry.createdAt });
    }
  });
  return result;
}

/**
 * Verifies the whole backup, then merges it by sync's version order. It never overwrites newer
 * work, so it can be repeated, and repeating it resumes after an interruption.
 */
export async function restoreBackup(
  context: ServiceContext,
  document: DocumentReader,
  keyInput: string,
  { signal, onProgress }: RestoreOptions = {},
): Promise<RestoreResult> {
  const recoveryKey = parseInput(recoveryKeySchema, keyInput);
  const readAllFrames: FrameSource = (stage, handleFrame) =>
    readFrames(context.platform, document, recoveryKey, (frame) => {
      throwIfCancelled(signal);
      onProgress?.(stage, frame.progress);
      return handleFrame(frame);
    });

  await verifyBackup(context, readAllFrames);
  try {
    // Neither a download nor a new thumbnail may claim a path that the restore is about to fill.
    return await context.sync.runWhileStopped(() =>
      context.thumbnailMutex.runExclusive(() => mergeBackup(context, readAllFrames)),
    );
  } finally {
    await context.platform.files.deleteDirectory(STAGING_DIRECTORY);
    await completeRemotePurges(context);
    await createMissingThumbnails(context);
  }
}
