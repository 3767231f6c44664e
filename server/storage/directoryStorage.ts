import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { MediaStorage } from './types';

const TEMPORARY_SUFFIX = '.tmp';

/** Creates `rootDirectory` if needed, and rejects when it is not writable. */
export async function openDirectoryStorage(rootDirectory: string): Promise<MediaStorage> {
  await fs.mkdir(rootDirectory, { recursive: true });
  await fs.access(rootDirectory, fs.constants.W_OK);

  return {
    async writeFile(directory, fileName, bytes) {
      const directoryPath = path.join(rootDirectory, directory);
      const temporaryPath = path.join(directoryPath, randomUUID() + TEMPORARY_SUFFIX);
      await fs.mkdir(directoryPath, { recursive: true });
      try {
        await fs.writeFile(temporaryPath, bytes, { flush: true });
        await fs.rename(temporaryPath, path.join(directoryPath, fileName));
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
      await flushDirectory(directoryPath);
    },

    readFile(directory, fileName) {
      return fs.readFile(path.join(rootDirectory, directory, fileName)).catch(ignoreMissingPath);
    },

    async listFileNames(directory) {
      const names = await fs.readdir(path.join(rootDirectory, directory)).catch(ignoreMissingPath);
      return names?.filter((name) => !name.endsWith(TEMPORARY_SUFFIX)) ?? [];
    },

    deleteDirectory(directory) {
      return fs.rm(path.join(rootDirectory, directory), { recursive: true, force: true });
    },
  };
}

/** A rename survives a power loss only once its directory is flushed. */
async function flushDirectory(directoryPath: string): Promise<void> {
  const handle = await fs.open(directoryPath);
  await handle.sync().finally(() => handle.close());
}

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
