import { base32crockford } from '@scure/base';
import { z } from 'zod';

export const KEY_BYTE_COUNT = 32;

/** The key and its 24-bit checksum are 35 bytes, which is exactly 56 Base32 characters. */
const CHARACTER_COUNT = 56;

const CRC24_INITIAL_VALUE = 0xb704ce;
const CRC24_POLYNOMIAL = 0x1864cfb;

/** The CRC-24 of RFC 4880. It detects every typing error within four adjacent characters. */
function computeChecksum(bytes: Uint8Array): number[] {
  let crc = CRC24_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte << 16;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 0x800000 ? (crc << 1) ^ CRC24_POLYNOMIAL : crc << 1;
    }
  }
  return [crc >> 16, (crc >> 8) & 0xff, crc & 0xff];
}

/** Returns the canonical form: 14 groups of 4 Crockford Base32 characters, joined by hyphens. */
export function formatRecoveryKey(keyBytes: Uint8Array): string {
  const characters = base32crockford.encode(
    Uint8Array.of(...keyBytes, ...computeChecksum(keyBytes)),
  );
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, spaces and dashes, and reads the letters O, I and L as the digits they resemble. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function getKeyBytes(recoveryKey: string): Uint8Array {
  return base32crockford.decode(normalizeCharacters(recoveryKey)).slice(0, KEY_BYTE_COUNT);
}

function hasValidChecksum(characters: string): boolean {
  return normalizeCharacters(formatRecoveryKey(getKeyBytes(characters))) === characters;
}

/** Parses a typed or pasted recovery key into its canonical form. */
export const recoveryKeySchema = z
  .string()
  .overwrite(normalizeCharacters)
  .min(1, { error: 'Enter the recovery key.', abort: true })
  .regex(/^[0-9A-TV-Z]*$/, {
    error: 'A recovery key has only digits and letters, and never a U.',
    abort: true,
  })
  .refine((characters) => characters.length === CHARACTER_COUNT, {
    error: (issue) =>
      `A recovery key has ${CHARACTER_COUNT} characters. This has ${String(issue.input).length}.`,
    abort: true,
  })
  .refine(hasValidChecksum, 'One of the characters is wrong. Check each group.')
  .transform((characters) => formatRecoveryKey(getKeyBytes(characters)));

/** Returns the key as it is displayed and printed: three lines of space-separated groups. */
export function getRecoveryKeyLines(recoveryKey: string): string[] {
  const groups = recoveryKey.split('-');
  return [groups.slice(0, 5), groups.slice(5, 10), groups.slice(10)].map((line) => line.join(' '));
}
