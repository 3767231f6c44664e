import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '../../src/models/errors';
import { getTemporaryPath, TEMPORARY_DIRECTORY } from '../../src/models/filePaths';
import type { ByteRange, FileStore } from '../../src/platform/types';

const DEFAULT_FREE_BYTE_COUNT = 64 * 1024 ** 3;

export interface NodeFileStore extends FileStore {
  rootDirectory: string;
  /** A later write of more than `byteCount` bytes rejects with `storage-full`. */
  setFreeByteCount(byteCount: number | null): void;
  /** Returns the sorted paths of all files, relative to `rootDirectory`. */
  listPaths(): string[];
}

export function createTemporaryPath(extension: string): string {
  return getTemporaryPath(`${randomUUID()}.${extension}`);
}

export function readFileRange(absolutePath: string, range?: ByteRange): Uint8Array {
  const { offset, length } = range ?? { offset: 0, length: Infinity };
  const descriptor = fs.openSync(absolutePath, 'r');
  try {
    const remainingByteCount = Math.max(0, fs.fstatSync(descriptor).size - offset);
    const bytes = new Uint8Array(Math.min(length, remainingByteCount));
    fs.readSync(descriptor, bytes, 0, bytes.length, offset);
    return bytes;
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  let freeByteCount: number | null = DEFAULT_FREE_BYTE_COUNT;
  fs.mkdirSync(rootDirectory, { recursive: true });

  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  function prepareDestination(path: string, byteCount: number): string {
    if (freeByteCount !== null && byteCount > freeByteCount) {
      throw new AppError('storage-full', `${path} needs ${byteCount} bytes of ${freeByteCount}`);
    }
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function deleteDirectory(path: string): Promise<void> {
    fs.rmSync(resolvePath(path), { recursive: true, force: true });
  }

  return {
    rootDirectory,
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getByteCount: async (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (path, range) => readFileRange(resolvePath(path), range),
    writeBytes: async (path, bytes) =>
      fs.writeFileSync(prepareDestination(path, bytes.length), bytes),
    appendBytes: async (path, bytes) =>
      fs.appendFileSync(prepareDestination(path, bytes.length), bytes),
    async overwriteBytes(path, offset, bytes) {
      const descriptor = fs.openSync(resolvePath(path), 'r+');
      fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
      fs.closeSync(descriptor);
    },
    moveFile: async (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath, 0)),
    async copyFile(sourcePath, destinationPath) {
      const { size } = fs.statSync(resolvePath(sourcePath));
      fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath, size));
    },
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory,
    clearTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
    getFreeByteCount: async () => freeByteCount,
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    listPaths: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
        .filter((path) => fs.statSync(resolvePath(path)).isFile())
        .sort(),
  };
}
