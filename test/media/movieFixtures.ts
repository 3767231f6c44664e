/** Builds MP4 and QuickTime files box by box. Their samples are text, so they do not play. */
import { join } from 'node:path';

type Content = Buffer | string;

/**
 * A clip that plays, with a `loci` box:
 * `ffmpeg -f lavfi -i testsrc2=s=160x120:r=10:d=2 -c:v libx264 -pix_fmt yuv420p -crf 38
 * -metadata location=+48.8584+002.2945/ -metadata creation_time=2024-03-09T14:30:00Z clip.mp4`
 */
export const CLIP_PATH = join(__dirname, 'clip.mp4');

export const VIDEO_SAMPLE = 'video-sample';

const TIMESCALE = 1000;
const FIXED_POINT_ONE = 0x10000;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

function encodeIntegers(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

/** `type` is a four-character code or, in an `ilst` box, a key index. */
export function createBox(type: string | number, ...contents: Content[]): Buffer {
  const parts = [typeof type === 'number' ? encodeIntegers(type) : type, ...contents];
  const body = Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
  return Buffer.concat([encodeIntegers(body.length + 4), body]);
}

function createHandler(handler: string): Buffer {
  return createBox('hdlr', Buffer.alloc(8), handler, Buffer.alloc(13));
}

/** The `meta` box of an iPhone recording. */
export function createAppleMetadata(valuesByKey: Record<string, string>): Buffer {
  const entries = Object.entries(valuesByKey);
  const keys = entries.map(([key]) => createBox('mdta', `com.apple.quicktime.${key}`));
  const values = entries.map(([, value], index) =>
    createBox(index + 1, createBox('data', encodeIntegers(1, 0), value)),
  );
  return createBox(
    'meta',
    createHandler('mdta'),
    createBox('keys', encodeIntegers(0, keys.length), ...keys),
    createBox('ilst', ...values),
  );
}

function encodeMatrix(rotationDegrees: number): Buffer {
  const angle = (rotationDegrees * Math.PI) / 180;
  const cosine = Math.round(Math.cos(angle)) * FIXED_POINT_ONE;
  const sine = Math.round(Math.sin(angle)) * FIXED_POINT_ONE;
  return encodeIntegers(cosine, sine, 0, -sine, cosine, 0, 0, 0, 0x40000000);
}

interface TrackOptions {
  id: number;
  handler: string;
  sampleOffset: number;
  sampleSize: number;
  rotationDegrees?: number;
  boxes?: Buffer[];
}

/** A 640 × 480 track with one sample of one second. */
function createTrack({
  id,
  handler,
  sampleOffset,
  sampleSize,
  rotationDegrees = 0,
  boxes = [],
}: TrackOptions): Buffer {
  const sampleTable = createBox(
    'stbl',
    createBox('stsd', encodeIntegers(0, 1), createBox('test', encodeIntegers(0, 1))),
    createBox('stts', encodeIntegers(0, 1, 1, TIMESCALE)),
    createBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    createBox('stsz', encodeIntegers(0, sampleSize, 1)),
    createBox('stco', encodeIntegers(0, 1, sampleOffset)),
  );
  const size = encodeIntegers(640 * FIXED_POINT_ONE, 480 * FIXED_POINT_ONE);
  return createBox(
    'trak',
    createBox(
      'tkhd',
      encodeIntegers(3, 0, 0, id),
      Buffer.alloc(24),
      encodeMatrix(rotationDegrees),
      size,
    ),
    createBox(
      'mdia',
      createBox('mdhd', encodeIntegers(0, 0, 0, TIMESCALE, TIMESCALE, 0)),
      createHandler(handler),
      createBox('minf', sampleTable),
    ),
    ...boxes,
  );
}

/** One more sample of track 1. */
export function createFragment(durationSec: number): Buffer {
  const run = createBox('trun', encodeIntegers(0x300, 1, durationSec * TIMESCALE, 0));
  const trackFragment = createBox('traf', createBox('tfhd', encodeIntegers(0, 1)), run);
  return Buffer.concat([
    createBox('moof', createBox('mfhd', encodeIntegers(0, 1)), trackFragment),
    createBox('mdat'),
  ]);
}

/** The box that announces fragments of track 1. */
export const MOVIE_EXTENDS_BOX = createBox(
  'mvex',
  createBox('trex', encodeIntegers(0, 1, 1, 0, 0, 0)),
);

export interface MovieOptions {
  brand?: string;
  handler?: string;
  rotationDegrees?: number;
  /** Milliseconds since the epoch. */
  creationTime?: number;
  /** Zero bytes added to the media data. */
  paddingByteCount?: number;
  /** Adds a timed metadata track with this sample. */
  metadataSample?: string;
  movieBoxes?: Buffer[];
  trackBoxes?: Buffer[];
  /** Appended to the file. */
  trailer?: Buffer;
}

/** A movie of one second whose header follows its media data, as a camera writes it. */
export function createMovie(options: MovieOptions = {}): Buffer {
  const {
    brand = 'isom',
    handler = 'vide',
    rotationDegrees,
    creationTime,
    metadataSample = '',
  } = options;
  const fileType = createBox('ftyp', brand, encodeIntegers(0), brand);
  const sampleOffset = fileType.length + 8;
  const sampleSize = VIDEO_SAMPLE.length;
  const seconds = creationTime === undefined ? 0 : creationTime / 1000 + SECONDS_FROM_1904_TO_1970;
  const metadataTrack = createTrack({
    id: 2,
    handler: 'meta',
    sampleOffset: sampleOffset + sampleSize,
    sampleSize: metadataSample.length,
  });
  return Buffer.concat([
    fileType,
    createBox('mdat', VIDEO_SAMPLE, metadataSample, Buffer.alloc(options.paddingByteCount ?? 0)),
    createBox(
      'moov',
      createBox(
        'mvhd',
        encodeIntegers(0, seconds, seconds, TIMESCALE, TIMESCALE),
        Buffer.alloc(80),
      ),
      createTrack({
        id: 1,
        handler,
        sampleOffset,
        sampleSize,
        rotationDegrees,
        boxes: options.trackBoxes,
      }),
      metadataSample ? metadataTrack : '',
      ...(options.movieBoxes ?? []),
    ),
    options.trailer ?? Buffer.alloc(0),
  ]);
}
