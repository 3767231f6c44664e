import type { ComponentType, Ref } from 'react';

import type { CameraFacing, FlashMode, MediaKind } from '../../models/media';

/** `blocked` means that the system does not ask again, so only its settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type CameraPermission = 'camera' | 'microphone';

export interface CameraHandle {
  /** Returns the temporary path of an unmirrored JPEG, which may carry an EXIF orientation. */
  takePhoto(): Promise<string>;
  /**
   * Records until `stopRecording` is called or the file reaches `maxByteCount`. Returns the
   * temporary path of a `.mov` or `.mp4` file.
   */
  recordVideo(maxByteCount: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  kind: MediaKind;
  facing: CameraFacing;
  flashMode: FlashMode;
  isAudioEnabled: boolean;
  /** Called at least once after mounting and after each change of `kind` or `facing`. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Fills its parent, which must be exactly 4:3 or 3:4. The front preview is mirrored. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(permission: CameraPermission): Promise<PermissionStatus>;
  requestPermission(permission: CameraPermission): Promise<PermissionStatus>;
  /** Returns false in a reduced iPad window, where the system withholds the camera. */
  isAvailableInWindow(): boolean;
}

export interface MotionSensor {
  /**
   * Reports the clockwise roll of the interface from level, in degrees from -45 to 45, or null
   * while the device lies flat. Returns the function that unsubscribes.
   */
  subscribeToRoll(listener: (rollDegrees: number | null) => void): () => void;
}
