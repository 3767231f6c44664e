import { getMaxRecordingByteCount, LOW_SPACE_BYTE_COUNT } from '../../models/capture';
import { formatByteCount, formatCount } from '../../models/text';
import type { AppPlatform } from '../../platform/types';
import { confirmAction, showAlert } from '../../stores/dialogStore';

const MAX_LISTED_VIEW_COUNT = 9;

/** Resolves to true when a recording may start. */
export async function confirmRecordingSpace(freeByteCount: number | null): Promise<boolean> {
  if (freeByteCount === null || freeByteCount >= LOW_SPACE_BYTE_COUNT) return true;
  if (getMaxRecordingByteCount(freeByteCount) === 0) {
    await showAlert({
      title: 'No space for video',
      message: 'Free some space on this device and try again.',
    });
    return false;
  }
  return confirmAction({
    title: 'Storage is almost full',
    message: `Only ${formatByteCount(freeByteCount)} is free. If space runs out, recording stops and the video is kept.`,
    confirmLabel: 'Record anyway',
  });
}

/** Resolves to true when the microphone may be used. Otherwise it offers the system's settings. */
export async function requestMicrophone({ camera, systemSettings }: AppPlatform): Promise<boolean> {
  if ((await camera.requestPermission('microphone')) === 'granted') return true;
  const opensSettings = await confirmAction({
    title: 'Microphone access is off',
    message:
      'Sameframe needs the microphone only to record sound. You can still record silent video.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (opensSettings) await systemSettings.openAppSettings();
  return false;
}

export function confirmMissingViews(labels: string[]): Promise<boolean> {
  const unlistedCount = labels.length - MAX_LISTED_VIEW_COUNT;
  const list = labels.slice(0, MAX_LISTED_VIEW_COUNT).join(', ');
  return confirmAction({
    title: `${formatCount(labels.length, 'view is', 'views are')} missing`,
    message: `Not taken: ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`,
    confirmLabel: 'Finish anyway',
    cancelLabel: 'Keep shooting',
  });
}
