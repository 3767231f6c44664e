import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Icon } from '../../components/icons/Icon';
import { CheckboxMark } from '../../components/inputs/CheckboxMark';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { formatCaptureTime, formatDuration } from '../../models/dates';
import type { MediaPreview } from '../../models/records';

interface MediaTileProps {
  item: MediaPreview;
  locationName: string | undefined;
  width: number;
  /** Undefined outside Select mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

export function MediaTile({
  item,
  locationName,
  width,
  isChecked,
  onPress,
}: MediaTileProps): ReactElement {
  const isVideo = item.kind === 'video';
  const caption = [locationName, item.viewName].filter(Boolean).join(' · ');
  const label = [
    isVideo ? 'Video' : 'Photo',
    caption,
    formatCaptureTime(item),
    item.isAnnotated && 'annotated',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      haptic={isChecked === undefined ? 'none' : 'selection'}
      onPress={onPress}
      className="gap-1"
      style={{ width }}
    >
      <Thumbnail item={item} size={{ width, height: Math.round(width * 0.75) }}>
        {isChecked && (
          <View className="absolute inset-0 rounded-thumbnail border-[3px] border-action" />
        )}
        {isChecked !== undefined && (
          <CheckboxMark isChecked={isChecked} variant="photo" className="absolute right-2 top-2" />
        )}
        <View className="absolute bottom-1.5 right-1.5">
          {isVideo && (
            <Badge variant="glass" icon="play" label={formatDuration(item.durationSec ?? 0)} />
          )}
          {item.isAnnotated && (
            <View className="h-6 w-6 items-center justify-center rounded-full bg-black/60">
              <Icon name="edit" size={14} tone="white" />
            </View>
          )}
        </View>
      </Thumbnail>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}
