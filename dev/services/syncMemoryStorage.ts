import type { MediaStorage } from '../../server/storage/types';

/** File contents by path. */
export type MemoryFiles = Map<string, Uint8Array>;

export function createMemoryStorage(files: MemoryFiles = new Map()): MediaStorage {
  function listPaths(directory: string): string[] {
    return [...files.keys()].filter((filePath) => filePath.startsWith(`${directory}/`));
  }

  return {
    async writeFile(directory, fileName, bytes) {
      files.set(`${directory}/${fileName}`, bytes);
    },
    async readFile(directory, fileName) {
      return files.get(`${directory}/${fileName}`) ?? null;
    },
    async listFileNames(directory) {
      return listPaths(directory).map((filePath) => filePath.slice(directory.length + 1));
    },
    async deleteDirectory(directory) {
      listPaths(directory).forEach((filePath) => files.delete(filePath));
    },
  };
}
