import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { getButtonAppearance } from './buttonVariants';
import { Touchable, type ControlProps } from './Touchable';

const APPEARANCES = {
  card: { className: 'bg-card', tone: 'label' },
  glass: getButtonAppearance('glass'),
  status: { className: 'bg-field', tone: 'secondary' },
} as const;

interface ChipProps extends ControlProps {
  label: string;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  iconTone?: Tone;
  hasChevron?: boolean;
  isSelected?: boolean;
}

export function Chip({
  label,
  variant = 'card',
  icon,
  iconTone,
  hasChevron = false,
  isSelected,
  className,
  ...controlProps
}: ChipProps): ReactElement {
  const { className: backgroundClassName, tone } = isSelected
    ? getButtonAppearance('tinted')
    : APPEARANCES[variant];
  const isStatus = variant === 'status';

  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      className={clsx('min-h-11 max-w-full shrink justify-center', className)}
      {...controlProps}
    >
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-full',
          isStatus ? 'min-h-7 px-2.5' : 'min-h-[34px] px-3.5',
          backgroundClassName,
        )}
      >
        {icon && <Icon name={icon} size={16} tone={iconTone ?? tone} />}
        <Text
          variant={isStatus ? 'footnote' : 'subhead'}
          weight={isStatus ? 'semibold' : 'regular'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          className="shrink"
        >
          {label}
        </Text>
        {hasChevron && <Icon name="chevronDown" size={15} tone={isSelected ? tone : 'tertiary'} />}
      </View>
    </Touchable>
  );
}
