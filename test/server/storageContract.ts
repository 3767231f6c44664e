import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_PART_BYTES } from '../../protocol/limits';
import type { MediaStorage } from '../../server/storage/types';

/** One more than an S3 listing returns at a time. */
const MULTI_PAGE_FILE_COUNT = 1001;
const WRITE_CONCURRENCY = 25;

/** Declares the tests that every `MediaStorage` must pass. */
export function defineStorageContract(openStorage: () => Promise<MediaStorage>): void {
  let storage: MediaStorage;
  let directory: string;

  beforeAll(async () => {
    storage = await openStorage();
  });
  beforeEach(() => {
    directory = randomUUID();
  });

  async function readHex(fileName: string): Promise<string | null> {
    const bytes = await storage.readFile(directory, fileName);
    return bytes && Buffer.from(bytes).toString('hex');
  }

  it('returns the bytes of a full-size part', async () => {
    const bytes = randomBytes(MAX_PART_BYTES);

    await storage.writeFile(directory, '0', bytes);

    expect(await readHex('0')).toBe(bytes.toString('hex'));
  });

  it('returns null for a missing file', async () => {
    expect(await storage.readFile(directory, '0')).toBeNull();
  });

  it('replaces an existing file', async () => {
    await storage.writeFile(directory, '0', Uint8Array.of(1, 2, 3));

    await storage.writeFile(directory, '0', Uint8Array.of(4));

    expect(await readHex('0')).toBe('04');
  });

  it('keeps exactly one of several concurrent writes', async () => {
    const versions = Array.from({ length: 5 }, () => randomBytes(100_000));

    await Promise.all(versions.map((bytes) => storage.writeFile(directory, '0', bytes)));

    expect(versions.map((bytes) => bytes.toString('hex'))).toContain(await readHex('0'));
  });

  it('lists nothing in a missing directory', async () => {
    expect(await storage.listFileNames(directory)).toEqual([]);
  });

  it('does not list the files of a directory with a longer name', async () => {
    await storage.writeFile(`${directory}/record.1`, 'thumbnail', Uint8Array.of(1));
    await storage.writeFile(`${directory}/record.10`, '0', Uint8Array.of(1));

    expect(await storage.listFileNames(`${directory}/record.1`)).toEqual(['thumbnail']);
  });

  it('deletes nested directories', async () => {
    await storage.writeFile(`${directory}/record`, '0', Uint8Array.of(1));

    await storage.deleteDirectory(directory);

    expect(await storage.readFile(`${directory}/record`, '0')).toBeNull();
  });

  it('does not delete a directory with a longer name', async () => {
    await storage.writeFile(`${directory}0`, '0', Uint8Array.of(1));

    await storage.deleteDirectory(directory);

    expect(await storage.listFileNames(`${directory}0`)).toEqual(['0']);
  });

  it('lists and deletes more files than one listing page holds', async () => {
    const fileNames = Array.from({ length: MULTI_PAGE_FILE_COUNT }, (_, index) => String(index));
    for (let start = 0; start < fileNames.length; start += WRITE_CONCURRENCY) {
      const batch = fileNames.slice(start, start + WRITE_CONCURRENCY);
      await Promise.all(batch.map((name) => storage.writeFile(directory, name, Uint8Array.of(1))));
    }

    expect((await storage.listFileNames(directory)).sort()).toEqual(fileNames.sort());
    await storage.deleteDirectory(directory);
    expect(await storage.listFileNames(directory)).toEqual([]);
  });
}
