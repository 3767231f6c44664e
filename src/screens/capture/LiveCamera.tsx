import { useCallback, useEffect, type ReactElement } from 'react';

import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraPreviewProps } from '../../platform/types';
import { LevelLine } from './LevelLine';

interface LiveCameraProps extends Omit<CameraPreviewProps, 'onReady'> {
  /** Must keep its identity. Called with false on unmount. */
  onReadyChange: (isReady: boolean) => void;
}

/** Everything that uses power: the preview, the motion sensor and the wake lock. */
export function LiveCamera({ onReadyChange, ...previewProps }: LiveCameraProps): ReactElement {
  const { camera } = usePlatform();
  const reportReady = useCallback(() => onReadyChange(true), [onReadyChange]);
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  useKeepScreenOn();

  return (
    <>
      <camera.Preview {...previewProps} onReady={reportReady} />
      <LevelLine />
    </>
  );
}
