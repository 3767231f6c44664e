import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { clamp, useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP_PERCENT = 5;
const DEBOUNCE_MS = 150;

/** Steps for each accessibility action and keyboard key. */
const STEP_COUNTS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

export interface AdjustableOptions {
  /** From 0 to 1. */
  value: SharedValue<number>;
  /** Read by screen readers. */
  label: string;
  onChangeEnd?: (value: number) => void;
}

export function convertToPercent(fraction: number): number {
  'worklet';
  return Math.round(fraction * 100);
}

/** Returns the view props that let a screen reader or a keyboard read and adjust `value`. */
export function useAdjustableProps({ value, label, onChangeEnd }: AdjustableOptions): ViewProps {
  const [percent, setPercent] = useState(() => convertToPercent(value.get()));
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Debounced, so that a drag causes no render per frame.
  function schedulePercent(nextPercent: number): void {
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => setPercent(nextPercent), DEBOUNCE_MS);
  }

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  useAnimatedReaction(
    () => convertToPercent(value.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(schedulePercent, current);
    },
  );

  function applyCommand(command: string): void {
    const stepCount = STEP_COUNTS[command];
    if (stepCount === undefined) return;
    const nextPercent = clamp(convertToPercent(value.get()) + stepCount * STEP_PERCENT, 0, 100);
    value.set(nextPercent / 100);
    setPercent(nextPercent);
    onChangeEnd?.(nextPercent / 100);
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
    'aria-valuetext': `${percent}%`,
    onAccessibilityAction: (event) => applyCommand(event.nativeEvent.actionName),
    onKeyDownCapture: (event) => applyCommand(event.nativeEvent.key),
  };
}
