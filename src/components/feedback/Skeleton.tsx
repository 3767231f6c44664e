import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsDark } from '../../theme/ThemeProvider';

const SHIMMER_DURATION_MS = 1300;
const CLEAR_WHITE = 'rgba(255,255,255,0)';

function Shimmer(): ReactElement {
  const highlight = useIsDark() ? 'rgba(255,255,255,0.07)' : 'rgba(255,255,255,0.6)';
  const offsetPercent = useSharedValue(-100);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offsetPercent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <LinearGradient
        colors={[CLEAR_WHITE, highlight, CLEAR_WHITE]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** A placeholder block. `className` or `style` gives its size and radius. */
export function Skeleton({
  className,
  style,
}: Pick<ViewProps, 'className' | 'style'>): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-fill', className)} style={style}>
      {!isMotionReduced && <Shimmer />}
    </View>
  );
}

const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-1/2'];

interface ListSkeletonProps {
  label?: string;
  rowCount?: number;
  leading?: 'avatar' | 'thumbnail' | 'none';
}

export function ListSkeleton({
  label = 'Loading',
  rowCount = 6,
  leading = 'avatar',
}: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="overflow-hidden px-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[62px] flex-row items-center gap-3">
          {leading !== 'none' && (
            <Skeleton
              className={clsx(
                'h-11 w-11',
                leading === 'avatar' ? 'rounded-full' : 'rounded-thumbnail',
              )}
            />
          )}
          <View className="flex-1 gap-2">
            <Skeleton
              className={clsx(
                'h-3.5 rounded-full',
                TITLE_WIDTH_CLASSES[index % TITLE_WIDTH_CLASSES.length],
              )}
            />
            <Skeleton className="h-3 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
