import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { Dimensions, Platform } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps, PermissionStatus } from '../types';
import { ExpoCameraPreview } from './ExpoCameraPreview';
import type { NativeFiles, TrackPrompt } from './types';

function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function getPermission(permission: CameraPermission): Promise<PermissionResponse> {
  return permission === 'camera'
    ? ExpoCamera.getCameraPermissionsAsync()
    : ExpoCamera.getMicrophonePermissionsAsync();
}

function requestPermission(permission: CameraPermission): Promise<PermissionResponse> {
  return permission === 'camera'
    ? ExpoCamera.requestCameraPermissionsAsync()
    : ExpoCamera.requestMicrophonePermissionsAsync();
}

function getArea(dimension: 'window' | 'screen'): number {
  const { width, height } = Dimensions.get(dimension);
  return width * height;
}

export function createCamera(files: NativeFiles, trackPrompt: TrackPrompt): Camera {
  function Preview(props: CameraPreviewProps) {
    return <ExpoCameraPreview {...props} files={files} />;
  }

  return {
    Preview,
    getPermission: async (permission) => toPermissionStatus(await getPermission(permission)),
    requestPermission: async (permission) =>
      toPermissionStatus(await trackPrompt(() => requestPermission(permission))),
    // Areas are compared because the two sizes change at different times during a rotation.
    isAvailableInWindow: () => Platform.OS !== 'ios' || getArea('window') >= getArea('screen'),
  };
}
