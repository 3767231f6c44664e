import sharp from 'sharp';

import { createNodePlatform, type NodePlatform } from './createNodePlatform';
import { withFaults } from './withFaults';

let platform: NodePlatform;

beforeEach(() => {
  platform = createNodePlatform();
});

afterEach(() => platform.deleteDirectory());

describe('createNodePlatform', () => {
  it('keeps committed rows and drops an open transaction on relaunch', async () => {
    const connection = await platform.sqlite.openConnection();
    await connection.executeScript('CREATE TABLE names (name TEXT)');
    await connection.executeQuery('INSERT INTO names VALUES (?)', ['committed']);
    await connection.executeScript("BEGIN; INSERT INTO names VALUES ('uncommitted')");

    const { sqlite } = createNodePlatform({ directory: platform.directory });

    const relaunchedConnection = await sqlite.openConnection();
    expect(await relaunchedConnection.executeQuery('SELECT name FROM names', [])).toEqual([
      ['committed'],
    ]);
  });

  it('keeps secure store values on relaunch', async () => {
    await platform.secureStore.setValue('token', 'secret');

    const { secureStore } = createNodePlatform({ directory: platform.directory });

    expect(await secureStore.getValue('token')).toBe('secret');
  });

  it('applies the EXIF orientation when it normalizes an image', async () => {
    const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await platform.files.writeBytes('tmp/rotated.jpg', jpeg);

    const image = await platform.images.normalizeImage('tmp/rotated.jpg');

    expect(image).toMatchObject({ width: 30, height: 40 });
  });

  it('decrypts only with the associated data that it encrypted with', async () => {
    const cipher = await platform.crypto.createCipher(await platform.crypto.getRandomBytes(32));
    const ciphertext = await cipher.encryptBytes(Uint8Array.of(1, 2), Uint8Array.of(3));

    expect(await cipher.decryptBytes(ciphertext, Uint8Array.of(3))).toEqual(Uint8Array.of(1, 2));
    await expect(cipher.decryptBytes(ciphertext, Uint8Array.of(4))).rejects.toThrow();
  });
});

describe('withFaults', () => {
  it.each([
    ['fail', ['fulfilled', 'rejected', 'fulfilled']],
    ['crash', ['fulfilled', 'rejected', 'rejected']],
  ] as const)('applies a "%s" fault at the second call', async (kind, expectedStatuses) => {
    const { files, faults } = withFaults(platform);
    faults.injectFault(kind, 2);

    const results = await Promise.allSettled(['a', 'b', 'c'].map((path) => files.deleteFile(path)));

    expect(results.map((result) => result.status)).toEqual(expectedStatuses);
  });
});
