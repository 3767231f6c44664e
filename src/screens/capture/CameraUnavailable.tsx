import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraAccess } from './useCameraAccess';

/** Explains why there is no preview. With permission and no error, the window is too small. */
export function CameraUnavailable({ access }: { access: CameraAccess }): ReactElement {
  const { systemSettings } = usePlatform();

  if (access.error) {
    return (
      <ErrorState
        title="The camera did not start"
        message="Another app may be using it. The photos that you have taken are kept."
        onRetry={access.requestAccess}
      />
    );
  }
  if (access.permission === 'undetermined')
    return <Skeleton className="mx-4 mb-8 flex-1 rounded-card" />;
  if (access.permission === 'granted') {
    return (
      <EmptyState
        icon="fullScreen"
        title="Use the full screen"
        message="iPad turns the camera off in Split View, Slide Over and smaller windows. Make Sameframe fill the screen to continue."
      />
    );
  }
  return (
    <EmptyState
      icon="cameraOff"
      title="Camera access is off"
      message="Sameframe needs the camera to photograph your patients. The pictures stay in the app, apart from your photo library."
      action={{
        label: 'Open Settings',
        icon: 'settings',
        onPress: () => systemSettings.openAppSettings(),
      }}
    >
      {access.permission === 'denied' && (
        <Button variant="plain" label="Ask again" className="mt-2" onPress={access.requestAccess} />
      )}
    </EmptyState>
  );
}
