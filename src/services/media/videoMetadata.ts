import { BoxParser, type ISOFile } from 'mp4box';

import { createCaptureTime, type CaptureTime } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { Size } from '../../models/geometry';
import { EARLIEST_RECORDED_TIME, parseRecordedTime } from '../../models/recordedTime';
import type { ServicePlatform } from '../../platform/types';
import { readMovieFile } from './movieFile';

const MOVIE_EPOCH = Date.UTC(1904, 0, 1);
const APPLE_CREATION_DATE_KEY = 'mdtacom.apple.quicktime.creationdate';
const FIXED_POINT_ONE = 0x10000;

type Track = ISOFile['moov']['traks'][number];

/** `width` and `height` are as displayed, after the track's rotation. */
export interface VideoMetadata extends Size {
  fileExtension: 'mov' | 'mp4';
  durationSec: number;
  /** Null when the file does not record one. */
  creationTime: CaptureTime | null;
}

function getTrackSize({ tkhd }: Track): Size {
  const width = Math.round(tkhd.width / FIXED_POINT_ONE);
  const height = Math.round(tkhd.height / FIXED_POINT_ONE);
  const [cosine = 0, sine = 0] = tkhd.matrix;
  return Math.abs(sine) > Math.abs(cosine) ? { width: height, height: width } : { width, height };
}

/** The header of a fragmented file may count none of its fragments, or only the first. */
function getDurationSec({ moov: { mvhd }, moofs }: ISOFile, track: Track): number {
  const headerDuration = mvhd.duration / mvhd.timescale;
  if (moofs.length === 0) return headerDuration;
  return Math.max(headerDuration, track.samples_duration / track.mdia.mdhd.timescale);
}

/** Apple's entry has the UTC offset of the recording. The movie header has only the instant. */
function getCreationTime(isoFile: ISOFile): CaptureTime | null {
  for (const { boxes = [] } of isoFile.getBoxes('meta', false)) {
    const keys = boxes.find((box) => box instanceof BoxParser.box.keys)?.keys ?? {};
    const values = boxes.find((box) => box instanceof BoxParser.box.ilst)?.list ?? {};
    const [index] = Object.entries(keys).find(([, key]) => key === APPLE_CREATION_DATE_KEY) ?? [];
    const entry = values[Number(index)];
    const creationTime =
      entry instanceof BoxParser.box.data && parseRecordedTime(String(entry.value));
    if (creationTime) return creationTime;
  }
  const time = MOVIE_EPOCH + isoFile.moov.mvhd.creation_time * 1000;
  return time >= EARLIEST_RECORDED_TIME ? createCaptureTime(time) : null;
}

/** Throws `unreadable-file` when the movie has no video track. */
export function getVideoMetadata(isoFile: ISOFile): VideoMetadata {
  const track = isoFile.moov.traks.find(({ mdia }) => mdia?.hdlr?.handler === 'vide');
  if (!track?.tkhd?.width || !track.tkhd.height || !isoFile.moov.mvhd.timescale) {
    throw new AppError('unreadable-file', 'The movie has no video track with a size and duration');
  }
  return {
    ...getTrackSize(track),
    // QuickTime files predate the `ftyp` box, which MP4 requires.
    fileExtension: !isoFile.ftyp || isoFile.ftyp.major_brand === 'qt  ' ? 'mov' : 'mp4',
    durationSec: getDurationSec(isoFile, track),
    creationTime: getCreationTime(isoFile),
  };
}

/** Reads only the headers of an MP4 or QuickTime file. Rejects with `unreadable-file`. */
export async function readVideoMetadata(
  { files }: Pick<ServicePlatform, 'files'>,
  path: string,
): Promise<VideoMetadata> {
  return getVideoMetadata((await readMovieFile(files, path)).isoFile);
}
