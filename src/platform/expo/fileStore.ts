import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { getTemporaryPath, TEMPORARY_DIRECTORY } from '../../models/filePaths';
import type { FileStore } from '../types';
import { readRange, writeThroughHandle } from './fileHandles';
import { runWrite } from './nativeErrors';
import type { NativeFiles } from './types';

/** The directories in `Paths.cache` where native modules write photos, videos and PDFs. */
const MODULE_CACHE_DIRECTORIES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

/** The documents directory moves when iOS updates the app, so no absolute path is stored. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function writeFile(path: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
  return runWrite(() => {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    writeThroughHandle(file, bytes, mode);
  });
}

function moveToPath(source: File, destinationPath: string): Promise<void> {
  return runWrite(() => source.move(prepareDestination(destinationPath), { overwrite: true }));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileStore(createUuid: () => string): FileStore & NativeFiles {
  return {
    getUri: (path) => getFile(path).uri,
    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    readBytes: async (path, range) =>
      range ? readRange(getFile(path), range) : getFile(path).bytes(),
    writeBytes: (path, bytes) => writeFile(path, bytes, FileMode.Truncate),
    appendBytes: (path, bytes) => writeFile(path, bytes, FileMode.Append),
    overwriteBytes: (path, offset, bytes) =>
      runWrite(() => writeThroughHandle(getFile(path), bytes, FileMode.ReadWrite, offset)),
    moveFile: (sourcePath, destinationPath) => moveToPath(getFile(sourcePath), destinationPath),
    copyFile: (sourcePath, destinationPath) =>
      runWrite(() =>
        getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
      ),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
    async clearTemporaryFiles() {
      deleteIfPresent(new Directory(Paths.document, TEMPORARY_DIRECTORY));
      for (const name of MODULE_CACHE_DIRECTORIES) {
        deleteIfPresent(new Directory(Paths.cache, name));
      }
    },
    // The type omits the null that iOS can return.
    getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
    async adoptFile(uri, extension) {
      const path = getTemporaryPath(`${createUuid()}.${extension}`);
      await moveToPath(new File(uri), path);
      return path;
    },
  };
}
