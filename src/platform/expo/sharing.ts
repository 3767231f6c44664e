import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';
import type { NativeFiles, TrackPrompt } from './types';

/** The file is not deleted here: on Android the recipient may read it after the sheet closes. */
export function createSharing(files: NativeFiles, trackPrompt: TrackPrompt): Sharing {
  let isSheetOpen = false;

  return {
    async shareFile(path, { mimeType, anchor }) {
      // A second sheet crashes an iPad and rejects on Android.
      if (isSheetOpen) return;
      isSheetOpen = true;
      try {
        await trackPrompt(() => shareAsync(files.getUri(path), { mimeType, anchor }));
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
