/** Reads the structure of an MP4 or QuickTime file without loading its media data. */
import { createFile, MP4BoxBuffer, type ISOFile } from 'mp4box';

import { AppError } from '../../models/errors';
import type { ByteRange, FileStore } from '../../platform/types';

export const BOX_HEADER_BYTE_COUNT = 8;

const LARGE_BOX_HEADER_BYTE_COUNT = 16;
const MAX_STRUCTURE_BYTE_COUNT = 64 * 1024 * 1024;

export interface TopLevelBox extends ByteRange {
  type: string;
}

export interface MovieFile {
  /** Its box and sample offsets are offsets in the file. */
  isoFile: ISOFile;
  /** In a truncated file, the last box extends past `byteCount`. */
  topLevelBoxes: TopLevelBox[];
  byteCount: number;
}

/** Returns null where no valid box header starts at `offset`. */
async function readBoxHeader(
  files: FileStore,
  path: string,
  offset: number,
  byteCount: number,
): Promise<TopLevelBox | null> {
  const bytes = await files.readBytes(path, { offset, length: LARGE_BOX_HEADER_BYTE_COUNT });
  if (bytes.length < BOX_HEADER_BYTE_COUNT) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const type = String.fromCharCode(...bytes.subarray(4, BOX_HEADER_BYTE_COUNT));
  let length = view.getUint32(0);
  // A size of 0 extends to the end of the file; a size of 1 is followed by a 64-bit size.
  if (length === 0) length = byteCount - offset;
  else if (length === 1 && bytes.length === LARGE_BOX_HEADER_BYTE_COUNT) {
    length = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  }
  return /^[ -~]{4}$/.test(type) && length >= BOX_HEADER_BYTE_COUNT
    ? { type, offset, length }
    : null;
}

function appendBytes(isoFile: ISOFile, bytes: Uint8Array, offset: number): void {
  try {
    isoFile.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.slice().buffer, offset));
  } catch (cause) {
    throw new AppError('unreadable-file', `The box at offset ${offset} is malformed`, { cause });
  }
}

/** Rejects with `unreadable-file` unless the file has a movie header, wherever that lies. */
export async function readMovieFile(files: FileStore, path: string): Promise<MovieFile> {
  const byteCount = (await files.getByteCount(path)) ?? 0;
  // Android names its location box `©xyz`, which ISO 14496-12 does not allow.
  const isoFile = createFile(false, undefined, { allowInvalidBoxTypes: true });
  const topLevelBoxes: TopLevelBox[] = [];

  for (let offset = 0; offset < byteCount;) {
    const box = await readBoxHeader(files, path, offset, byteCount);
    if (!box) break;
    topLevelBoxes.push(box);
    if (offset + box.length > byteCount) break;
    // mp4box skips the rest of a media data box once it has the header.
    const length =
      box.type === 'mdat' ? Math.min(box.length, LARGE_BOX_HEADER_BYTE_COUNT) : box.length;
    if (length > MAX_STRUCTURE_BYTE_COUNT) {
      throw new AppError('unreadable-file', `Box ${box.type} of ${path} has ${length} bytes`);
    }
    appendBytes(isoFile, await files.readBytes(path, { offset, length }), offset);
    offset += box.length;
  }

  if (!isoFile.moov?.mvhd) throw new AppError('unreadable-file', `${path} has no movie header`);
  return { isoFile, topLevelBoxes, byteCount };
}

/** Returns the offset at which the last top-level box ends. */
export function getBoxesEnd({ topLevelBoxes }: MovieFile): number {
  const lastBox = topLevelBoxes.at(-1);
  return lastBox ? lastBox.offset + lastBox.length : 0;
}

/** Returns false when a box or a sample extends past the end of the file. */
export function isMovieComplete(movie: MovieFile): boolean {
  const end = getBoxesEnd(movie);
  const { traks } = movie.isoFile.moov;
  return (
    end <= movie.byteCount &&
    traks.every((track) => track.samples.every(({ offset, size }) => offset + size <= end))
  );
}
