import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `data` in lowercase hexadecimal. */
export function computeSha256Hex(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}
