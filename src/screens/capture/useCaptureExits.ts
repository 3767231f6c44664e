import { StackActions, useNavigation } from '@react-navigation/native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCaptureQueue } from '../../hooks/useCaptureQueue';
import { findViewShot } from '../../models/capture';
import { confirmMissingViews } from './prompts';
import type { CameraControls } from './useCamera';
import type { CaptureSession } from './useCaptureSession';

interface CaptureExits {
  closeScreen: () => Promise<void>;
  /** Names the missing views first. A repeated visit continues to its review. */
  finishSession: () => Promise<void>;
  openItem: (mediaId: string) => Promise<void>;
}

/** The ways out of Capture. Each lets the camera deliver its files first. */
export function useCaptureExits(
  patientId: string,
  camera: CameraControls,
  { plan, views }: CaptureSession,
): CaptureExits {
  const navigation = useNavigation();
  const queue = useCaptureQueue();

  async function closeScreen(): Promise<void> {
    await camera.finishCapturing();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function finishSession(): Promise<void> {
    if (!plan) return closeScreen();
    await camera.finishCapturing();
    await queue.waitUntilIdle();
    const { shots } = queue.store.getState();
    const missingLabels = views
      .filter((view) => !findViewShot(shots, view.viewKey))
      .map((view) => view.label);
    if (!navigation.isFocused()) return;
    if (missingLabels.length > 0 && !(await confirmMissingViews(missingLabels))) return;

    const mediaIds = views.flatMap((view) => findViewShot(shots, view.viewKey)?.mediaId ?? []);
    if (plan.seriesId !== null || mediaIds.length === 0) return closeScreen();
    navigation.dispatch(StackActions.replace('FollowUpReview', { patientId, mediaIds }));
  }

  async function openItem(mediaId: string): Promise<void> {
    await camera.finishCapturing();
    navigation.navigate('MediaViewer', { patientId, mediaId });
  }

  useAndroidBack(true, closeScreen);
  return { closeScreen, finishSession, openItem };
}
