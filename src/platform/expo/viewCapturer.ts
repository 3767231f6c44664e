import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import { getTemporaryPath } from '../../models/filePaths';
import type { FileStore, ViewCapturer } from '../types';

const JPEG_QUALITY = 0.95;

export function createViewCapturer(
  files: Pick<FileStore, 'writeBytes'>,
  createUuid: () => string,
): ViewCapturer {
  return {
    async captureView(view, format) {
      const base64 = await captureRef(view, {
        format,
        quality: JPEG_QUALITY,
        // The library's own temporary file can be in external storage, where a purge misses it.
        result: 'base64',
        // Without this, iOS can return a blank image for a large view.
        useRenderInContext: true,
      });
      const path = getTemporaryPath(`${createUuid()}.${format}`);
      await files.writeBytes(path, toByteArray(base64));
      return path;
    },
  };
}
