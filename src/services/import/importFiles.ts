import {
  getCaptureDate,
  getLocalDate,
  type CalendarDate,
  type CaptureTime,
} from '../../models/dates';
import { AppError, getUserMessage, hasErrorCode, throwIfCancelled } from '../../models/errors';
import { getTemporaryPath } from '../../models/filePaths';
import {
  estimateCaptureTime,
  SKIP_REASONS,
  type ImportCandidate,
  type ImportResult,
  type ImportSelection,
} from '../../models/import';
import { THUMBNAIL_EDGE_LENGTH } from '../../models/media';
import type { ServiceContext } from '../context';
import type { VisitChoice } from '../media/assignment';
import { readMovieFile } from '../media/movieFile';
import { storeMediaItem, type NewMediaItem } from '../media/storeMediaItem';
import { getVideoMetadata } from '../media/videoMetadata';
import { getPlan } from '../subscription/plan';
import type { ImportControls } from './inspectFiles';
import { deleteTemporaryCopies } from './temporaryCopies';
import { blankVideoLocation } from './videoLocation';

export interface ImportOptions {
  patientId: string;
  locationId: string;
  procedureId: string;
  /** Null files each item under the visit of its capture date. */
  visit: VisitChoice | null;
  /** The user's date for each candidate that has no capture time. */
  datesByPath: Partial<Record<string, CalendarDate>>;
}

type ConvertedFile = Pick<
  NewMediaItem,
  'temporaryPath' | 'fileExtension' | 'width' | 'height' | 'durationSec'
>;

/** Receives every file that a conversion creates, so that a failure leaves none behind. */
type TemporaryCopies = { path: string }[];

async function convertPhoto(
  { platform }: ServiceContext,
  sourcePath: string,
  copies: TemporaryCopies,
): Promise<ConvertedFile> {
  const { path, width, height } = await platform.images.normalizeImage(sourcePath);
  copies.push({ path });
  return { temporaryPath: path, fileExtension: 'jpg', width, height };
}

async function convertVideo(
  { platform: { crypto, files, videos } }: ServiceContext,
  sourcePath: string,
  copies: TemporaryCopies,
): Promise<ConvertedFile> {
  const movie = await readMovieFile(files, sourcePath);
  const { fileExtension, width, height, durationSec } = getVideoMetadata(movie.isoFile);
  await blankVideoLocation(files, sourcePath, movie);
  // The iOS player chooses its parser by the file extension.
  const path = getTemporaryPath(`${crypto.createUuid()}.${fileExtension}`);
  copies.push({ path });
  await files.moveFile(sourcePath, path);
  // Decoding a frame refuses a video that this device cannot play.
  copies.push(await videos.extractFrame(path, THUMBNAIL_EDGE_LENGTH));
  return { temporaryPath: path, fileExtension, width, height, durationSec };
}

function resolveCaptureTime(
  { captureTime, path }: ImportCandidate,
  date: CalendarDate | undefined,
  now: number,
): CaptureTime {
  if (captureTime) return captureTime;
  const estimate = date && date <= getLocalDate(now) && estimateCaptureTime(date, now);
  if (estimate) return estimate;
  throw new AppError('invalid-input', `${path} has no capture time, and date is ${date}`, {
    userMessage: 'No valid date was chosen.',
  });
}

/** A photo from a time zone that is ahead of this one must not create a visit for tomorrow. */
function getVisitDate(captureTime: CaptureTime, now: number): CalendarDate {
  const date = getCaptureDate(captureTime);
  const today = getLocalDate(now);
  return date > today ? today : date;
}

async function importFile(
  context: ServiceContext,
  candidate: ImportCandidate,
  { visit, datesByPath, ...assignment }: ImportOptions,
  copies: TemporaryCopies,
): Promise<ImportResult['importedItems'][number]> {
  const { kind, path, sourceHash } = candidate;
  const now = context.platform.clock.getTime();
  const captureTime = resolveCaptureTime(candidate, datesByPath[path], now);
  // This only saves the conversion; `storeMediaItem` enforces the cap.
  if ((await getPlan(context)).remainingCapacity < 1) {
    throw new AppError('free-cap-reached', `No capacity remains for ${path}`);
  }
  const convertFile = kind === 'photo' ? convertPhoto : convertVideo;
  const storedItem = await storeMediaItem(context, {
    ...(await convertFile(context, path, copies)),
    ...assignment,
    ...captureTime,
    kind,
    sourceHash,
    visit: visit ?? { date: getVisitDate(captureTime, now) },
  });
  return { ...storedItem, kind };
}

function getSkipReason(error: unknown): string {
  if (hasErrorCode(error, 'free-cap-reached')) return SKIP_REASONS.cap;
  return hasErrorCode(error, 'cancelled') ? SKIP_REASONS.cancelled : getUserMessage(error);
}

/**
 * Imports the candidates one at a time and deletes all their temporary copies. Never rejects: each
 * picked file is in the result, as an imported item or as a skipped file.
 */
export async function importFiles(
  context: ServiceContext,
  selection: ImportSelection,
  options: ImportOptions,
  { signal, onProgress }: ImportControls = {},
): Promise<ImportResult> {
  const result: ImportResult = { importedItems: [], skippedFiles: [...selection.skippedFiles] };
  for (const [index, candidate] of selection.candidates.entries()) {
    onProgress?.(index, selection.candidates.length);
    const copies: TemporaryCopies = [candidate];
    try {
      if (signal) throwIfCancelled(signal);
      result.importedItems.push(await importFile(context, candidate, options, copies));
    } catch (error) {
      result.skippedFiles.push({ fileName: candidate.fileName, reason: getSkipReason(error) });
    } finally {
      await deleteTemporaryCopies(context, copies);
    }
  }
  return result;
}
