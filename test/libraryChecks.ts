import fs from 'node:fs';
import { join } from 'node:path';

import { mediaItems } from '../src/db/schema/library';
import { TEMPORARY_DIRECTORY } from '../src/models/filePaths';
import { computeFingerprint } from '../src/services/media/contentHash';
import type { TestContext } from './createTestContext';

/** Asserts that every row has its intact files and that every file has its row. */
export async function expectLibraryIntact({
  database,
  platform,
  thumbnailMutex,
}: TestContext): Promise<void> {
  await thumbnailMutex.waitForUnlock();
  const items = await database.reader.select().from(mediaItems);
  const referencedPaths = items.flatMap((item) => [item.fileUri ?? [], item.thumbUri ?? []]).flat();
  expect([...platform.files.listPaths()].sort()).toEqual(referencedPaths.sort());
  for (const { fileUri, byteCount, contentHash } of items) {
    if (fileUri)
      expect(await computeFingerprint(platform, fileUri)).toEqual({ byteCount, contentHash });
  }
}

/** Returns the files of the installation, the database and its log included, that hold `content`. */
export function findFilesContaining(
  { platform }: TestContext,
  content: string | Uint8Array,
): string[] {
  return fs
    .readdirSync(platform.directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(platform.directory, path))
    .filter(
      (path) => fs.statSync(path).isFile() && fs.readFileSync(path).includes(Buffer.from(content)),
    );
}

export function listTemporaryPaths({ platform }: TestContext): string[] {
  return platform.files.listPaths().filter((path) => path.startsWith(TEMPORARY_DIRECTORY));
}
