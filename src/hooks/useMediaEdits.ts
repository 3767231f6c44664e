import type { CaptureTimeInput } from '../models/recordedTime';
import { rotatePhoto, setCaptureTime } from '../services/media/editMediaItem';
import { useAction, type Action } from './useAction';

export function useRotatePhoto(): Action<[mediaId: string], void> {
  return useAction('Could not rotate the photo', rotatePhoto);
}

export function useSetCaptureTime(): Action<[mediaId: string, input: CaptureTimeInput], void> {
  return useAction('Could not change the capture time', setCaptureTime);
}
