import { hex } from '@scure/base';

import { CHUNK_BYTES } from '../../protocol/limits';
import type { MediaPart } from '../../protocol/media';
import { selectMediaItem } from '../db/queries/mediaItems';
import {
  selectUploadItems,
  updateUploadJob,
  type TransferQueue,
  type UploadItem,
  type UploadJobChanges,
} from '../db/queries/transfers';
import { addCompletedCount, setTransferProgress } from './activity';
import { encryptPart } from './encryption';
import { getHttpStatus, getRefusalReason, HTTP_STATUS, isRefusal } from './failures';
import { CONCURRENCY_BY_QUEUE, countChunks } from './parts';
import { settleAll } from './promises';
import type { SyncSession } from './session';

async function uploadPart(
  session: SyncSession,
  mediaId: string,
  part: MediaPart,
  plaintext: Uint8Array,
): Promise<void> {
  const ciphertext = await encryptPart(session.cipher, mediaId, part, plaintext);
  const sha256 = hex.encode(await session.platform.crypto.computeSha256(ciphertext));
  await session.api.uploadPart(mediaId, part, ciphertext, sha256);
}

function listMissingChunks({ byteCount }: UploadItem, storedParts: MediaPart[]): number[] {
  const storedPartSet = new Set(storedParts);
  const indexes = Array.from({ length: countChunks(byteCount) }, (_value, index) => index);
  return indexes.filter((index) => !storedPartSet.has(index));
}

/** An item without a thumbnail goes on without one; other devices make theirs from the original. */
async function uploadThumbnail(session: SyncSession, item: UploadItem): Promise<UploadJobChanges> {
  const { api, database, platform } = session;
  const storedParts = await api.listParts(item.id);
  if (!storedParts.includes('thumbnail')) {
    await session.waitForThumbnails();
    const path = (await selectMediaItem(database.reader, item.id))?.thumbUri;
    if (path && (await platform.files.getByteCount(path)) !== null) {
      await uploadPart(session, item.id, 'thumbnail', await platform.files.readBytes(path));
    }
  }
  return listMissingChunks(item, storedParts).length > 0 ? { queue: item.kind } : null;
}

/** Sends the chunks that the server does not list, so it resumes with no state on the device. */
async function uploadOriginal(session: SyncSession, item: UploadItem): Promise<UploadJobChanges> {
  const { files } = session.platform;
  if (!item.fileUri || (await files.getByteCount(item.fileUri)) !== item.byteCount) {
    return { refusalReason: 'file_damaged' };
  }
  const missingChunks = listMissingChunks(item, await session.api.listParts(item.id));
  for (const [sentCount, index] of missingChunks.entries()) {
    const progress = 1 - (missingChunks.length - sentCount) / countChunks(item.byteCount);
    setTransferProgress(session.activity, item.id, progress);
    const chunk = await files.readBytes(item.fileUri, {
      offset: index * CHUNK_BYTES,
      length: CHUNK_BYTES,
    });
    await uploadPart(session, item.id, index, chunk);
  }
  return null;
}

async function runUpload(
  session: SyncSession,
  item: UploadItem,
  queue: TransferQueue,
): Promise<UploadJobChanges> {
  try {
    return await (queue === 'thumbnail'
      ? uploadThumbnail(session, item)
      : uploadOriginal(session, item));
  } catch (error) {
    if (getHttpStatus(error) === HTTP_STATUS.gone) return null;
    if (isRefusal(error)) return { refusalReason: getRefusalReason(error) };
    // A purge on this device deletes the file in mid-upload.
    if (!(await selectMediaItem(session.database.reader, item.id))) return null;
    throw error;
  } finally {
    setTransferProgress(session.activity, item.id, null);
  }
}

async function runUploadJob(
  session: SyncSession,
  item: UploadItem,
  queue: TransferQueue,
): Promise<void> {
  const changes = await runUpload(session, item, queue);
  await session.commitProgress((transaction) => updateUploadJob(transaction, item, changes));
  if (changes === null) addCompletedCount(session.activity, 1);
}

export async function drainUploadQueue(session: SyncSession, queue: TransferQueue): Promise<void> {
  const selectItems = () =>
    selectUploadItems(session.database.reader, queue, CONCURRENCY_BY_QUEUE[queue]);
  for (let items = await selectItems(); items.length > 0; items = await selectItems()) {
    await settleAll(items.map((item) => runUploadJob(session, item, queue)));
  }
}
