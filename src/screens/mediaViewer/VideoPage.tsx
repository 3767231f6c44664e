import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '../../components/media/Photo';
import { fitSize } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { usePlatform } from '../../platform/PlatformContext';
import type { PageProps } from './PhotoPage';

/** Only the current page holds a player; a neighbour shows the video's thumbnail. */
export function VideoPage({
  item,
  positionLabel,
  size,
  isActive,
}: PageProps & { item: MediaItem }): ReactElement {
  const { files, VideoPlayer } = usePlatform();
  const isFocused = useIsFocused();
  return (
    <View
      role="group"
      aria-label={`Video ${positionLabel}`}
      className="items-center justify-center"
      style={size}
    >
      {isActive && item.fileUri ? (
        <VideoPlayer uri={files.getUri(item.fileUri)} isActive={isFocused} style={size} />
      ) : (
        <Photo item={{ ...item, fileUri: null }} size={fitSize(item, size)} />
      )}
    </View>
  );
}
