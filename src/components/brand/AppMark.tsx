import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { GRADIENTS } from '../../theme/tokens';

interface AppMarkProps {
  size: number;
}

export function AppMark({ size }: AppMarkProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={GRADIENTS.brand[0]} />
            <Stop offset="1" stopColor={GRADIENTS.brand[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={23} fill={`url(#${gradientId})`} />
        <G fill="none" stroke="white" strokeWidth={6}>
          <Rect x={21} y={21} width={46} height={46} rx={12} strokeOpacity={0.5} />
          <Rect x={33} y={33} width={46} height={46} rx={12} />
        </G>
      </Svg>
    </View>
  );
}
