import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { useThemeColors } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../../theme/tokens';
import { getToneColor, type Tone } from '../../theme/tones';
import { convertToPercent } from './useAdjustableProps';

const LABEL_WIDTH = 40;

// A text input is the only native view whose text the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface PercentLabelProps {
  /** From 0 to 1. */
  value: SharedValue<number>;
  tone?: Tone;
}

/** Follows `value` without a React render. Screen readers get the value from the slider. */
export function PercentLabel({ value, tone = 'label' }: PercentLabelProps): ReactElement {
  const color = getToneColor(useThemeColors(), tone);
  const { fontScale } = useWindowDimensions();
  const [initialText] = useState(() => `${convertToPercent(value.get())}%`);
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = `${convertToPercent(value.get())}%`;
    // Once a drag has settled, Reanimated passes these props through React, where `TextInput`
    // replaces `text` with `defaultValue`.
    return { text, defaultValue: text };
  });
  const width = LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.control);

  return (
    <View aria-hidden inert className="pointer-events-none">
      <AnimatedTextInput
        readOnly
        defaultValue={initialText}
        animatedProps={animatedProps}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={[styles.label, { color, width }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    padding: 0,
    textAlign: 'right',
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.footnote.fontSize,
  },
});
