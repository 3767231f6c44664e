import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../buttons/IconButton';
import type { PressHandler } from '../buttons/usePressHandler';
import { Text } from '../text/Text';

const BACK_LABELS = { back: 'Back', close: 'Close' };
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.control };

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  subtitleLineCount?: number;
  onBack?: PressHandler;
  backIcon?: keyof typeof BACK_LABELS;
  /** The variant of the back button. */
  variant?: 'card' | 'glass';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleLineCount = 1,
  onBack,
  backIcon = 'back',
  variant = 'card',
  actions,
}: ScreenHeaderProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3',
        isTablet ? 'min-h-[72px] px-5 py-3' : 'min-h-[60px] px-4 py-2',
      )}
    >
      {onBack && (
        <IconButton
          icon={backIcon}
          label={BACK_LABELS[backIcon]}
          variant={variant}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        {!!title && (
          <Text role="heading" variant="headline" {...SINGLE_LINE_PROPS}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="footnote"
            tone="secondary"
            {...SINGLE_LINE_PROPS}
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {!!actions && <View className="flex-row items-center gap-2.5">{actions}</View>}
    </View>
  );
}
