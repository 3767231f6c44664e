import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 of 0, counts as 0. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-fill"
    >
      <View className="h-full rounded-full bg-action" style={{ width: `${percent}%` }} />
    </View>
  );
}
