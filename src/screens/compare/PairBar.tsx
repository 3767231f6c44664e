import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import type { PairIds, Side } from '../../models/comparison';
import { formatDate, getCaptureDate } from '../../models/dates';
import type { MediaPreview } from '../../models/records';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { SideMark } from './SideMark';

interface PairBarProps {
  photos: MediaPreview[];
  ids: PairIds;
  onPick: (side: Side) => void;
  onSwap: () => void;
}

/** Names the two photos and opens their picker, in a window too narrow for the sidebar. */
export function PairBar({ photos, ids, onPick, onSwap }: PairBarProps): ReactElement {
  function renderButton(side: Side, mediaId: string): ReactElement {
    const photo = photos.find(({ id }) => id === mediaId);
    const label = photo ? formatDate(getCaptureDate(photo)) : 'Choose';
    return (
      <Touchable
        aria-label={`Photo ${side.toUpperCase()}, ${label}`}
        onPress={() => onPick(side)}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 rounded-full bg-card px-2.5"
      >
        <SideMark side={side} />
        <Text
          variant="subhead"
          weight="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          className="flex-1"
        >
          {label}
        </Text>
        <Icon name="chevronDown" size={14} tone="tertiary" />
      </Touchable>
    );
  }

  return (
    <View className="w-full max-w-sheet flex-row items-center self-center">
      {renderButton('a', ids.mediaAId)}
      <IconButton icon="swap" label="Swap A and B" variant="plain" onPress={onSwap} />
      {renderButton('b', ids.mediaBId)}
    </View>
  );
}
