import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findViewShot, type Shot } from '../../models/capture';
import { hasErrorCode } from '../../models/errors';
import type { ServiceContext } from '../context';
import { saveShot } from './saveShot';

export interface CaptureQueue {
  /** The shots of this launch, oldest first. */
  store: StoreApi<{ shots: Shot[] }>;
  /**
   * Resolves when the shot is `saved`, or `failed` with its file kept. Rejects only with
   * `free-cap-reached`, and then drops the shot.
   */
  addShot(shot: Pick<Shot, 'file' | 'details' | 'viewKey'>): Promise<void>;
  /** A shot that no longer fits under the free cap stays `failed`. */
  retryFailedShots(): Promise<void>;
  discardFailedShots(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Saves shots in order and one at a time, because normalizing decodes a photo at full size. */
export function createCaptureQueue(context: ServiceContext): CaptureQueue {
  const store = createStore<{ shots: Shot[] }>(() => ({ shots: [] }));
  const mutex = new Mutex();

  function updateShot(id: string, changes: Partial<Shot>): void {
    store.setState(({ shots }) => ({
      shots: shots.map((shot) => (shot.id === id ? { ...shot, ...changes } : shot)),
    }));
  }

  /** A file that cannot be deleted now is temporary, so the next launch deletes it. */
  function deleteCameraFile({ file }: Shot): Promise<void> {
    return context.platform.files.deleteFile(file.path).catch(() => undefined);
  }

  function dropShot(shot: Shot): Promise<void> {
    store.setState(({ shots }) => ({ shots: shots.filter(({ id }) => id !== shot.id) }));
    return deleteCameraFile(shot);
  }

  function findReplacedMediaId({ id, viewKey }: Shot): string | undefined {
    if (viewKey === null) return undefined;
    const { shots } = store.getState();
    const earlierShots = shots.slice(
      0,
      shots.findIndex((shot) => shot.id === id),
    );
    return findViewShot(earlierShots, viewKey)?.mediaId;
  }

  async function storeShot(shot: Shot): Promise<void> {
    const mediaId = await saveShot(context, shot, findReplacedMediaId(shot));
    updateShot(shot.id, { status: 'saved', mediaId });
    await deleteCameraFile(shot);
  }

  function listFailedShots(): Shot[] {
    return store.getState().shots.filter((shot) => shot.status === 'failed');
  }

  function retryShot(shot: Shot): Promise<void> {
    updateShot(shot.id, { status: 'saving' });
    return mutex.runExclusive(() =>
      storeShot(shot).catch((error) => updateShot(shot.id, { status: 'failed', error })),
    );
  }

  return {
    store,
    addShot(fields) {
      const shot: Shot = { ...fields, id: context.platform.crypto.createUuid(), status: 'saving' };
      store.setState(({ shots }) => ({ shots: [...shots, shot] }));
      return mutex.runExclusive(() =>
        storeShot(shot).catch(async (error) => {
          if (!hasErrorCode(error, 'free-cap-reached')) {
            return updateShot(shot.id, { status: 'failed', error });
          }
          await dropShot(shot);
          throw error;
        }),
      );
    },
    async retryFailedShots() {
      await Promise.all(listFailedShots().map(retryShot));
    },
    async discardFailedShots() {
      await Promise.all(listFailedShots().map(dropShot));
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
