/**
 * A backup is a header followed by frames. Each frame is a 4-byte length and a ciphertext that is
 * bound to the header and to the frame's index, so no frame can be altered, moved or dropped.
 */
import { z } from 'zod';

import { plainRecordSchema } from '../../db/recordCodec';
import { AppError } from '../../models/errors';
import { MIME_TYPES_BY_EXTENSION, type FileExtension } from '../../models/media';

export const FORMAT_VERSION = 1;
export const MAGIC_BYTES = new TextEncoder().encode('sameframe.backup');
export const UINT32_BYTE_COUNT = 4;
export const BACKUP_ID_BYTE_COUNT = 16;

/** The ciphertext of an empty plaintext, which tells a wrong key from a damaged file. */
export const KEY_CHECK_BYTE_COUNT = 28;

/** The header ends with the SHA-256 of its preceding bytes. */
export const DIGEST_BYTE_COUNT = 32;

export const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Bounds the memory that a damaged length can claim. */
export const MAX_FRAME_BYTE_COUNT = 32 * 1024 * 1024;

const fileEntrySchema = z.object({
  type: z.literal('file'),
  mediaId: z.uuid(),
  part: z.enum(['original', 'thumbnail']),
  fileExtension: z.enum(Object.keys(MIME_TYPES_BY_EXTENSION) as FileExtension[]),
  offset: z.int().nonnegative(),
});

/** The chunks of an item's files come before the `records` frame that holds its row. */
export const entrySchema = z.discriminatedUnion('type', [
  fileEntrySchema,
  z.object({ type: z.literal('records'), records: z.array(plainRecordSchema) }),
  z.object({ type: z.literal('end'), createdAt: z.int() }),
]);

export type Entry = z.infer<typeof entrySchema>;

export type FileEntry = z.infer<typeof fileEntrySchema>;

const REFUSAL_MESSAGES = {
  'not-a-backup': 'This file is not a Sameframe backup.',
  'newer-format': 'This backup was made by a newer version of Sameframe. Update the app first.',
  'wrong-key':
    'This recovery key does not open this backup. Use the key of the device that made it.',
  truncated: 'This backup is incomplete. It may not have finished copying.',
  altered: 'This backup is damaged or was changed after it was made.',
};

export function createBackupError(reason: keyof typeof REFUSAL_MESSAGES, detail: string): AppError {
  return new AppError(
    reason === 'wrong-key' ? 'invalid-input' : 'unreadable-file',
    `Backup refused as ${reason}: ${detail}`,
    {
      userMessage: REFUSAL_MESSAGES[reason],
    },
  );
}

export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT32_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeUint32(bytes: Uint8Array, offset = 0): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

export function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
