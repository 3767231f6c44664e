import { useRef } from 'react';
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { reportError } from '../../hooks/reportError';
import { useCaptureQueue, useShots } from '../../hooks/useCaptureQueue';
import { usePlan } from '../../hooks/useSettings';
import type { CapturedFile, CaptureTags, ShotDetails } from '../../models/capture';
import { createCaptureTime } from '../../models/dates';
import type { MediaKind } from '../../models/media';
import { usePlatform } from '../../platform/PlatformContext';
import { openPaywall } from '../../stores/paywallStore';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { confirmRecordingSpace } from './prompts';
import type { CameraControls } from './useCamera';
import type { CaptureSession } from './useCaptureSession';

interface ShutterOptions extends Pick<ShotDetails, 'patientId' | 'visitId'> {
  kind: MediaKind;
  camera: CameraControls;
  session: CaptureSession;
  onMissingTags: () => void;
}

interface Shutter {
  /** Returns at once, so the next press never waits for a save. */
  pressShutter: () => void;
  /** The opacity of the cover that blinks over the preview for each photo. */
  blinkOpacity: SharedValue<number>;
  /** How many more items fit once the queued ones are saved. */
  remainingCapacity: number;
}

export function useShutter({
  patientId,
  visitId,
  kind,
  camera,
  session,
  onMissingTags,
}: ShutterOptions): Shutter {
  const { clock, files, lifecycle } = usePlatform();
  const queue = useCaptureQueue();
  const savingCount = useShots().filter((shot) => shot.status === 'saving').length;
  const remainingCapacity = Math.max(
    0,
    (usePlan().data?.remainingCapacity ?? Infinity) - savingCount,
  );
  const blinkOpacity = useSharedValue(0);
  const isRecorderBusyRef = useRef(false);
  const { tags: chosenTags, ...settings } = session.settings;
  const view = kind === 'photo' ? session.currentView : undefined;

  function bindDetails(tags: CaptureTags): ShotDetails {
    const viewName = view?.viewName ?? null;
    return {
      patientId,
      visitId,
      viewName,
      ...tags,
      ...settings,
      ...createCaptureTime(clock.getTime()),
    };
  }

  function queueShot(file: CapturedFile, details: ShotDetails): void {
    queue
      .addShot({ file, details, viewKey: view?.viewKey ?? null })
      .catch(() => openPaywall('cap'));
  }

  async function capturePhoto(tags: CaptureTags): Promise<void> {
    const details = bindDetails(tags);
    blinkOpacity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: MOTION_DURATION_MS })),
    );
    await camera.takePhoto((file) => queueShot(file, details));
    // The next view may switch the camera or the flash, so it waits for the exposure.
    if (view) session.leaveView(view);
  }

  async function captureVideo(tags: CaptureTags): Promise<void> {
    if (isRecorderBusyRef.current) return;
    isRecorderBusyRef.current = true;
    try {
      const freeByteCount = await files.getFreeByteCount();
      if (!(await confirmRecordingSpace(freeByteCount)) || lifecycle.getState() !== 'active')
        return;
      const details = bindDetails(tags);
      await camera.recordVideo(freeByteCount, (file) => queueShot(file, details));
    } finally {
      isRecorderBusyRef.current = false;
    }
  }

  function pressShutter(): void {
    if (camera.recordingStartedAt !== null) return void camera.finishCapturing();
    const isRetake = view?.shot !== undefined;
    if (remainingCapacity === 0 && !isRetake) return openPaywall('cap');
    if (!chosenTags) return onMissingTags();
    if (kind === 'photo') {
      capturePhoto(chosenTags).catch((error) => reportError('The photo was not taken', error));
    } else {
      captureVideo(chosenTags).catch((error) => reportError('The video was not recorded', error));
    }
  }

  return { pressShutter, blinkOpacity, remainingCapacity };
}
