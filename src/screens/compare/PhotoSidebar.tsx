import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Text } from '../../components/text/Text';
import type { PairIds, Side } from '../../models/comparison';
import type { MediaPreview } from '../../models/records';
import { PhotoPicker } from './PhotoPicker';

const SIDE_OPTIONS = [
  { value: 'a', label: 'Choose A' },
  { value: 'b', label: 'Choose B' },
] as const;

interface PhotoSidebarProps {
  photos: MediaPreview[];
  ids: PairIds;
  onSelect: (side: Side, mediaId: string) => void;
  onSwap: () => void;
}

export function PhotoSidebar({ photos, ids, onSelect, onSwap }: PhotoSidebarProps): ReactElement {
  const [side, setSide] = useState<Side>('b');
  return (
    <View className="w-[276px] overflow-hidden rounded-card bg-card">
      <View className="flex-row items-center justify-between pl-4 pr-1 pt-1">
        <Text role="heading" variant="headline">
          Photos
        </Text>
        <IconButton icon="swap" label="Swap A and B" variant="plain" onPress={onSwap} />
      </View>
      <SegmentedControl
        label="Photo to replace"
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
        className="mx-3"
      />
      <PhotoPicker photos={photos} ids={ids} onSelect={(mediaId) => onSelect(side, mediaId)} />
    </View>
  );
}
