import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { useRef } from 'react';

import type { CameraPreviewProps } from '../../../src/platform/types';
import { createDrawingContext, drawCovering, encodeJpeg, getVideoSize } from '../canvas';
import type { BrowserFileStore } from '../files';
import { FILL_PARENT, getPhotoSize } from './previewLayout';
import type { FrameSource } from './useCameraHandle';
import { useCameraHandle } from './useCameraHandle';

interface WebcamPreviewProps extends CameraPreviewProps {
  files: BrowserFileStore;
}

/**
 * expo-camera, corrected for three differences from a phone: it saves the whole frame rather than
 * the previewed part, mirrors every desktop webcam, and reports readiness before the first frame.
 */
export function WebcamPreview({
  ref,
  files,
  facing,
  isAudioEnabled,
  onReady,
  onError,
}: WebcamPreviewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const cameraView = useRef<CameraView>(null);

  function getFrameSource(): FrameSource {
    const camera = cameraView.current;
    const video = container.current?.querySelector('video');
    if (!camera || !video) {
      throw new Error('The webcam preview is not mounted');
    }
    const previewSize = getPhotoSize(video);
    return {
      previewSize,
      drawFrame: (context) => drawCovering(context, video, getVideoSize(video)),
      async takeJpeg() {
        const { uri } = await camera.takePictureAsync({ imageType: 'jpg' });
        const frame = await createImageBitmap(await (await fetch(uri)).blob());
        const context = createDrawingContext(previewSize);
        drawCovering(context, frame, frame);
        frame.close();
        return encodeJpeg(context.canvas);
      },
      async getAudioTracks() {
        return isAudioEnabled
          ? (await navigator.mediaDevices.getUserMedia({ audio: true })).getAudioTracks()
          : [];
      },
    };
  }

  useCameraHandle(ref, files, getFrameSource);

  return (
    <div ref={container} data-webcam style={FILL_PARENT} onCanPlayThroughCapture={() => onReady()}>
      <style>{`[data-webcam] video { transform: scaleX(${facing === 'front' ? -1 : 1}) !important }`}</style>
      <CameraView
        ref={cameraView}
        facing={facing}
        style={{ flex: 1 }}
        onMountError={({ message }) => onError(new Error(message))}
      />
    </div>
  );
}
