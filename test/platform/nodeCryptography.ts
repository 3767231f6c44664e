import crypto from 'node:crypto';

import type { Cipher, Cryptography } from '../../src/platform/types';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function createCipher(keyBytes: Uint8Array): Cipher {
  const key = crypto.createSecretKey(keyBytes);
  return {
    async encryptBytes(plaintext, associatedData) {
      const ciphertext = new Uint8Array(NONCE_BYTE_COUNT + plaintext.length + TAG_BYTE_COUNT);
      const nonce = crypto.randomBytes(NONCE_BYTE_COUNT);
      const cipher = crypto.createCipheriv(ALGORITHM, key, nonce).setAAD(associatedData);
      ciphertext.set(nonce);
      ciphertext.set(cipher.update(plaintext), NONCE_BYTE_COUNT);
      cipher.final();
      ciphertext.set(cipher.getAuthTag(), ciphertext.length - TAG_BYTE_COUNT);
      return ciphertext;
    },
    async decryptBytes(ciphertext, associatedData) {
      const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
      const decipher = crypto
        .createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT })
        .setAAD(associatedData)
        .setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
      try {
        decipher.final();
      } catch (error) {
        // Node's errors come from outside the Jest sandbox, and fail `instanceof`.
        throw new Error('The ciphertext failed authentication', { cause: error });
      }
      return new Uint8Array(plaintext);
    },
  };
}

export const nodeCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: async (byteCount) => crypto.randomFillSync(new Uint8Array(byteCount)),
  computeSha256: async (bytes) =>
    new Uint8Array(crypto.createHash('sha256').update(bytes).digest()),
  createCipher: async (key) => createCipher(key),
};
