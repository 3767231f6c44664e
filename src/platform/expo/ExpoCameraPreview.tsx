import { Mutex } from 'async-mutex';
import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppError } from '../../models/errors';
import { clampValue } from '../../models/geometry';
import type { CameraHandle, CameraPreviewProps } from '../types';
import { runWrite } from './nativeErrors';
import type { NativeFiles } from './types';

/** Android holds `maxFileSize` in a 32-bit field, and treats 0 as unlimited. */
const MAX_RECORDING_BYTE_COUNT = 2 ** 31 - 1;

/** The photo is encoded again when it is normalized, so this first pass keeps nearly everything. */
const CAPTURE_QUALITY = 0.98;

/** iOS rejects a photo while the previous one is being exposed, so rapid shots queue. */
const shutterMutex = new Mutex();

export function ExpoCameraPreview({
  ref,
  files,
  kind,
  facing,
  flashMode,
  isAudioEnabled,
  onReady,
  onError,
}: CameraPreviewProps & { files: NativeFiles }): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const isRecordingRef = useRef(false);
  const isUpsideDownRef = useRef(false);
  const isIos = Platform.OS === 'ios';

  useImperativeHandle(ref, (): CameraHandle => {
    function getView(): CameraView {
      if (!viewRef.current) throw new Error('The camera view is not mounted');
      return viewRef.current;
    }

    return {
      async takePhoto() {
        // With `exif` or `skipProcessing`, Android leaves the pixels unrotated.
        const { uri, width, height } = await runWrite(() =>
          shutterMutex.runExclusive(() =>
            getView().takePictureAsync({ quality: CAPTURE_QUALITY, imageType: 'jpg' }),
          ),
        );
        // Upside down, iOS crops along the wrong axis and loses the top and bottom of the preview.
        if (isUpsideDownRef.current && width > height) {
          throw new AppError(
            'invalid-input',
            `A portrait preview gave a ${width}x${height} photo`,
            {
              userMessage:
                'The device is upside down, so the photo was cut off and not saved. Turn it around and try again.',
            },
          );
        }
        return files.adoptFile(uri, 'jpg');
      },
      async recordVideo(maxByteCount) {
        // On iOS a concurrent `recordAsync` never settles.
        if (isRecordingRef.current) throw new Error('A recording is already in progress');
        isRecordingRef.current = true;
        try {
          const maxFileSize = clampValue(Math.floor(maxByteCount), 1, MAX_RECORDING_BYTE_COUNT);
          const video = await runWrite(() =>
            getView().recordAsync(isIos ? { maxFileSize, codec: 'avc1' } : { maxFileSize }),
          );
          if (!video) throw new Error('The recording ended without a file');
          return await files.adoptFile(video.uri, isIos ? 'mov' : 'mp4');
        } finally {
          isRecordingRef.current = false;
        }
      },
      stopRecording: () => viewRef.current?.stopRecording(),
    };
  }, [files, isIos]);

  return (
    <CameraView
      // iOS calls `onCameraReady` once per mount.
      key={`${kind}-${facing}`}
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode={kind === 'photo' ? 'picture' : 'video'}
      facing={facing}
      // Applies to saved files only; a mirrored file would swap left and right.
      mirror={false}
      flash={kind === 'photo' ? flashMode : 'off'}
      enableTorch={kind === 'video' && flashMode === 'on'}
      mute={kind === 'photo' || !isAudioEnabled}
      ratio="4:3"
      pictureSize={isIos && kind === 'photo' ? 'Photo' : undefined}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={({ orientation }) => {
        isUpsideDownRef.current = orientation === 'portraitUpsideDown';
      }}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
