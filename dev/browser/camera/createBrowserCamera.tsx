import type { ReactElement } from 'react';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Camera, CameraPreviewProps } from '../../../src/platform/types';
import { getSamplePhotoUri } from '../../samples/samplePhotoUris';
import type { BrowserFileStore } from '../files';
import type { SimulationStore } from '../simulation';
import { SimulatedPreview } from './SimulatedPreview';
import { WebcamPreview } from './WebcamPreview';

async function detectWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.kind === 'videoinput');
}

export async function createBrowserCamera(
  files: BrowserFileStore,
  simulation: SimulationStore,
): Promise<Camera> {
  const hasWebcam = await detectWebcam();

  function Preview(props: CameraPreviewProps): ReactElement {
    const { cameraSource, cameraScene } = useStore(simulation);
    const [isWebcamUsable, setIsWebcamUsable] = useState(hasWebcam);
    // Remounting reports readiness again after a change of kind or facing.
    const key = `${props.kind}-${props.facing}`;
    return cameraSource === 'webcam' && isWebcamUsable ? (
      <WebcamPreview key={key} {...props} files={files} onError={() => setIsWebcamUsable(false)} />
    ) : (
      <SimulatedPreview
        key={key}
        {...props}
        files={files}
        sceneUri={getSamplePhotoUri(cameraScene)}
      />
    );
  }

  return {
    Preview,
    isAvailableInWindow: () => true,
    getPermission: async (permission) => simulation.getState()[`${permission}Permission`],
    async requestPermission(permission) {
      const key = `${permission}Permission` as const;
      const { [key]: status, permissionAnswer } = simulation.getState();
      if (status === 'granted' || status === 'blocked') {
        return status;
      }
      simulation.setState({ [key]: permissionAnswer });
      return permissionAnswer;
    },
  };
}
