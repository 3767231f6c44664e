import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { STATUS_APPEARANCES, type StatusVariant } from './statusAppearances';

interface BadgeProps {
  label?: string;
  icon?: IconName;
  variant?: StatusVariant;
  className?: string;
}

export function Badge({ label, icon, variant = 'capture', className }: BadgeProps): ReactElement {
  const appearance = STATUS_APPEARANCES[variant];
  return (
    <View
      className={clsx(
        'min-h-[22px] flex-row items-center justify-center gap-1 rounded-full',
        label ? 'px-2' : 'px-1.5',
        appearance.className,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} tone={appearance.tone} />}
      {!!label && (
        <Text
          variant="caption"
          weight="semibold"
          tone={appearance.tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          className="shrink"
        >
          {label}
        </Text>
      )}
    </View>
  );
}
