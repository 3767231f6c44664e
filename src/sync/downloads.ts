import {
  selectDownloadPage,
  selectIdsWithoutOriginal,
  type TransferQueue,
} from '../db/queries/transfers';
import { downloadNextChunk, downloadThumbnail } from './downloadParts';
import { CONCURRENCY_BY_QUEUE } from './parts';
import { settleAll } from './promises';
import type { SyncSession } from './session';

interface Downloader {
  /** Tries each item of `queue` once. One that the server does not have yet is passed over. */
  drainQueue(queue: TransferQueue): Promise<void>;
  /** Downloads the originals that `getRequestedIds` names, asking it again before every chunk. */
  drainRequests(getRequestedIds: () => string[]): Promise<void>;
}

export function createDownloader(session: SyncSession): Downloader {
  const { reader } = session.database;
  const activeChunks = new Map<string, Promise<boolean>>();
  const drainedServerStates = new Map<TransferQueue, string>();

  /** A queue and a request for the same item share each chunk, so it is appended once. */
  function advanceDownload(mediaId: string): Promise<boolean> {
    const chunk =
      activeChunks.get(mediaId) ??
      downloadNextChunk(session, mediaId).finally(() => activeChunks.delete(mediaId));
    activeChunks.set(mediaId, chunk);
    return chunk;
  }

  async function downloadFile(mediaId: string, queue: TransferQueue): Promise<void> {
    if (queue === 'thumbnail') return downloadThumbnail(session, mediaId);
    let hasMoreChunks = true;
    while (hasMoreChunks) hasMoreChunks = await advanceDownload(mediaId);
  }

  return {
    async drainQueue(queue) {
      // Every part upload advances the checkpoint, so until then the missing parts stay missing.
      const serverState = `${session.api.getCheckpoint()} ${session.state.cursor}`;
      if (drainedServerStates.get(queue) === serverState) return;
      let beforeRowId: number | undefined = Number.MAX_SAFE_INTEGER;
      while (beforeRowId !== undefined) {
        const page = await selectDownloadPage(reader, queue, {
          beforeRowId,
          limit: CONCURRENCY_BY_QUEUE[queue],
        });
        await settleAll(page.map(({ id }) => downloadFile(id, queue)));
        beforeRowId = page.at(-1)?.rowId;
      }
      drainedServerStates.set(queue, serverState);
    },

    async drainRequests(getRequestedIds) {
      const finishedIds = new Set<string>();
      async function selectNextId(): Promise<string | undefined> {
        const ids = getRequestedIds().filter((id) => !finishedIds.has(id));
        return ids.length === 0 ? undefined : (await selectIdsWithoutOriginal(reader, ids))[0];
      }
      for (let mediaId = await selectNextId(); mediaId; mediaId = await selectNextId()) {
        if (!(await advanceDownload(mediaId))) finishedIds.add(mediaId);
      }
    },
  };
}
