import { hasItemWithHash } from '../../db/queries/fileHashes';
import type { CaptureTime } from '../../models/dates';
import { AppError, getUserMessage } from '../../models/errors';
import {
  isPlausibleCaptureTime,
  MAX_FILE_GIGABYTES,
  MAX_IMPORT_FILE_COUNT,
  MAX_PHOTO_MEGAPIXELS,
  SKIP_REASONS,
  type ImportCandidate,
  type ImportSelection,
} from '../../models/import';
import type { MediaKind } from '../../models/media';
import type { FileStore, PickedFile } from '../../platform/types';
import type { ServiceContext } from '../context';
import { computeFingerprint } from '../media/contentHash';
import { isMovieComplete, readMovieFile } from '../media/movieFile';
import type { ProgressListener } from '../media/orphanFiles';
import { getVideoMetadata } from '../media/videoMetadata';
import { readImageMetadata } from './imageMetadata';
import { deleteTemporaryCopies } from './temporaryCopies';

/** A movie's first box type and brand. HEIF and AVIF images use the same container. */
const MOVIE_SIGNATURE = /^(?:ftyp(?!hei|hev|mif|msf|avi)|moov|mdat|wide|free|skip)/;
const SIGNATURE_RANGE = { offset: 4, length: 8 };

export interface ImportControls {
  /** Takes effect between files. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

function createRefusal(reason: keyof typeof SKIP_REASONS, path: string): AppError {
  return new AppError('invalid-input', `${path} is refused as ${reason}`, {
    userMessage: SKIP_REASONS[reason],
  });
}

async function detectKind(files: FileStore, path: string): Promise<MediaKind> {
  const signature = String.fromCharCode(...(await files.readBytes(path, SIGNATURE_RANGE)));
  return MOVIE_SIGNATURE.test(signature) ? 'video' : 'photo';
}

async function inspectPhoto(files: FileStore, path: string): Promise<CaptureTime | null> {
  const { width, height, captureTime } = await readImageMetadata(files, path);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw createRefusal('tooManyPixels', path);
  return captureTime;
}

async function inspectVideo(files: FileStore, path: string): Promise<CaptureTime | null> {
  const movie = await readMovieFile(files, path);
  if (!isMovieComplete(movie)) throw new AppError('unreadable-file', `${path} is truncated`);
  return getVideoMetadata(movie.isoFile).creationTime;
}

/** The checks run from cheapest to dearest, so a file past a limit is never hashed or decoded. */
async function inspectFile(
  { database, platform }: ServiceContext,
  patientId: string,
  { path, fileName }: PickedFile,
): Promise<ImportCandidate> {
  const { files, clock } = platform;
  const byteCount = (await files.getByteCount(path)) ?? 0;
  if (byteCount > MAX_FILE_GIGABYTES * 1e9) throw createRefusal('tooManyBytes', path);
  const kind = await detectKind(files, path);
  const time = await (kind === 'photo' ? inspectPhoto(files, path) : inspectVideo(files, path));
  const { contentHash: sourceHash } = await computeFingerprint(platform, path);
  if (await hasItemWithHash(database.reader, patientId, sourceHash)) {
    throw createRefusal('duplicate', path);
  }
  const captureTime = time && isPlausibleCaptureTime(time, clock.getTime()) ? time : null;
  return { path, fileName, kind, sourceHash, captureTime };
}

/**
 * Sorts picked files into candidates and skipped files, and deletes the skipped copies. The caller
 * owns the candidates' copies, also after a cancellation. Never rejects.
 */
export async function inspectFiles(
  context: ServiceContext,
  patientId: string,
  pickedFiles: PickedFile[],
  { signal, onProgress }: ImportControls = {},
): Promise<ImportSelection> {
  const { candidates, skippedFiles }: ImportSelection = { candidates: [], skippedFiles: [] };
  for (const [index, file] of pickedFiles.entries()) {
    onProgress?.(index, pickedFiles.length);
    try {
      if (signal?.aborted) throw createRefusal('cancelled', file.path);
      // Android's older picker ignores the selection limit.
      if (index >= MAX_IMPORT_FILE_COUNT) throw createRefusal('tooManyFiles', file.path);
      const candidate = await inspectFile(context, patientId, file);
      if (candidates.some(({ sourceHash }) => sourceHash === candidate.sourceHash)) {
        throw createRefusal('repeated', file.path);
      }
      candidates.push(candidate);
    } catch (error) {
      skippedFiles.push({ fileName: file.fileName, reason: getUserMessage(error) });
      await deleteTemporaryCopies(context, [file]);
    }
  }
  return { candidates, skippedFiles };
}
