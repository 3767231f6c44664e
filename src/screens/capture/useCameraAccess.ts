import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import type { PermissionStatus } from '../../platform/types';

export interface CameraAccess {
  /** `undetermined` while it is being checked or asked for. */
  permission: PermissionStatus;
  error: unknown;
  reportFailure: (error: unknown) => void;
  /** Clears `error`, and requests the permission where the system still allows that. */
  requestAccess: () => Promise<void>;
}

/** Requests the camera permission on first use, and checks again on every return from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const { camera, lifecycle } = usePlatform();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    camera
      .getPermission('camera')
      .then((status) => (status === 'undetermined' ? camera.requestPermission('camera') : status))
      .then(setPermission, setError);
    return lifecycle.subscribeToState((state) => {
      if (state === 'active') camera.getPermission('camera').then(setPermission, setError);
    });
  }, [camera, lifecycle]);

  function requestAccess(): Promise<void> {
    setError(null);
    return camera.requestPermission('camera').then(setPermission, setError);
  }

  return { permission, error, reportFailure: setError, requestAccess };
}
