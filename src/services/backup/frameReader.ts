import type { DocumentReader, ServicePlatform } from '../../platform/types';
import { createKeyCipher } from '../../sync/keyStore';
import {
  BACKUP_ID_BYTE_COUNT,
  concatenateBytes,
  createBackupError,
  decodeUint32,
  DIGEST_BYTE_COUNT,
  encodeUint32,
  entrySchema,
  FORMAT_VERSION,
  KEY_CHECK_BYTE_COUNT,
  MAGIC_BYTES,
  MAX_FRAME_BYTE_COUNT,
  UINT32_BYTE_COUNT,
  type Entry,
} from './backupFormat';

const PREFIX_BYTE_COUNT = MAGIC_BYTES.length + UINT32_BYTE_COUNT + BACKUP_ID_BYTE_COUNT;
const HEADER_BYTE_COUNT = PREFIX_BYTE_COUNT + KEY_CHECK_BYTE_COUNT + DIGEST_BYTE_COUNT;

export interface Frame {
  entry: Entry;
  bytes: Uint8Array;
  /** The fraction of the file that has been read. */
  progress: number;
}

function startsWithBytes(bytes: Uint8Array, expectedBytes: Uint8Array): boolean {
  return expectedBytes.every((byte, index) => bytes[index] === byte);
}

async function readExactly(
  document: DocumentReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > document.byteCount) {
    throw createBackupError('truncated', `offset ${offset} and length ${length} exceed the file`);
  }
  return document.readBytes({ offset, length });
}

/** Checks all that can be checked without the key. */
export async function readHeader(
  platform: ServicePlatform,
  document: DocumentReader,
): Promise<{ prefix: Uint8Array; keyCheck: Uint8Array }> {
  if (
    !startsWithBytes(
      await document.readBytes({ offset: 0, length: MAGIC_BYTES.length }),
      MAGIC_BYTES,
    )
  ) {
    throw createBackupError('not-a-backup', 'the magic bytes differ');
  }
  const header = await readExactly(document, 0, HEADER_BYTE_COUNT);
  const formatVersion = decodeUint32(header, MAGIC_BYTES.length);
  if (formatVersion > FORMAT_VERSION)
    throw createBackupError('newer-format', `formatVersion is ${formatVersion}`);
  const digest = await platform.crypto.computeSha256(header.slice(0, -DIGEST_BYTE_COUNT));
  if (!startsWithBytes(header.slice(-DIGEST_BYTE_COUNT), digest))
    throw createBackupError('altered', 'the header digest differs');
  return {
    prefix: header.slice(0, PREFIX_BYTE_COUNT),
    keyCheck: header.slice(PREFIX_BYTE_COUNT, -DIGEST_BYTE_COUNT),
  };
}

function decodeFrame(plaintext: Uint8Array): Pick<Frame, 'entry' | 'bytes'> {
  const jsonEnd = UINT32_BYTE_COUNT + decodeUint32(plaintext);
  const json = new TextDecoder().decode(plaintext.subarray(UINT32_BYTE_COUNT, jsonEnd));
  return { entry: entrySchema.parse(JSON.parse(json)), bytes: plaintext.subarray(jsonEnd) };
}

/** Authenticates each frame and passes it to `handleFrame`, up to and including the `end` frame. */
export async function readFrames(
  platform: ServicePlatform,
  document: DocumentReader,
  recoveryKey: string,
  handleFrame: (frame: Frame) => Promise<void>,
): Promise<void> {
  const { prefix, keyCheck } = await readHeader(platform, document);
  const cipher = await createKeyCipher(platform, recoveryKey);
  await cipher.decryptBytes(keyCheck, prefix).catch(() => {
    throw createBackupError('wrong-key', 'the key check failed');
  });

  for (let offset = HEADER_BYTE_COUNT, frameIndex = 0; ; frameIndex++) {
    const length = decodeUint32(await readExactly(document, offset, UINT32_BYTE_COUNT));
    if (length > MAX_FRAME_BYTE_COUNT)
      throw createBackupError('altered', `frame ${frameIndex} has length ${length}`);
    const ciphertext = await readExactly(document, offset + UINT32_BYTE_COUNT, length);
    offset += UINT32_BYTE_COUNT + length;
    const frame = await cipher
      .decryptBytes(ciphertext, concatenateBytes(prefix, encodeUint32(frameIndex)))
      .then(decodeFrame)
      .catch(() => {
        throw createBackupError('altered', `frame ${frameIndex} is not authentic`);
      });
    const isLast = frame.entry.type === 'end';
    if (isLast && offset < document.byteCount)
      throw createBackupError('altered', `bytes follow offset ${offset}`);
    await handleFrame({ ...frame, progress: offset / document.byteCount });
    if (isLast) return;
  }
}
