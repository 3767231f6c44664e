import { CHUNK_BYTES } from '../../protocol/limits';
import type { TransferQueue } from '../db/queries/transfers';

/** Originals move one at a time, so that each part meets the request timeout on a slow link. */
export const CONCURRENCY_BY_QUEUE: Record<TransferQueue, number> = {
  thumbnail: 4,
  photo: 1,
  video: 1,
};

export function countChunks(byteCount: number): number {
  return Math.max(Math.ceil(byteCount / CHUNK_BYTES), 1);
}
