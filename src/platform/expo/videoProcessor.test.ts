import { createVideoPlayer } from 'expo-video';

import { createNativeFilesStub } from '../../../test/platform/adapterStubs';
import { encodeJpeg } from './imageProcessor';
import { createVideoProcessor } from './videoProcessor';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('./imageProcessor', () => ({ encodeJpeg: jest.fn() }));

const files = createNativeFilesStub();
const videos = createVideoProcessor(files);

function startExtraction() {
  const listeners = new Map<string, (payload: object) => void>();
  const frame = { release: jest.fn() };
  const player = {
    addListener: (event: string, listener: (payload: object) => void) =>
      listeners.set(event, listener),
    replaceAsync: async () => undefined,
    generateThumbnailsAsync: jest.fn(async () => [frame]),
    release: jest.fn(),
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  const emitEvent = (event: string, payload: object) => listeners.get(event)?.(payload);
  return { extraction: videos.extractFrame('clip.mov', 512), player, frame, emitEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('generates the frame only after the video has loaded', async () => {
  const { extraction, player, frame, emitEvent } = startExtraction();
  emitEvent('sourceLoad', { videoSource: null });
  await jest.advanceTimersByTimeAsync(1000);
  expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();

  emitEvent('sourceLoad', { videoSource: {} });
  await extraction;

  expect(encodeJpeg).toHaveBeenCalledWith(files, frame, 512);
});

it('releases the player and the frame', async () => {
  const { extraction, player, frame, emitEvent } = startExtraction();

  emitEvent('sourceLoad', { videoSource: {} });
  await extraction;

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(frame.release).toHaveBeenCalledTimes(1);
});

it('rejects a video that fails to load and releases the player', async () => {
  const { extraction, player, emitEvent } = startExtraction();

  emitEvent('statusChange', { status: 'error', error: { message: 'Unsupported' } });

  await expect(extraction).rejects.toMatchObject({ code: 'unreadable-file' });
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('rejects a video that never loads', async () => {
  const { extraction } = startExtraction();

  jest.runOnlyPendingTimers();

  await expect(extraction).rejects.toMatchObject({ code: 'unreadable-file' });
});
