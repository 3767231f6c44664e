import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

const FILL_CLASSES = {
  action: 'bg-action',
  capture: 'bg-capture',
  warning: 'bg-warning',
  destructive: 'bg-destructive',
};

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 of 0, counts as 0. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: keyof typeof FILL_CLASSES;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  tone = 'action',
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-1.5 self-stretch overflow-hidden rounded-full bg-fill', className)}
    >
      <View
        className={clsx('h-full rounded-full', FILL_CLASSES[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
