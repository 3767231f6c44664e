import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Spinner } from '../feedback/Spinner';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { getButtonAppearance, type ButtonVariant } from './buttonVariants';
import { Touchable, type ControlProps } from './Touchable';
import { usePressHandler } from './usePressHandler';

const SIZE_CLASSES = {
  small: 'min-h-[34px] px-3.5 py-1',
  medium: 'min-h-11 px-[18px] py-1.5',
  large: 'min-h-[52px] px-6 py-2',
};

interface ButtonProps extends ControlProps {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  /** Replaces the variant's text colour. */
  tone?: Tone;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  size = 'medium',
  icon,
  tone,
  isLoading = false,
  onPress,
  className,
  ...controlProps
}: ButtonProps): ReactElement {
  const { handlePress, isPending } = usePressHandler(onPress);
  const appearance = getButtonAppearance(variant);
  const contentTone = tone ?? appearance.tone;
  const isBusy = isLoading || isPending;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : handlePress}
      className={clsx('min-h-11 max-w-full justify-center', className)}
      {...controlProps}
    >
      <View
        className={clsx('justify-center rounded-full', SIZE_CLASSES[size], appearance.className)}
        style={appearance.style}
      >
        <View className={clsx('flex-row items-center justify-center gap-2', isBusy && 'opacity-0')}>
          {icon && <Icon name={icon} size={size === 'small' ? 17 : 20} tone={contentTone} />}
          <Text
            variant={size === 'small' ? 'subhead' : 'body'}
            weight={variant === 'plain' || variant === 'card' ? 'medium' : 'semibold'}
            tone={contentTone}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isBusy && (
          <View aria-hidden className="absolute inset-0 items-center justify-center">
            <Spinner tone={contentTone} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
