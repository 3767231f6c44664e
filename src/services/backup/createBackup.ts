import { selectMediaItems } from '../../db/queries/mediaItems';
import {
  FIRST_RECORD_CURSOR,
  readRecordPage,
  type RecordCursor,
} from '../../db/queries/recordReads';
import { readLibraryTotals } from '../../db/queries/totals';
import type { PlainRecord } from '../../db/recordCodec';
import { createCaptureTime, formatCaptureTime } from '../../models/dates';
import { AppError, hasErrorCode, throwIfCancelled } from '../../models/errors';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';
import { ensureOriginals } from '../media/ensureOriginals';
import { updateSettings } from '../settings';
import { CHUNK_BYTE_COUNT, type FileEntry } from './backupFormat';
import { startBackupFile, type FrameWriter } from './frameWriter';

/** A batch is restored in one transaction. These bound its memory and the work that a crash repeats. */
const MAX_BATCH_PAYLOAD_LENGTH = 1_000_000;
const MAX_BATCH_FILE_BYTE_COUNT = 64_000_000;

interface BackupOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

interface BackupResult {
  itemCount: number;
  /** Items whose original is only in the cloud copy, which could not be reached. */
  missingOriginalCount: number;
}

interface BackupRun extends BackupResult {
  context: ServiceContext;
  writeFrame: FrameWriter;
  /** Called for each chunk of an original. */
  countBytes: (byteCount: number) => void;
}

async function writeFile(
  run: BackupRun,
  item: MediaItem,
  part: FileEntry['part'],
  path: string,
): Promise<void> {
  const { files } = run.context.platform;
  const byteCount = await files.getByteCount(path);
  if (byteCount === null) throw new AppError('storage-failure', `File ${path} does not exist`);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await files.readBytes(path, { offset, length: CHUNK_BYTE_COUNT });
    await run.writeFrame(
      { type: 'file', mediaId: item.id, part, fileExtension: item.fileExtension, offset },
      bytes,
    );
    if (part === 'original') run.countBytes(bytes.length);
  }
}

async function writePage(run: BackupRun, records: PlainRecord[]): Promise<void> {
  const ids = records.map((record) => record.id);
  await ensureOriginals(run.context, ids).catch((error) => {
    if (!hasErrorCode(error, 'not-downloaded')) throw error;
  });
  const items = await selectMediaItems(run.context.database.reader, ids);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  run.itemCount += items.length;
  run.missingOriginalCount += items.filter((item) => item.fileUri === null).length;

  let batch = { records: [] as PlainRecord[], payloadLength: 0, fileByteCount: 0 };
  for (const record of records) {
    const item = itemsById.get(record.id);
    if (item?.fileUri) await writeFile(run, item, 'original', item.fileUri);
    if (item?.thumbUri) await writeFile(run, item, 'thumbnail', item.thumbUri);
    batch.records.push(record);
    batch.payloadLength += record.payload.length;
    batch.fileByteCount += item?.byteCount ?? 0;
    const isFull =
      batch.payloadLength > MAX_BATCH_PAYLOAD_LENGTH ||
      batch.fileByteCount > MAX_BATCH_FILE_BYTE_COUNT;
    if (isFull || record === records.at(-1)) {
      await run.writeFrame({ type: 'records', records: batch.records });
      batch = { records: [], payloadLength: 0, fileByteCount: 0 };
    }
  }
}

async function writeLibrary(
  context: ServiceContext,
  writeFrame: FrameWriter,
  { signal, onProgress }: BackupOptions,
): Promise<BackupResult> {
  const { reader } = context.database;
  const { storedByteCount } = await readLibraryTotals(reader);
  let writtenByteCount = 0;
  const run: BackupRun = {
    context,
    itemCount: 0,
    missingOriginalCount: 0,
    writeFrame(entry, bytes) {
      throwIfCancelled(signal);
      return writeFrame(entry, bytes);
    },
    countBytes(byteCount) {
      writtenByteCount += byteCount;
      onProgress?.(Math.min(writtenByteCount / storedByteCount, 1));
    },
  };
  for (let cursor: RecordCursor | null = FIRST_RECORD_CURSOR; cursor;) {
    const page = await readRecordPage(reader, cursor);
    await writePage(run, page.records);
    cursor = page.nextCursor;
  }
  return { itemCount: run.itemCount, missingOriginalCount: run.missingOriginalCount };
}

/** Streams the whole library into one encrypted file. An incomplete file is deleted. */
export async function createBackup(
  context: ServiceContext,
  options: BackupOptions = {},
): Promise<BackupResult> {
  const { platform } = context;
  const createdAt = platform.clock.getTime();
  const fileName = `Sameframe ${formatCaptureTime(createCaptureTime(createdAt), 'YYYY-MM-DD HH.mm.ss')}.sameframe`;
  const document = await platform.documents.createDocument(fileName, 'application/octet-stream');
  if (!document) throw new AppError('cancelled', 'The user chose no destination');

  try {
    const writeFrame = await startBackupFile(platform, document);
    const result = await writeLibrary(context, writeFrame, options);
    await writeFrame({ type: 'end', createdAt });
    await document.close();
    await updateSettings(context, { lastBackupAt: createdAt });
    return result;
  } catch (error) {
    await document.discard();
    throw error;
  }
}
