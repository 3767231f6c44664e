import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useThemeColors } from '../../theme/ThemeProvider';
import { Button } from '../buttons/Button';
import type { PressHandler } from '../buttons/usePressHandler';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';

interface IllustrationProps {
  icon: IconName;
  tone?: 'action' | 'warning';
}

/** The app mark's two frames: a dashed earlier one behind a tile with `icon`. */
function Illustration({ icon, tone = 'action' }: IllustrationProps): ReactElement {
  const colors = useThemeColors();
  const tileColors =
    tone === 'action'
      ? ([colors.actionTint, colors.captureTint] as const)
      : ([colors.warningTint, colors.destructiveTint] as const);

  return (
    <View aria-hidden className="h-[120px] w-[140px]">
      <Svg width={140} height={120}>
        <Rect
          x={7}
          y={8}
          width={102}
          height={90}
          rx={22}
          transform="rotate(-8 58 53)"
          fill="none"
          stroke={colors[tone]}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View className="absolute bottom-0 right-1 h-[92px] w-[104px] items-center justify-center overflow-hidden rounded-[22px]">
        <LinearGradient
          colors={tileColors}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Icon name={icon} size={46} tone={tone} />
      </View>
    </View>
  );
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: PressHandler };
  className?: string;
  /** Further actions, below `action`. */
  children?: ReactNode;
}

/** Fills and centres in the available space, and scrolls when large text needs more. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  className,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className={clsx('w-full', className)}
      contentContainerClassName="grow items-center justify-center px-8 py-10"
    >
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="title2" className="mt-6 text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="subhead" tone="secondary" className="mt-1.5 max-w-[340px] text-center">
          {message}
        </Text>
      )}
      {action && <Button size="large" className="mt-5" {...action} />}
      {children}
    </ScrollView>
  );
}
