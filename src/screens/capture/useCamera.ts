import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import {
  getCameraFrameSize,
  getMaxRecordingByteCount,
  RESERVED_BYTE_COUNT,
  type CapturedFile,
} from '../../models/capture';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraHandle } from '../../platform/types';
import { showToast } from '../../stores/toastStore';
import { useLayout } from '../../theme/useLayout';

const SPACE_CHECK_INTERVAL_MS = 2000;

const STOP_MESSAGES = {
  limit: 'Recording stopped at the size limit. The video is kept.',
  space: 'Recording stopped because space ran out. The video is kept.',
  lifecycle: 'Recording stopped when you left Sameframe. The video is kept.',
};

type StopReason = keyof typeof STOP_MESSAGES | 'user';

type FileListener = (file: CapturedFile) => void;

export interface CameraControls {
  /** Null unless a recording is running. */
  recordingStartedAt: number | null;
  takePhoto: (onFile: FileListener) => Promise<void>;
  /** Resolves when the recording ends, for any reason. */
  recordVideo: (freeByteCount: number | null, onFile: FileListener) => Promise<void>;
  /**
   * Stops a recording and resolves when every `onFile` has been called. Await it before the
   * preview unmounts or switches, because the native view then drops what it has not delivered.
   */
  finishCapturing: () => Promise<void>;
}

export function useCamera(handleRef: RefObject<CameraHandle | null>): CameraControls {
  const { clock, files, lifecycle } = usePlatform();
  const { isLandscape } = useLayout();
  const pendingFilesRef = useRef<Promise<unknown>>(Promise.resolve());
  const recordingRef = useRef<{ stopReason: StopReason | null }>(null);
  const [recordingStartedAt, setRecordingStartedAt] = useState<number | null>(null);

  async function runCapture(
    capture: (handle: CameraHandle) => Promise<CapturedFile>,
    onFile: FileListener,
  ): Promise<void> {
    if (!handleRef.current) throw new Error('The camera preview is not mounted');
    const delivery = capture(handleRef.current).then(onFile);
    pendingFilesRef.current = Promise.allSettled([pendingFilesRef.current, delivery]);
    await delivery;
  }

  function stopRecording(reason: StopReason): void {
    if (!recordingRef.current || recordingRef.current.stopReason) return;
    recordingRef.current.stopReason = reason;
    handleRef.current?.stopRecording();
  }

  async function recordVideo(
    handle: CameraHandle,
    freeByteCount: number | null,
  ): Promise<CapturedFile> {
    const maxByteCount = getMaxRecordingByteCount(freeByteCount);
    const isLimitedBySpace = maxByteCount < getMaxRecordingByteCount(null);
    const recording = { stopReason: null as StopReason | null };
    const startedAt = clock.getTime();
    recordingRef.current = recording;
    setRecordingStartedAt(startedAt);
    try {
      const path = await handle.recordVideo(maxByteCount);
      const reason = recording.stopReason ?? (isLimitedBySpace ? 'space' : 'limit');
      if (reason !== 'user') showToast({ message: STOP_MESSAGES[reason] });
      const durationSec = (clock.getTime() - startedAt) / 1000;
      return { kind: 'video', path, estimate: { ...getCameraFrameSize(isLandscape), durationSec } };
    } finally {
      recordingRef.current = null;
      setRecordingStartedAt(null);
    }
  }

  const interruptRecording = useEffectEvent(stopRecording);

  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state !== 'active') interruptRecording('lifecycle');
      }),
    [lifecycle],
  );

  // Other writers, such as sync, can use up the space that the recording's limit counted on.
  useEffect(() => {
    if (recordingStartedAt === null) return;
    const timer = setInterval(async () => {
      const freeByteCount = await files.getFreeByteCount();
      if ((freeByteCount ?? Infinity) < RESERVED_BYTE_COUNT) interruptRecording('space');
    }, SPACE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [files, recordingStartedAt]);

  return {
    recordingStartedAt,
    takePhoto: (onFile) =>
      runCapture(async (handle) => ({ kind: 'photo', path: await handle.takePhoto() }), onFile),
    recordVideo: (freeByteCount, onFile) =>
      runCapture((handle) => recordVideo(handle, freeByteCount), onFile),
    async finishCapturing() {
      stopRecording('user');
      await pendingFilesRef.current;
    },
  };
}
