import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { defineStorageContract } from '../../test/server/storageContract';
import { openDirectoryStorage } from './directoryStorage';

describe('directory storage', () => {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sameframe-storage-'));
  afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

  defineStorageContract(() => openDirectoryStorage(rootDirectory));

  it('leaves no temporary file after a failed write', async () => {
    const storage = await openDirectoryStorage(rootDirectory);
    fs.mkdirSync(path.join(rootDirectory, 'record/0'), { recursive: true });

    await expect(storage.writeFile('record', '0', Uint8Array.of(1))).rejects.toMatchObject({
      code: 'EISDIR',
    });

    expect(fs.readdirSync(path.join(rootDirectory, 'record'))).toEqual(['0']);
  });
});
