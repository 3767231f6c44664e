import type { ReactElement } from 'react';
import { useRef, useState } from 'react';

import type { CameraPreviewProps } from '../../../src/platform/types';
import { createDrawingContext, drawCovering, encodeJpeg } from '../canvas';
import type { BrowserFileStore } from '../files';
import { FILL_PARENT, getPhotoSize } from './previewLayout';
import type { FrameSource } from './useCameraHandle';
import { useCameraHandle } from './useCameraHandle';

/** Crops enough of the scene that no pose shows its edge. */
const ZOOM = 1.1;
const MAX_SHIFT_FRACTION = 0.02;
const MAX_ROTATION_RADIANS = 0.025;

interface SimulatedPreviewProps extends CameraPreviewProps {
  files: BrowserFileStore;
  sceneUri: string;
}

/** A hand-held offset that varies smoothly with `phase`. Shifts are fractions of the frame. */
function getPose(phase: number): { x: number; y: number; rotation: number } {
  return {
    x: MAX_SHIFT_FRACTION * Math.sin(2.1 * phase + 1),
    y: MAX_SHIFT_FRACTION * Math.sin(1.3 * phase + 2),
    rotation: MAX_ROTATION_RADIANS * Math.sin(1.7 * phase + 0.5),
  };
}

function drawScene(
  context: CanvasRenderingContext2D,
  scene: HTMLImageElement,
  phase: number,
): void {
  const { width, height } = context.canvas;
  const { x, y, rotation } = getPose(phase);
  context.resetTransform();
  context.translate(width * (0.5 + x), height * (0.5 + y));
  context.rotate(rotation);
  context.scale(ZOOM, ZOOM);
  context.translate(-width / 2, -height / 2);
  drawCovering(context, scene, { width: scene.naturalWidth, height: scene.naturalHeight });
}

/** Shows a sample photo as the camera's view. The pose changes after each shot. */
export function SimulatedPreview({
  ref,
  files,
  sceneUri,
  facing,
  onReady,
  onError,
}: SimulatedPreviewProps): ReactElement {
  const image = useRef<HTMLImageElement>(null);
  const [shotCount, setShotCount] = useState(0);

  function getFrameSource(): FrameSource {
    const scene = image.current;
    if (!scene) {
      throw new Error('The simulated preview is not mounted');
    }
    const previewSize = getPhotoSize(scene);
    const startTime = performance.now();
    return {
      previewSize,
      drawFrame: (context) =>
        drawScene(context, scene, shotCount + (performance.now() - startTime) / 2000),
      async takeJpeg() {
        await scene.decode();
        const context = createDrawingContext(previewSize);
        drawScene(context, scene, shotCount);
        setShotCount((count) => count + 1);
        return encodeJpeg(context.canvas);
      },
      getAudioTracks: async () => [],
    };
  }

  useCameraHandle(ref, files, getFrameSource);

  const { x, y, rotation } = getPose(shotCount);
  const mirroring = `scaleX(${facing === 'front' ? -1 : 1})`;
  const pose = `translate(${x * 100}%, ${y * 100}%) rotate(${rotation}rad) scale(${ZOOM})`;
  return (
    <div style={{ ...FILL_PARENT, overflow: 'hidden' }}>
      <img
        ref={image}
        src={sceneUri}
        alt=""
        draggable={false}
        style={{ ...FILL_PARENT, transform: `${mirroring} ${pose}` }}
        onLoad={() => onReady()}
        onError={() => onError(new Error(`The scene "${sceneUri}" did not load`))}
      />
    </div>
  );
}
