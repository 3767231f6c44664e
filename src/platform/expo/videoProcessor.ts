import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { AppError } from '../../models/errors';
import type { VideoProcessor } from '../types';
import { encodeJpeg } from './imageProcessor';
import type { NativeFiles } from './types';

const LOAD_TIMEOUT_MILLISECONDS = 20_000;

/** iOS generates no thumbnail before `sourceLoad`. Releasing `player` removes the listeners. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Loading timed out')), LOAD_TIMEOUT_MILLISECONDS);
    player.addListener('sourceLoad', ({ videoSource }) => {
      if (videoSource) resolve();
    });
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(error?.message));
    });
    player.replaceAsync({ uri }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function generateFirstFrame(uri: string, maxEdgeLength: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await loadVideo(player, uri);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: maxEdgeLength,
      maxHeight: maxEdgeLength,
    });
    if (!frame) throw new Error('The video has no frame');
    return frame;
  } catch (error) {
    throw new AppError('unreadable-file', 'The video cannot be decoded', { cause: error });
  } finally {
    player.release();
  }
}

export function createVideoProcessor(files: NativeFiles): VideoProcessor {
  return {
    async extractFrame(path, maxEdgeLength) {
      const frame = await generateFirstFrame(files.getUri(path), maxEdgeLength);
      try {
        return await encodeJpeg(files, frame, maxEdgeLength);
      } finally {
        frame.release();
      }
    },
  };
}
