import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Touchable } from '../../components/buttons/Touchable';
import { PercentLabel } from '../../components/inputs/PercentLabel';
import { Slider } from '../../components/inputs/Slider';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { formatDate, getCaptureDate } from '../../models/dates';
import type { MediaItem } from '../../models/records';
import { MAX_FONT_SCALE } from '../../theme/tokens';

const THUMBNAIL_SIZE = { width: 36, height: 36 };

interface ReferenceBarProps {
  reference: MediaItem;
  opacity: SharedValue<number>;
  onPress: () => void;
}

export function ReferenceBar({ reference, opacity, onPress }: ReferenceBarProps): ReactElement {
  const date = formatDate(getCaptureDate(reference));
  return (
    <View className="w-full max-w-[420px] flex-row items-center gap-3 rounded-full border border-glass-border bg-glass pl-1.5 pr-3.5">
      <Touchable
        aria-label={`Reference from ${date}, change`}
        onPress={onPress}
        className="min-h-[46px] flex-row items-center gap-2.5"
      >
        <Thumbnail item={reference} size={THUMBNAIL_SIZE} className="rounded-full" />
        <View>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            Reference
          </Text>
          <Text variant="footnote" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {date}
          </Text>
        </View>
      </Touchable>
      <Slider value={opacity} label="Reference opacity" variant="glass" className="flex-1" />
      <PercentLabel value={opacity} />
    </View>
  );
}
