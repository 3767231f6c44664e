import type { Ref } from 'react';
import { useEffect, useImperativeHandle, useRef } from 'react';

import type { CameraHandle } from '../../../src/platform/types';
import type { BrowserFileStore } from '../files';
import type { RecordingOptions } from './recordVideo';
import { recordVideo } from './recordVideo';

/** Unmirrored pictures with the aspect ratio of the preview. */
export interface FrameSource extends Pick<RecordingOptions, 'previewSize' | 'drawFrame'> {
  takeJpeg(): Promise<Blob>;
  getAudioTracks(): Promise<MediaStreamTrack[]>;
}

export function useCameraHandle(
  ref: Ref<CameraHandle>,
  files: BrowserFileStore,
  getFrameSource: () => FrameSource,
): void {
  const recording = useRef<AbortController>(null);

  useEffect(() => () => recording.current?.abort(), []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      return files.writeTemporaryFile(await getFrameSource().takeJpeg(), 'jpg');
    },
    async recordVideo(maxByteCount) {
      recording.current = new AbortController();
      const stopSignal = recording.current.signal;
      const { previewSize, drawFrame, getAudioTracks } = getFrameSource();
      const audioTracks = await getAudioTracks();
      const video = await recordVideo({
        previewSize,
        drawFrame,
        audioTracks,
        maxByteCount,
        stopSignal,
      });
      return files.writeTemporaryFile(video, 'mp4');
    },
    stopRecording: () => recording.current?.abort(),
  }));
}
