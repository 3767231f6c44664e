import type { DocumentWriter, ServicePlatform } from '../../platform/types';
import { createKeyCipher, loadRecoveryKey } from '../../sync/keyStore';
import {
  BACKUP_ID_BYTE_COUNT,
  concatenateBytes,
  encodeUint32,
  FORMAT_VERSION,
  MAGIC_BYTES,
  type Entry,
} from './backupFormat';

const NO_BYTES = new Uint8Array(0);

export type FrameWriter = (entry: Entry, bytes?: Uint8Array) => Promise<void>;

/** Writes the header and returns the function that appends a frame. */
export async function startBackupFile(
  platform: ServicePlatform,
  document: DocumentWriter,
): Promise<FrameWriter> {
  const { crypto } = platform;
  const cipher = await createKeyCipher(platform, await loadRecoveryKey(platform));
  const prefix = concatenateBytes(
    MAGIC_BYTES,
    encodeUint32(FORMAT_VERSION),
    await crypto.getRandomBytes(BACKUP_ID_BYTE_COUNT),
  );
  const header = concatenateBytes(prefix, await cipher.encryptBytes(NO_BYTES, prefix));
  await document.appendBytes(concatenateBytes(header, await crypto.computeSha256(header)));

  let frameIndex = 0;
  return async (entry, bytes = NO_BYTES) => {
    const json = new TextEncoder().encode(JSON.stringify(entry));
    const ciphertext = await cipher.encryptBytes(
      concatenateBytes(encodeUint32(json.length), json, bytes),
      concatenateBytes(prefix, encodeUint32(frameIndex++)),
    );
    await document.appendBytes(encodeUint32(ciphertext.length));
    await document.appendBytes(ciphertext);
  };
}
