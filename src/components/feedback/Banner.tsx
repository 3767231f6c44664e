import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import type { PressHandler } from '../buttons/usePressHandler';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { STATUS_APPEARANCES, type StatusVariant } from './statusAppearances';

const DEFAULT_ICONS = {
  neutral: 'info',
  action: 'info',
  success: 'checkCircle',
  warning: 'warning',
  destructive: 'error',
  pro: 'star',
} satisfies Partial<Record<StatusVariant, IconName>>;

interface BannerProps {
  message: string;
  title?: string;
  variant?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
  onDismiss?: () => void;
}

/** An inline notice. Screen readers announce the `destructive` variant when it appears. */
export function Banner({
  message,
  title,
  variant = 'action',
  icon = DEFAULT_ICONS[variant],
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { className: backgroundClassName, tone } = STATUS_APPEARANCES[variant];
  const isAlert = variant === 'destructive';

  return (
    <View className={clsx('flex-row gap-2.5 rounded-card px-3.5 py-3', backgroundClassName)}>
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1">
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite">
          {!!title && (
            <Text variant="subhead" weight="semibold">
              {title}
            </Text>
          )}
          <Text variant="subhead">{message}</Text>
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start"
          >
            <Text
              variant="subhead"
              weight="semibold"
              tone={variant === 'neutral' ? 'action' : tone}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          tone="secondary"
          onPress={onDismiss}
          className="-my-3 -mr-3"
        />
      )}
    </View>
  );
}
