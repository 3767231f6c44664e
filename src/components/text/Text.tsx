import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useThemeColors } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from '../../theme/tokens';
import { getToneColor, type Tone } from '../../theme/tones';

type TextVariant = keyof typeof TYPE_SCALE;
type TextWeight = keyof typeof FONT_FAMILIES;

const DEFAULT_WEIGHTS: Record<TextVariant, TextWeight> = {
  largeTitle: 'bold',
  title1: 'semibold',
  title2: 'semibold',
  title3: 'semibold',
  headline: 'semibold',
  body: 'regular',
  subhead: 'regular',
  footnote: 'regular',
  caption: 'regular',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: TextWeight;
}

export function Text({
  variant = 'body',
  tone = 'label',
  weight = DEFAULT_WEIGHTS[variant],
  style,
  ...textProps
}: TextProps): ReactElement {
  const color = getToneColor(useThemeColors(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      {...textProps}
      style={[TYPE_SCALE[variant], { color, fontFamily: FONT_FAMILIES[weight] }, style]}
    />
  );
}
