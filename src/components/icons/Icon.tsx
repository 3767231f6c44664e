import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { useThemeColors } from '../../theme/ThemeProvider';
import { getToneColor, type Tone } from '../../theme/tones';
import { ICON_SYMBOLS, type IconName } from './iconSymbols';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 22, tone = 'label' }: IconProps): ReactElement {
  const color = getToneColor(useThemeColors(), tone);
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  // Android draws the symbol as text, which the system text size would enlarge past its box.
  const symbolSize = Platform.OS === 'android' ? size / fontScale : size;

  return (
    <View aria-hidden className="pointer-events-none select-none">
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        tintColor={color}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      />
    </View>
  );
}
