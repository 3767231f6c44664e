import { Zip, ZipPassThrough } from 'fflate';

import { throwIfCancelled } from '../../models/errors';
import type { FileStore } from '../../platform/types';
import { yieldToEventLoop } from '../../sync/promises';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Await each call before the next. */
export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** `onChunk` receives the length of each chunk that was copied. */
  addFile(name: string, sourcePath: string, onChunk?: (byteCount: number) => void): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Streams an archive to `path`, holding one chunk in memory. Entries are stored, because photos and
 * videos are already compressed. fflate switches to ZIP64 past 4 GB.
 */
export function createZipWriter(files: FileStore, path: string, signal: AbortSignal): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await files.appendBytes(path, chunk);
    // File access is synchronous on a phone, where Cancel would otherwise never be handled.
    await yieldToEventLoop();
    throwIfCancelled(signal);
  }

  function startEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    return entry;
  }

  return {
    addBytes(name, bytes) {
      startEntry(name).push(bytes, true);
      return flushChunks();
    },
    async addFile(name, sourcePath, onChunk) {
      const entry = startEntry(name);
      for (let offset = 0, isLastChunk = false; !isLastChunk; offset += CHUNK_BYTE_COUNT) {
        const chunk = await files.readBytes(sourcePath, { offset, length: CHUNK_BYTE_COUNT });
        isLastChunk = chunk.length < CHUNK_BYTE_COUNT;
        entry.push(chunk, isLastChunk);
        await flushChunks();
        onChunk?.(chunk.length);
      }
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
