import type { Size } from '../../../src/models/geometry';
import { fitSize } from '../../../src/models/geometry';
import { createDrawingContext } from '../canvas';

const FRAMES_PER_SECOND = 15;
const MAX_FRAME_SIZE = { width: 960, height: 960 };
const CHUNK_INTERVAL_MILLISECONDS = 500;

/** The header and the first fragment. A file with fewer chunks has no frame. */
const MIN_CHUNK_COUNT = 2;

/** Chromium builds without H.264 record VP9 into the same container. */
const MIME_TYPES = ['video/mp4;codecs=avc1', 'video/mp4'];

export interface RecordingOptions {
  /** Any size with the aspect ratio of the preview. */
  previewSize: Size;
  drawFrame: (context: CanvasRenderingContext2D) => void;
  audioTracks: MediaStreamTrack[];
  maxByteCount: number;
  stopSignal: AbortSignal;
}

/** MediaRecorder leaves the duration in the `mvhd` box at 0; a phone's camera fills it in. */
async function writeDuration(video: Blob, durationSeconds: number): Promise<Blob> {
  const header = await video.slice(0, 256).arrayBuffer();
  const view = new DataView(header);
  const versionOffset = new TextDecoder('latin1').decode(header).indexOf('mvhd') + 4;
  const isVersion1 = view.getUint8(versionOffset) === 1;
  const timescaleOffset = versionOffset + (isVersion1 ? 20 : 12);
  // The low 32 bits of the duration, which is 64 bits wide in version 1.
  const durationOffset = timescaleOffset + (isVersion1 ? 8 : 4);
  view.setUint32(durationOffset, Math.round(durationSeconds * view.getUint32(timescaleOffset)));
  return new Blob([header, video.slice(header.byteLength)]);
}

/** Records an MP4 until `stopSignal` aborts or the next chunk would exceed `maxByteCount`. */
export async function recordVideo(options: RecordingOptions): Promise<Blob> {
  const { previewSize, drawFrame, audioTracks, maxByteCount, stopSignal } = options;
  const context = createDrawingContext(fitSize(previewSize, MAX_FRAME_SIZE));
  const videoTracks = context.canvas.captureStream().getVideoTracks();
  const stream = new MediaStream([...videoTracks, ...audioTracks]);
  const recorderOptions = {
    mimeType: MIME_TYPES.find((mimeType) => MediaRecorder.isTypeSupported(mimeType)),
    // An MP4 fragment, and so a chunk, ends only at a key frame.
    videoKeyFrameIntervalDuration: CHUNK_INTERVAL_MILLISECONDS,
  };
  const recorder = new MediaRecorder(stream, recorderOptions);
  const chunks: Blob[] = [];
  const startTime = performance.now();
  let endTime = startTime;
  let byteCount = 0;

  function stopWhenDone(): void {
    if (chunks.length >= MIN_CHUNK_COUNT && (stopSignal.aborted || byteCount > maxByteCount)) {
      recorder.stop();
    }
  }

  recorder.ondataavailable = ({ data }) => {
    byteCount += data.size;
    if (data.size > 0 && (byteCount <= maxByteCount || chunks.length < MIN_CHUNK_COUNT)) {
      chunks.push(data);
      endTime = performance.now();
    }
    stopWhenDone();
  };
  stopSignal.onabort = stopWhenDone;

  const frameTimer = setInterval(() => drawFrame(context), 1000 / FRAMES_PER_SECOND);
  try {
    await new Promise((resolve, reject) => {
      recorder.onstop = resolve;
      recorder.onerror = ({ error }) => reject(error);
      recorder.start(CHUNK_INTERVAL_MILLISECONDS);
    });
    return await writeDuration(new Blob(chunks), (endTime - startTime) / 1000);
  } finally {
    clearInterval(frameTimer);
    stream.getTracks().forEach((track) => track.stop());
  }
}
