/**
 * Vendors store a location in many forms, so this keeps what playback needs and blanks the rest.
 * A blanked box becomes a zero-filled `free` box of the same size, and no offset moves.
 */
import type { Box, ISOFile } from 'mp4box';

import type { ByteRange, FileStore } from '../../platform/types';
import { BOX_HEADER_BYTE_COUNT, getBoxesEnd, type MovieFile } from '../media/movieFile';

const PLAYBACK_TOP_LEVEL_TYPES = new Set(['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp']);

/** Video, sound, auxiliary video and timecode. Other tracks can hold a location for each frame. */
const PLAYBACK_HANDLERS = new Set(['vide', 'soun', 'auxv', 'tmcd']);

/** These hold `©xyz`, `loci`, Apple's `keys` and `ilst`, XMP, and the remains of earlier edits. */
const METADATA_TYPES = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);

const FREE_BOX_TYPE = Array.from('free', (character) => character.charCodeAt(0));
const ZERO_CHUNK_BYTE_COUNT = 1024 * 1024;

function getBoxRange({ start = 0, size }: Box): ByteRange {
  return { offset: start, length: size };
}

function findMetadataBoxes({ boxes = [] }: Box): Box[] {
  return boxes.flatMap((box) => (METADATA_TYPES.has(box.type) ? box : findMetadataBoxes(box)));
}

function findMetadataTracks({ moov }: ISOFile): ISOFile['moov']['traks'] {
  return moov.traks.filter((track) => !PLAYBACK_HANDLERS.has(track.mdia?.hdlr?.handler));
}

function findBoxRanges({ isoFile, topLevelBoxes }: MovieFile): ByteRange[] {
  // Fragments refer to their tracks, so a fragmented file keeps the tracks' descriptions.
  const tracks = isoFile.moofs.length === 0 ? findMetadataTracks(isoFile) : [];
  return [
    ...topLevelBoxes.filter((box) => !PLAYBACK_TOP_LEVEL_TYPES.has(box.type)),
    // A track comes after the boxes inside it, which it overwrites.
    ...[...findMetadataBoxes(isoFile.moov), ...tracks].map(getBoxRange),
  ];
}

/** Adjacent samples share a range, which saves one write for each frame. */
function findSampleRanges(isoFile: ISOFile): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (const { offset, size } of findMetadataTracks(isoFile).flatMap((track) => track.samples)) {
    const lastRange = ranges.at(-1);
    if (lastRange && lastRange.offset + lastRange.length === offset) lastRange.length += size;
    else ranges.push({ offset, length: size });
  }
  return ranges;
}

async function writeZeros(files: FileStore, path: string, range: ByteRange): Promise<void> {
  const end = range.offset + range.length;
  for (let offset = range.offset; offset < end; offset += ZERO_CHUNK_BYTE_COUNT) {
    const zeros = new Uint8Array(Math.min(ZERO_CHUNK_BYTE_COUNT, end - offset));
    await files.overwriteBytes(path, offset, zeros);
  }
}

async function writeFreeBox(files: FileStore, path: string, range: ByteRange): Promise<void> {
  const header = Uint8Array.of(0, 0, 0, 0, ...FREE_BOX_TYPE);
  new DataView(header.buffer).setUint32(0, range.length);
  await writeZeros(files, path, range);
  await files.overwriteBytes(path, range.offset, header);
}

/** Overwrites the file at `path` in place. `movie` must be its complete structure. */
export async function blankVideoLocation(
  files: FileStore,
  path: string,
  movie: MovieFile,
): Promise<void> {
  for (const range of findSampleRanges(movie.isoFile)) await writeZeros(files, path, range);
  for (const range of findBoxRanges(movie)) await writeFreeBox(files, path, range);

  // Some action cameras append their GPS log after the last box.
  const offset = getBoxesEnd(movie);
  const trailer = { offset, length: movie.byteCount - offset };
  if (trailer.length >= BOX_HEADER_BYTE_COUNT) await writeFreeBox(files, path, trailer);
}
