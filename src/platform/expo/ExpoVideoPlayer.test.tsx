import { render, screen } from '@testing-library/react-native';
import { VideoView } from 'expo-video';

import { ExpoVideoPlayer } from './ExpoVideoPlayer';

const mockPlayer = { allowsExternalPlayback: true, pause: jest.fn() };

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer(_source: unknown, setUpPlayer: (player: unknown) => void) {
    setUpPlayer(mockPlayer);
    return mockPlayer;
  },
}));

it('turns off every way for a frame to leave the app', () => {
  render(<ExpoVideoPlayer uri="file:///clip.mov" isActive />);

  expect(mockPlayer.allowsExternalPlayback).toBe(false);
  expect(screen.UNSAFE_getByType(VideoView).props).toMatchObject({
    allowsPictureInPicture: false,
    allowsVideoFrameAnalysis: false,
  });
});

it('pauses when it becomes inactive', () => {
  render(<ExpoVideoPlayer uri="file:///clip.mov" isActive />);
  expect(mockPlayer.pause).not.toHaveBeenCalled();

  screen.rerender(<ExpoVideoPlayer uri="file:///clip.mov" isActive={false} />);

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});
