import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Cryptography } from '../types';

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encryptBytes(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealedData.combined();
    },
    async decryptBytes(ciphertext, additionalData) {
      const sealedData = AESSealedData.fromCombined(ciphertext);
      const plaintext = await aesDecryptAsync(sealedData, key, { additionalData });
      // Some Android devices append zero bytes to the plaintext.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return plaintext.length === byteCount ? plaintext : plaintext.slice(0, byteCount);
    },
  };
}

export const expoCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  // The synchronous `getRandomBytes` can use `Math.random` in development.
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),
  computeSha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  createCipher,
};
