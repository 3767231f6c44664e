import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Button } from '../buttons/Button';
import type { PressHandler } from '../buttons/usePressHandler';
import { Text } from '../text/Text';

export interface SheetHeaderProps {
  title: string;
  /** A request to close. The sheet stays open until its owner closes it. */
  onClose: () => void;
  /** Null hides the button. */
  cancelLabel?: string | null;
  action?: { label: string; onPress: PressHandler; isDisabled?: boolean; isLoading?: boolean };
}

export function SheetHeader({
  title,
  onClose,
  cancelLabel = 'Cancel',
  action,
}: SheetHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 py-2">
      <View className="min-w-24 items-start pl-1">
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="plain" size="small" onPress={onClose} />
        )}
      </View>
      <Text
        role="heading"
        variant="headline"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-24 items-end pr-4">
        {action && <Button size="small" {...action} />}
      </View>
    </View>
  );
}
