import { createStore, promisifyRequest } from 'idb-keyval';

import type { ByteRange } from '../../src/platform/types';

export const FILE_DATABASE_NAME = 'sameframe-files';

/**
 * Files in IndexedDB. A file is a sequence of blobs keyed by `[path, offset]`, so an append writes
 * only the new bytes. `public/fileServiceWorker.js` reads the same database.
 */
export interface BlobStore {
  getByteCount(path: string): Promise<number | null>;
  /** Rejects when the file does not exist. */
  readBlob(path: string, range?: ByteRange): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  appendBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(prefix: string): Promise<string[]>;
}

type ChunkKey = [path: string, offset: number];

interface Chunk {
  offset: number;
  blob: Blob;
}

function getChunkKeyRange(path: string, firstOffset = 0, lastOffset = Infinity): IDBKeyRange {
  return IDBKeyRange.bound([path, firstOffset], [path, lastOffset]);
}

/** Returns the last chunk that starts at or before `offset`, or null when there is no file. */
async function findChunk(
  store: IDBObjectStore,
  path: string,
  offset: number,
): Promise<Chunk | null> {
  const cursor = await promisifyRequest(
    store.openCursor(getChunkKeyRange(path, 0, offset), 'prev'),
  );
  return cursor && { offset: (cursor.key as ChunkKey)[1], blob: cursor.value };
}

async function findByteCount(store: IDBObjectStore, path: string): Promise<number | null> {
  const lastChunk = await findChunk(store, path, Infinity);
  return lastChunk && lastChunk.offset + lastChunk.blob.size;
}

export function createBlobStore(): BlobStore {
  const runTransaction = createStore(FILE_DATABASE_NAME, 'chunks');

  function commitWrite(write: (store: IDBObjectStore) => unknown): Promise<void> {
    return runTransaction('readwrite', async (store) => {
      await write(store);
      await promisifyRequest(store.transaction);
    });
  }

  return {
    getByteCount: (path) => runTransaction('readonly', (store) => findByteCount(store, path)),

    readBlob: (path, range) =>
      runTransaction('readonly', async (store) => {
        const { offset, length } = range ?? { offset: 0, length: Number.MAX_SAFE_INTEGER };
        const firstChunk = await findChunk(store, path, offset);
        if (!firstChunk) {
          throw new Error(`File "${path}" does not exist`);
        }
        const keyRange = getChunkKeyRange(path, firstChunk.offset, offset + length);
        const blobs: Blob[] = await promisifyRequest(store.getAll(keyRange));
        const start = offset - firstChunk.offset;
        return new Blob(blobs).slice(start, start + length);
      }),

    writeBlob: (path, blob) =>
      commitWrite((store) => {
        store.delete(getChunkKeyRange(path));
        store.put(blob, [path, 0]);
      }),

    appendBlob: (path, blob) =>
      commitWrite(async (store) => {
        store.put(blob, [path, (await findByteCount(store, path)) ?? 0]);
      }),

    deleteBlob: (path) => commitWrite((store) => store.delete(getChunkKeyRange(path))),

    listPaths: (prefix) =>
      runTransaction('readonly', async (store) => {
        const keyRange = IDBKeyRange.bound([prefix], [`${prefix}\uffff`]);
        const keys = (await promisifyRequest(store.getAllKeys(keyRange))) as ChunkKey[];
        return [...new Set(keys.map(([path]) => path))];
      }),
  };
}
