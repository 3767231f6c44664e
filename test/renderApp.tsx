import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { App } from '../src/App';
import type { AppPlatform, CameraPreviewProps, DatePickerProps } from '../src/platform/types';
import type { ServiceContext } from '../src/services/context';
import { closeLibrary, openLibrary } from '../src/services/openLibrary';
import type { TestContext } from './createTestContext';
import { writeTestPhoto } from './factories';
import { createNodePlatform, type NodePlatform } from './platform/createNodePlatform';

export type ScreenTestPlatform = NodePlatform & AppPlatform;

const platforms: ScreenTestPlatform[] = [];

afterAll(() => platforms.forEach((platform) => platform.deleteDirectory()));

function DatePicker({ value, accessibilityLabel, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** The Node platform, with the views that only screens use. Tests may replace any member. */
export function createScreenTestPlatform(): ScreenTestPlatform {
  const nodePlatform = createNodePlatform();
  const writePhoto = () => writeTestPhoto({ platform: nodePlatform });

  function Preview({ ref, onReady, kind, facing }: CameraPreviewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      takePhoto: writePhoto,
      recordVideo: () => Promise.reject(new Error('The test camera records no video')),
      stopRecording: () => undefined,
    }));
    useEffect(() => onReady(), [onReady, kind, facing]);
    return <View testID="camera-preview" />;
  }

  const platform: ScreenTestPlatform = {
    ...nodePlatform,
    camera: {
      Preview,
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      isAvailableInWindow: () => true,
    },
    motion: { subscribeToRoll: () => () => undefined },
    viewCapturer: { captureView: writePhoto },
    DatePicker,
    VideoPlayer: () => <View testID="video-player" />,
  };
  platforms.push(platform);
  return platform;
}

interface RenderOptions<Seed> {
  platform?: ScreenTestPlatform;
  /** Fills the library before the app launches. */
  seedLibrary?: (context: TestContext) => Promise<Seed>;
}

/** Launches the whole app over real SQLite and resolves when its library is open. */
export async function renderApp<Seed>({
  platform = createScreenTestPlatform(),
  seedLibrary,
}: RenderOptions<Seed> = {}): Promise<{ context: TestContext; seed: Seed | undefined }> {
  const seedContext = { ...(await openLibrary(platform)), platform };
  const seed = await seedLibrary?.(seedContext);
  await closeLibrary(seedContext);

  const handleReady = jest.fn<void, [ServiceContext]>();
  render(<App platform={platform} onReady={handleReady} />);
  const context = await waitFor(() => {
    const [openContext] = handleReady.mock.calls[0] ?? [];
    if (!openContext) throw new Error('The library is not open');
    return openContext;
  });
  return { context: { ...context, platform }, seed };
}

/** Jest performs no layout, so a view that measures itself stays empty until this is called. */
export function reportLayouts(width = 390, height = 520): void {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist: jest.fn() };
  const views = screen.UNSAFE_root.findAll(
    (node: { type: unknown; props: object }) => node.type === 'View' && 'onLayout' in node.props,
  );
  act(() => {
    for (const view of views) view.props.onLayout?.(event);
  });
}
