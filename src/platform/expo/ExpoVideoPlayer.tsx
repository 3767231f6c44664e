import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';

import type { VideoPlayerProps } from '../types';

/** AirPlay, Live Text, picture in picture and full screen are off: the lock covers none of them. */
export function ExpoVideoPlayer({ uri, isActive, style }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri }, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
  });

  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);

  return (
    <VideoView
      player={player}
      style={style}
      contentFit="contain"
      nativeControls
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: false }}
      // Android's default surface ignores the clipping and transforms of a pager.
      surfaceType="textureView"
    />
  );
}
