import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../../theme/ThemeProvider';
import { getToneColor, type Tone } from '../../theme/tones';

interface SpinnerProps {
  label?: string;
  tone?: Tone;
}

export function Spinner({ label = 'Working', tone = 'secondary' }: SpinnerProps): ReactElement {
  const color = getToneColor(useThemeColors(), tone);
  return <ActivityIndicator aria-label={label} color={color} />;
}
