import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE, SHADOWS } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  /** Pass true inside a row: on a device, segments that grow would take the whole row. */
  fitsContent?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  fitsContent = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row px-0.5', className)}>
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-fill" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={clsx('shrink py-1.5', !fitsContent && 'grow')}
          >
            <View
              className={clsx(
                'min-h-8 grow justify-center rounded-full px-4',
                isSelected && 'bg-raised',
              )}
              style={isSelected && SHADOWS.control}
            >
              <Text
                variant="subhead"
                weight={isSelected ? 'semibold' : 'regular'}
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
