import { render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

import { createNativeFilesStub, runPromptUntracked } from '../../../test/platform/adapterStubs';
import type { CameraHandle, CameraPreviewProps } from '../types';
import { createCamera } from './camera';

const mockView = { takePictureAsync: jest.fn(), recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
    CameraView: function MockCameraView({
      ref,
      onCameraReady,
    }: {
      ref: unknown;
      onCameraReady: () => void;
    }) {
      useImperativeHandle(ref, () => mockView);
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

const isIos = Platform.OS === 'ios';
const files = createNativeFilesStub();
const camera = createCamera(files, runPromptUntracked);
const handleRef = createRef<CameraHandle>();
const onReady = jest.fn();

function Preview(props: Partial<CameraPreviewProps>) {
  return (
    <camera.Preview
      ref={handleRef}
      kind="photo"
      facing="back"
      flashMode="off"
      isAudioEnabled={false}
      onReady={onReady}
      onError={jest.fn()}
      {...props}
    />
  );
}

function getViewProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockView.takePictureAsync.mockResolvedValue({ uri: 'cache/shot.jpg', width: 4032, height: 3024 });
  mockView.recordAsync.mockResolvedValue({ uri: 'cache/clip' });
});

describe('photos', () => {
  it('saves a front-camera photo unmirrored', () => {
    render(<Preview facing="front" />);

    expect(getViewProps()).toMatchObject({ facing: 'front', mirror: false });
  });

  it('previews the full 4:3 frame in the orientation that the device is held in', () => {
    render(<Preview />);

    expect(getViewProps()).toMatchObject({
      ratio: '4:3',
      pictureSize: isIos ? 'Photo' : undefined,
      responsiveOrientationWhenOrientationLocked: true,
    });
  });

  it('takes a processed JPEG without EXIF and moves it out of the cache', async () => {
    render(<Preview />);

    expect(await handleRef.current?.takePhoto()).toBe('tmp/adopted.jpg');
    expect(mockView.takePictureAsync).toHaveBeenCalledWith({ quality: 0.98, imageType: 'jpg' });
    expect(files.adoptFile).toHaveBeenCalledWith('cache/shot.jpg', 'jpg');
  });

  it('queues rapid shots, which iOS would reject', async () => {
    let isExposing = false;
    mockView.takePictureAsync.mockImplementation(async () => {
      if (isExposing) throw new Error('Camera is not ready yet');
      isExposing = true;
      await Promise.resolve();
      isExposing = false;
      return { uri: 'cache/shot.jpg' };
    });
    render(<Preview />);

    await Promise.all([1, 2, 3].map(() => handleRef.current?.takePhoto()));

    expect(files.adoptFile).toHaveBeenCalledTimes(3);
  });

  it('refuses a photo that was cropped along the wrong axis upside down', async () => {
    render(<Preview />);

    getViewProps().onResponsiveOrientationChanged({ orientation: 'portraitUpsideDown' });

    await expect(handleRef.current?.takePhoto()).rejects.toMatchObject({
      userMessage: expect.stringContaining('upside down'),
    });
  });

  it.each([{ kind: 'video' }, { facing: 'front' }] as const)('is ready again after %j', (props) => {
    render(<Preview />);

    screen.rerender(<Preview {...props} />);

    expect(onReady).toHaveBeenCalledTimes(2);
  });
});

describe('videos', () => {
  it.each([true, false])('is muted unless audio is enabled (%s)', (isAudioEnabled) => {
    render(<Preview kind="video" isAudioEnabled={isAudioEnabled} />);

    expect(getViewProps().mute).toBe(!isAudioEnabled);
  });

  it('uses the torch instead of the flash', () => {
    render(<Preview kind="video" flashMode="on" />);

    expect(getViewProps()).toMatchObject({ flash: 'off', enableTorch: true });
  });

  it("records H.264 in the system's container", async () => {
    render(<Preview kind="video" />);

    expect(await handleRef.current?.recordVideo(1000)).toBe(`tmp/adopted.${isIos ? 'mov' : 'mp4'}`);
    expect(mockView.recordAsync).toHaveBeenCalledWith({
      maxFileSize: 1000,
      codec: isIos ? 'avc1' : undefined,
    });
  });

  it.each([
    [64e9, 2_147_483_647],
    [0, 1],
  ])('turns a limit of %d bytes into %d', async (maxByteCount, maxFileSize) => {
    render(<Preview kind="video" />);

    await handleRef.current?.recordVideo(maxByteCount);

    expect(mockView.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ maxFileSize }));
  });

  it('refuses a second recording while one runs', async () => {
    render(<Preview kind="video" />);
    const firstRecording = handleRef.current?.recordVideo(1000);

    await expect(handleRef.current?.recordVideo(1000)).rejects.toThrow('already in progress');
    await firstRecording;
  });
});

describe('availability', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps %s with canAskAgain %s to %s', async (status, canAskAgain, expectedStatus) => {
    (ExpoCamera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue({ status, canAskAgain });

    expect(await camera.getPermission('camera')).toBe(expectedStatus);
  });

  it('requests the microphone permission separately', async () => {
    (ExpoCamera.requestMicrophonePermissionsAsync as jest.Mock).mockResolvedValue({
      status: 'granted',
    });

    expect(await camera.requestPermission('microphone')).toBe('granted');
  });

  it.each([
    [1180, true],
    [590, !isIos],
  ])('in a window %d points wide, availability is %s', (width, isAvailable) => {
    const screenSize = { width: 1180, height: 820, scale: 2, fontScale: 1 };
    Dimensions.set({ screen: screenSize, window: { ...screenSize, width } });

    expect(camera.isAvailableInWindow()).toBe(isAvailable);
  });
});
