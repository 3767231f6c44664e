import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import type { Printer } from '../types';
import { hasNativeErrorCode, runWrite } from './nativeErrors';
import type { NativeFiles, TrackPrompt } from './types';

const DIALOG_TIMEOUT_MILLISECONDS = 3000;

/** Resolves when the app's state changes, or after the timeout. */
function waitForDialog(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', stopWaiting);
    const timer = setTimeout(stopWaiting, DIALOG_TIMEOUT_MILLISECONDS);

    function stopWaiting(): void {
      subscription.remove();
      clearTimeout(timer);
      resolve();
    }
  });
}

async function openPrintDialog(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
  // Android resolves before its dialog pauses the app, which would then lock.
  if (Platform.OS === 'android' && AppState.currentState === 'active') await waitForDialog();
}

export function createPrinter(files: NativeFiles, trackPrompt: TrackPrompt): Printer {
  return {
    async renderPdf(html, { width, height }) {
      // `margins` works on iOS only, so pages set their own padding in CSS.
      const { uri } = await runWrite(() => printToFileAsync({ html, width, height }));
      return files.adoptFile(uri, 'pdf');
    },
    printHtml: (html) => trackPrompt(() => openPrintDialog(html)),
  };
}
