import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Text } from '../../components/text/Text';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const CAPSULE_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE.control,
  className: 'text-center',
};

interface ViewerHeaderProps {
  title: string;
  subtitle: string;
  isDetailsOpen: boolean;
  onToggleDetails: () => void;
  onBack: () => void;
}

export function ViewerHeader({
  title,
  subtitle,
  isDetailsOpen,
  onToggleDetails,
  onBack,
}: ViewerHeaderProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View
      className={clsx(
        'flex-row items-center justify-between gap-3',
        isTablet ? 'px-5 py-[18px]' : 'px-4 py-2',
      )}
    >
      <IconButton icon="back" label="Back" variant="glass" onPress={onBack} />
      <View
        className={clsx(
          'min-h-12 shrink justify-center rounded-full border border-glass-border bg-glass px-5',
          isTablet ? 'min-w-[250px]' : 'min-w-[180px]',
        )}
      >
        <Text role="heading" variant="subhead" weight="semibold" {...CAPSULE_TEXT_PROPS}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" {...CAPSULE_TEXT_PROPS}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="info"
        label="Details"
        variant="glass"
        isActive={isDetailsOpen}
        onPress={onToggleDetails}
      />
    </View>
  );
}
