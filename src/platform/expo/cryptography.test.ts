import { aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import { expoCryptography } from './cryptography';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  AESEncryptionKey: { import: async () => 'key' },
  AESSealedData: {
    fromCombined: (bytes: Uint8Array) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
}));

const PLAINTEXT = Uint8Array.of(1, 2, 0);
const CIPHERTEXT = new Uint8Array(12 + PLAINTEXT.length + 16);
const additionalData = Uint8Array.of(9);

it('encrypts with associated data and a generated nonce', async () => {
  (aesEncryptAsync as jest.Mock).mockResolvedValue({ combined: async () => CIPHERTEXT });
  const cipher = await expoCryptography.createCipher(new Uint8Array(32));

  expect(await cipher.encryptBytes(PLAINTEXT, additionalData)).toBe(CIPHERTEXT);
  expect(aesEncryptAsync).toHaveBeenCalledWith(PLAINTEXT, 'key', { additionalData });
});

it('drops only the zero bytes that Android appends to a plaintext', async () => {
  (aesDecryptAsync as jest.Mock).mockResolvedValue(Uint8Array.of(...PLAINTEXT, 0, 0, 0));
  const cipher = await expoCryptography.createCipher(new Uint8Array(32));

  expect(await cipher.decryptBytes(CIPHERTEXT, additionalData)).toEqual(PLAINTEXT);
  expect(aesDecryptAsync).toHaveBeenCalledWith(expect.anything(), 'key', { additionalData });
});
