import { selectMediaItem, selectMediaItems } from '../../db/queries/mediaItems';
import { readRecordPage } from '../../db/queries/recordReads';
import { readLibraryTotals } from '../../db/queries/totals';
import { RECORD_SOURCES, type PlainRecord, type RecordSource } from '../../db/recordCodec';
import { createCaptureTime, formatCaptureTime } from '../../models/dates';
import { AppError, throwIfCancelled } from '../../models/errors';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';
import { downloadOriginals } from '../media/ensureOriginals';
import { updateSettings } from '../settings';
import { CHUNK_BYTE_COUNT, type FileEntry } from './backupFormat';
import { startBackupFile, type FrameWriter } from './frameWriter';

/** A batch is restored in one transaction. These bound its memory and the work that a crash repeats. */
const MAX_BATCH_PAYLOAD_LENGTH = 1_000_000;
const MAX_BATCH_FILE_BYTE_COUNT = 64_000_000;

/**
 * The library stays in use during a backup, so an item can move to a tag, patient or visit that was
 * added after its table was read. These tables are read again at the end; a restore merges both.
 */
const PARENT_SOURCES: RecordSource[] = ['location', 'procedure', 'patient', 'visit'];

interface BackupOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

interface BackupResult {
  itemCount: number;
  /** Items whose original is not on this device and could not be downloaded. */
  missingOriginalCount: number;
}

interface BackupRun extends BackupResult {
  context: ServiceContext;
  signal: AbortSignal | undefined;
  writeFrame: FrameWriter;
  /** Called for each chunk of an original. */
  countBytes: (byteCount: number) => void;
}

/** Returns false when there is no file, which must not keep the other items from a backup. */
async function writeFile(
  run: BackupRun,
  item: MediaItem,
  part: FileEntry['part'],
): Promise<boolean> {
  const path = part === 'original' ? item.fileUri : item.thumbUri;
  const { files } = run.context.platform;
  const byteCount = path && (await files.getByteCount(path));
  if (!path || !byteCount) return false;
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await files.readBytes(path, { offset, length: CHUNK_BYTE_COUNT });
    await run.writeFrame(
      { type: 'file', mediaId: item.id, part, fileExtension: item.fileExtension, offset },
      bytes,
    );
    if (part === 'original') run.countBytes(bytes.length);
  }
  return true;
}

async function writeItemFiles(run: BackupRun, item: MediaItem): Promise<void> {
  const hasOriginal = await writeFile(run, item, 'original');
  // The item was purged since its page was read, and its tombstone follows.
  if (!hasOriginal && !(await selectMediaItem(run.context.database.reader, item.id))) return;
  await writeFile(run, item, 'thumbnail');
  run.itemCount += 1;
  if (!hasOriginal) run.missingOriginalCount += 1;
}

async function writePage(run: BackupRun, records: PlainRecord[]): Promise<void> {
  const ids = records.map((record) => record.id);
  await downloadOriginals(run.context, ids, run.signal);
  const items = await selectMediaItems(run.context.database.reader, ids);
  const itemsById = new Map(items.map((item) => [item.id, item]));

  let batch = { records: [] as PlainRecord[], payloadLength: 0, fileByteCount: 0 };
  for (const record of records) {
    const item = itemsById.get(record.id);
    if (item) await writeItemFiles(run, item);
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

async function writeSource(run: BackupRun, source: RecordSource): Promise<void> {
  const { reader } = run.context.database;
  let records = await readRecordPage(reader, source);
  while (records.length > 0) {
    await writePage(run, records);
    records = await readRecordPage(reader, source, records.at(-1)?.id);
  }
}

async function writeLibrary(
  context: ServiceContext,
  writeFrame: FrameWriter,
  { signal, onProgress }: BackupOptions,
): Promise<BackupResult> {
  const { storedByteCount } = await readLibraryTotals(context.database.reader);
  let writtenByteCount = 0;
  const run: BackupRun = {
    context,
    signal,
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
  for (const source of [...RECORD_SOURCES, ...PARENT_SOURCES]) await writeSource(run, source);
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
