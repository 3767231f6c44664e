import { hex } from '@scure/base';

import type { ServicePlatform } from '../../platform/types';

const HASH_CHUNK_BYTE_COUNT = 1024 * 1024;
const DIGEST_BYTE_COUNT = 32;

export interface FileFingerprint {
  byteCount: number;
  contentHash: string;
}

/**
 * `contentHash` is the SHA-256 of the concatenated SHA-256 digests of the file's 1 MiB chunks. The
 * native digest takes whole buffers only, and this form keeps memory flat for a video of any size.
 */
export async function computeFingerprint(
  { files, crypto }: ServicePlatform,
  path: string,
): Promise<FileFingerprint> {
  const byteCount = await files.getByteCount(path);
  if (byteCount === null) throw new Error(`File ${path} does not exist`);
  const chunkCount = Math.ceil(byteCount / HASH_CHUNK_BYTE_COUNT);
  const digests = new Uint8Array(chunkCount * DIGEST_BYTE_COUNT);
  for (let index = 0; index < chunkCount; index++) {
    const range = { offset: index * HASH_CHUNK_BYTE_COUNT, length: HASH_CHUNK_BYTE_COUNT };
    const digest = await crypto.computeSha256(await files.readBytes(path, range));
    digests.set(digest, index * DIGEST_BYTE_COUNT);
  }
  return { byteCount, contentHash: hex.encode(await crypto.computeSha256(digests)) };
}
