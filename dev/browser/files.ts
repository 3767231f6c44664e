import { AppError } from '../../src/models/errors';
import { getTemporaryPath, TEMPORARY_DIRECTORY } from '../../src/models/filePaths';
import type { FileStore } from '../../src/platform/types';
import type { BlobStore } from './blobStore';
import { createBlobStore } from './blobStore';
import type { SimulationStore } from './simulation';

/** The other stand-ins exchange blobs, which keeps large files out of the JavaScript heap. */
export interface BrowserFileStore extends FileStore, Pick<BlobStore, 'readBlob' | 'listPaths'> {
  /** Returns the path of the new file. */
  writeTemporaryFile(blob: Blob, extension: string): Promise<string>;
}

export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}

export async function getBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves when `public/fileServiceWorker.js` answers this page's requests. */
async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      registration.active?.postMessage('claim');
    });
  }
}

export async function createBrowserFileStore(
  simulation: SimulationStore,
): Promise<BrowserFileStore> {
  const blobStore = createBlobStore();
  await startFileServiceWorker();

  function assertFreeSpace(path: string, byteCount: number): void {
    const { freeByteCount } = simulation.getState();
    if (byteCount > freeByteCount) {
      throw new AppError(
        'storage-full',
        `Writing ${byteCount} bytes to "${path}" exceeds freeByteCount ${freeByteCount}`,
      );
    }
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    assertFreeSpace(path, blob.size);
    await blobStore.writeBlob(path, blob);
  }

  async function deleteDirectory(path: string): Promise<void> {
    const filePaths = await blobStore.listPaths(`${path}/`);
    await Promise.all(filePaths.map(blobStore.deleteBlob));
  }

  return {
    deleteDirectory,
    clearTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
    readBlob: blobStore.readBlob,
    listPaths: blobStore.listPaths,
    getByteCount: blobStore.getByteCount,
    deleteFile: blobStore.deleteBlob,
    getUri: (path) => `${location.origin}/app-files/${encodeURIComponent(path)}`,
    getFreeByteCount: async () => simulation.getState().freeByteCount,
    readBytes: async (path, range) => getBlobBytes(await blobStore.readBlob(path, range)),
    writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),

    async writeTemporaryFile(blob, extension) {
      const path = getTemporaryPath(`${crypto.randomUUID()}.${extension}`);
      await writeBlob(path, blob);
      return path;
    },

    async appendBytes(path, bytes) {
      assertFreeSpace(path, bytes.length);
      await blobStore.appendBlob(path, createBlob(bytes));
    },

    async overwriteBytes(path, offset, bytes) {
      const file = await blobStore.readBlob(path);
      const parts = [file.slice(0, offset), createBlob(bytes), file.slice(offset + bytes.length)];
      await blobStore.writeBlob(path, new Blob(parts));
    },

    async moveFile(sourcePath, destinationPath) {
      await blobStore.writeBlob(destinationPath, await blobStore.readBlob(sourcePath));
      await blobStore.deleteBlob(sourcePath);
    },

    async copyFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await blobStore.readBlob(sourcePath));
    },
  };
}
