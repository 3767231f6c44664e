import { createReader, type ExpandedTags } from 'exifreader/core';
import * as formats from 'exifreader/formats';
import * as groups from 'exifreader/groups';

import type { CaptureTime } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { Size } from '../../models/geometry';
import { parseRecordedTime } from '../../models/recordedTime';
import type { FileStore } from '../../platform/types';

/** WebP, PNG and HEIC may keep their EXIF after the pixels, so all but huge files are read whole. */
const MAX_READ_BYTE_COUNT = 32 * 1024 * 1024;

const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = 0xffd9;
const WEBP_DIMENSION_MASK = 0x3fff;

/** `width` and `height` are as stored, before the EXIF orientation. */
interface ImageMetadata extends Size {
  captureTime: CaptureTime | null;
}

/** The default entry needs Node's modules, and the XMP group a DOMParser. Hermes has neither. */
const reader = createReader({
  formats: [
    formats.jpeg,
    formats.png,
    formats.heic,
    formats.avif,
    formats.webp,
    formats.gif,
    formats.tiff,
  ],
  groups: [groups.exif],
});

/** ExifReader reports the size of an extended WebP only. */
function getSimpleWebpSize(view: DataView): Size {
  const isLossless = view.getUint8(15) === 'L'.charCodeAt(0);
  if (isLossless) {
    const bits = view.getUint32(21, true);
    return {
      width: (bits & WEBP_DIMENSION_MASK) + 1,
      height: ((bits >> 14) & WEBP_DIMENSION_MASK) + 1,
    };
  }
  return {
    width: view.getUint16(26, true) & WEBP_DIMENSION_MASK,
    height: view.getUint16(28, true) & WEBP_DIMENSION_MASK,
  };
}

function getStoredSize({ file, png, gif, riff, exif }: ExpandedTags, view: DataView): Size {
  const fileType = file?.FileType?.value;
  if (fileType === 'webp' && !riff?.ImageWidth) return getSimpleWebpSize(view);
  const header = png ?? gif ?? file;
  const [width, height] =
    fileType === 'tiff'
      ? [exif?.ImageWidth, exif?.ImageLength]
      : [
          riff?.ImageWidth ?? header?.['Image Width'],
          riff?.ImageHeight ?? header?.['Image Height'],
        ];
  return { width: Number(width?.value), height: Number(height?.value) };
}

/** The phones' decoders accept a truncated JPEG and fill the missing part with grey. */
function hasJpegEndMarker(view: DataView): boolean {
  // The segments before the first scan can hold a thumbnail with an end marker of its own.
  let scanOffset = 2;
  while (scanOffset + 4 <= view.byteLength && view.getUint16(scanOffset) !== JPEG_START_OF_SCAN) {
    const isSegment = view.getUint8(scanOffset) === 0xff && view.getUint8(scanOffset + 1) !== 0xff;
    scanOffset += isSegment ? 2 + view.getUint16(scanOffset + 2) : 1;
  }
  for (let offset = view.byteLength - 2; offset > scanOffset; offset--) {
    if (view.getUint16(offset) === JPEG_END_OF_IMAGE) return true;
  }
  return false;
}

/** `DateTime` is not used: it is the time of the last edit. */
function getCaptureTime({ exif }: ExpandedTags): CaptureTime | null {
  const parseTags = (time?: { description: string }, offset?: { description: string }) =>
    parseRecordedTime(`${time?.description ?? ''}${offset?.description ?? ''}`);
  return (
    parseTags(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) ??
    parseTags(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized)
  );
}

async function parseImageMetadata(bytes: Uint8Array): Promise<ImageMetadata> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tags = await reader.load(bytes);
  const size = getStoredSize(tags, view);
  if (!(size.width > 0 && size.height > 0)) throw new Error('The header has no image size');
  const isWholeJpeg = tags.file?.FileType?.value === 'jpeg' && bytes.length < MAX_READ_BYTE_COUNT;
  if (isWholeJpeg && !hasJpegEndMarker(view)) throw new Error('The JPEG is truncated');
  return { ...size, captureTime: getCaptureTime(tags) };
}

/** Decodes no pixels. Rejects with `unreadable-file` unless the content is a known image format. */
export async function readImageMetadata(files: FileStore, path: string): Promise<ImageMetadata> {
  const bytes = await files.readBytes(path, { offset: 0, length: MAX_READ_BYTE_COUNT });
  try {
    return await parseImageMetadata(bytes);
  } catch (cause) {
    throw new AppError('unreadable-file', `${path} is not a readable image`, { cause });
  }
}
