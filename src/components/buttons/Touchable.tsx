import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps } from 'react-native';

import { playHaptic, type HapticKind } from '../../theme/haptics';
import { usePressHandler, type PressHandler } from './usePressHandler';

/** The props that every pressable control accepts. */
export interface ControlProps {
  onPress?: PressHandler;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
  'aria-label'?: string;
  ref?: Ref<View>;
}

interface TouchableProps
  extends
    ControlProps,
    Omit<PressableProps, 'onPress' | 'disabled' | 'children' | 'style' | 'testID'> {
  /** The state of a toggle button. Other roles use `aria-checked` or `aria-selected`. */
  isSelected?: boolean;
  /** `highlight` darkens a row while it is pressed; `fade` dims the whole control. */
  feedback?: 'fade' | 'highlight';
  haptic?: HapticKind | 'none';
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The unstyled base of every control: role, pressed state, haptic and repeat-press guard. */
export function Touchable({
  onPress,
  isDisabled = false,
  isSelected,
  feedback = 'fade',
  haptic = 'light',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);

  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => {
        if (haptic !== 'none') playHaptic(haptic);
        handlePress();
      }}
      className={clsx(
        feedback === 'fade' ? 'active:opacity-60' : 'active:bg-fill',
        isDisabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
