/** The associated data binds each ciphertext to its purpose and address, so none can be swapped. */
import { fromByteArray, toByteArray } from 'base64-js';

import type { MediaPart } from '../../protocol/media';
import type { SyncRecord } from '../../protocol/records';
import type { PlainRecord } from '../db/recordCodec';
import { AppError } from '../models/errors';
import type { Cipher } from '../platform/types';
import type { SyncApi } from './api';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

const KEY_VERIFIER_VALUE = textEncoder.encode('sameframe.key-verifier');

function getRecordData(record: PlainRecord | SyncRecord): Uint8Array {
  const { id, deletionVersion, isPurged, updatedAt, changeId } = record;
  return textEncoder.encode(
    `sameframe.record:${id}:${deletionVersion}:${isPurged}:${updatedAt}:${changeId}`,
  );
}

function getPartData(mediaId: string, part: MediaPart): Uint8Array {
  return textEncoder.encode(`sameframe.part:${mediaId}:${part}`);
}

/** Returns null when `ciphertext` is malformed or fails authentication. */
async function decryptBase64(
  cipher: Cipher,
  ciphertext: string,
  associatedData: Uint8Array,
): Promise<Uint8Array | null> {
  try {
    return await cipher.decryptBytes(toByteArray(ciphertext), associatedData);
  } catch {
    return null;
  }
}

export async function encryptRecord(cipher: Cipher, record: PlainRecord): Promise<SyncRecord> {
  const { id, deletionVersion, isPurged, updatedAt, changeId, payload } = record;
  const ciphertext = await cipher.encryptBytes(textEncoder.encode(payload), getRecordData(record));
  return {
    id,
    deletionVersion,
    isPurged,
    updatedAt,
    changeId,
    ciphertext: fromByteArray(ciphertext),
  };
}

/** Returns null when the record fails authentication. */
export async function decryptRecord(
  cipher: Cipher,
  record: SyncRecord,
): Promise<PlainRecord | null> {
  const { id, deletionVersion, isPurged, updatedAt, changeId, ciphertext } = record;
  const plaintext = await decryptBase64(cipher, ciphertext, getRecordData(record));
  return (
    plaintext && {
      id,
      deletionVersion,
      isPurged,
      updatedAt,
      changeId,
      payload: textDecoder.decode(plaintext),
    }
  );
}

export function encryptPart(
  cipher: Cipher,
  mediaId: string,
  part: MediaPart,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return cipher.encryptBytes(plaintext, getPartData(mediaId, part));
}

/** Rejects with `unreadable-file` when the part fails authentication. */
export function decryptPart(
  cipher: Cipher,
  mediaId: string,
  part: MediaPart,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  return cipher.decryptBytes(ciphertext, getPartData(mediaId, part)).catch((cause) => {
    throw new AppError('unreadable-file', `Part ${part} of ${mediaId} failed authentication`, {
      cause,
    });
  });
}

/** Makes `cipher`'s key the account's if it has none. Rejects when the account has another. */
export async function verifyAccountKey(api: SyncApi, cipher: Cipher): Promise<void> {
  const keyVerifier = await cipher.encryptBytes(KEY_VERIFIER_VALUE, KEY_VERIFIER_VALUE);
  const storedVerifier = await api.putKeyVerifier(fromByteArray(keyVerifier));
  if (!(await decryptBase64(cipher, storedVerifier, KEY_VERIFIER_VALUE))) {
    throw new AppError(
      'wrong-recovery-key',
      'The key does not decrypt the key verifier of the account',
    );
  }
}
