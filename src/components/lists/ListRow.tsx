import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type Role } from 'react-native';

import { TILE_COLORS } from '../../theme/tokens';
import { Touchable, type ControlProps } from '../buttons/Touchable';
import { Spinner } from '../feedback/Spinner';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { CheckboxMark } from '../inputs/CheckboxMark';
import { SwitchMark } from '../inputs/SwitchMark';
import { Text } from '../text/Text';

type Accessory = 'chevron' | 'switch' | 'check' | 'checkbox' | 'none';

const ACCESSORY_ROLES: Record<Accessory, Role> = {
  chevron: 'button',
  switch: 'switch',
  check: 'radio',
  checkbox: 'checkbox',
  none: 'button',
};

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Small text above the title. */
  overline?: string;
  value?: string;
  /** A white glyph on a tile of `iconColor`. */
  icon?: IconName;
  iconColor?: keyof typeof TILE_COLORS;
  leading?: ReactNode;
  tone?: 'label' | 'secondary' | 'action' | 'destructive';
}

interface ListRowProps extends RowContentProps, ControlProps {
  /** Also decides the row's role. A pressable row in the `label` tone defaults to `chevron`. */
  accessory?: Accessory;
  /** The state of a `switch`, `check` or `checkbox` accessory. */
  isChecked?: boolean;
  isLoading?: boolean;
  /** Rendered outside the pressable area, so it may contain buttons. */
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  overline,
  value,
  icon,
  iconColor = 'blue',
  leading,
  tone,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && (
        <View
          className="mr-1.5 h-[30px] w-[30px] items-center justify-center rounded-lg"
          style={{ backgroundColor: TILE_COLORS[iconColor] }}
        >
          <Icon name={icon} size={19} tone="white" />
        </View>
      )}
      {!!leading && <View className="mr-1">{leading}</View>}
      <View className="shrink grow">
        {!!overline && (
          <Text variant="footnote" tone="secondary">
            {overline}
          </Text>
        )}
        <Text tone={tone}>{title}</Text>
        {!!subtitle && (
          <Text variant="footnote" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="secondary" numberOfLines={2} className="max-w-[55%] text-right">
          {value}
        </Text>
      )}
    </>
  );
}

function renderAccessory(accessory: Accessory, isChecked: boolean): ReactNode {
  switch (accessory) {
    case 'chevron':
      return <Icon name="chevronRight" size={13} tone="tertiary" />;
    case 'switch':
      return <SwitchMark isOn={isChecked} />;
    case 'check':
      return isChecked && <Icon name="check" size={20} tone="action" />;
    case 'checkbox':
      return <CheckboxMark isChecked={isChecked} />;
    case 'none':
      return null;
  }
}

export function ListRow({
  onPress,
  tone = 'label',
  accessory = onPress && tone === 'label' ? 'chevron' : 'none',
  isChecked = false,
  isLoading = false,
  isDisabled,
  trailing,
  className,
  testID,
  ref,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const role = ACCESSORY_ROLES[accessory];
  const { overline, title, subtitle, value } = contentProps;
  const rowClassName = clsx(
    'min-h-[51px] flex-1 flex-row items-center gap-2 py-2 pl-4',
    trailing ? 'pr-2' : 'pr-4',
  );
  const content = (
    <>
      <RowContent tone={tone} {...contentProps} />
      {isLoading ? <Spinner /> : renderAccessory(accessory, isChecked)}
    </>
  );

  return (
    <View ref={ref} testID={testID} className={clsx('flex-row items-center', className)}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={ariaLabel ?? [overline, title, subtitle, value].filter(Boolean).join(', ')}
          aria-checked={role === 'button' ? undefined : isChecked}
          aria-busy={isLoading}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={isLoading ? undefined : onPress}
          className={rowClassName}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible className={rowClassName}>
          {content}
        </View>
      )}
      {!!trailing && <View className="flex-row items-center pr-3">{trailing}</View>}
    </View>
  );
}
