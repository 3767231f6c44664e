import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Menu } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { isAligned } from '../../models/alignment';
import {
  formatInterval,
  getCaptions,
  MODE_NAMES,
  SIDES,
  type ComparisonSummary,
} from '../../models/comparison';

const THUMBNAIL_GAP = 2;
const THUMBNAIL_ASPECT_RATIO = 4 / 3;

interface ComparisonCardProps {
  summary: ComparisonSummary;
  title: string;
  width: number;
  onOpen: () => void;
  onPresent: () => void;
  onDelete: () => void;
}

export function ComparisonCard({
  summary,
  title,
  width,
  onOpen,
  onPresent,
  onDelete,
}: ComparisonCardProps): ReactElement {
  const { comparison } = summary;
  const thumbnailWidth = (width - THUMBNAIL_GAP) / 2;
  const thumbnailSize = { width: thumbnailWidth, height: thumbnailWidth / THUMBNAIL_ASPECT_RATIO };
  const captions = getCaptions(summary);
  const detail = [
    MODE_NAMES[comparison.mode],
    formatInterval(summary),
    isAligned(comparison) && 'aligned',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View className="overflow-hidden rounded-card bg-card" style={{ width }}>
      <Touchable
        aria-label={`Open comparison, ${title}, ${captions.a.date} and ${captions.b.date}, ${detail}`}
        onPress={onOpen}
      >
        <View className="flex-row justify-between">
          {SIDES.map((side) => (
            <Thumbnail
              key={side}
              item={summary[side]}
              size={thumbnailSize}
              className="rounded-none"
            >
              <Badge
                variant="glass"
                label={captions[side].date}
                className="absolute bottom-2 left-2"
              />
            </Thumbnail>
          ))}
        </View>
        <View className="py-3 pl-4 pr-12">
          <Text variant="subhead" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" tone="secondary" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <View className="absolute bottom-2 right-1">
        <Menu
          label="Comparison options"
          items={[
            { label: 'Present', icon: 'present', onPress: onPresent },
            { label: 'Delete comparison', icon: 'trash', isDestructive: true, onPress: onDelete },
          ]}
        >
          {(openMenu) => (
            <IconButton
              icon="more"
              label={`Options for the comparison of ${title}`}
              variant="plain"
              tone="secondary"
              onPress={openMenu}
            />
          )}
        </Menu>
      </View>
    </View>
  );
}
