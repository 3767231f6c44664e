import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsDark } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, SHADOWS } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Spinner } from '../feedback/Spinner';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { Touchable, type ControlProps } from './Touchable';

interface ToolbarProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** A floating capsule of `ToolbarItem`s. It scrolls sideways when they do not fit. */
export function Toolbar({ label, children }: ToolbarProps): ReactElement {
  const isDark = useIsDark();
  return (
    <View
      role="toolbar"
      aria-label={label}
      className={clsx(
        'max-w-full shrink self-center rounded-full',
        isDark ? 'border border-glass-border bg-glass' : 'bg-card',
      )}
      style={SHADOWS.floating}
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        className="grow-0 rounded-full"
        contentContainerClassName={clsx('items-center', isDark ? 'p-0.5' : 'p-1.5')}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface ToolbarItemProps extends ControlProps {
  icon: IconName;
  label: string;
  /** `hidden` leaves the label to screen readers. */
  labelPosition?: 'beside' | 'below' | 'hidden';
  isSelected?: boolean;
  /** The colour while selected; drawing tools use `active`. */
  selectedTone?: 'action' | 'active';
  tone?: Tone;
  isLoading?: boolean;
}

const LABEL_POSITION_CLASSES = {
  beside: 'flex-row gap-2 px-4',
  below: 'min-w-14 px-2.5 py-1',
  hidden: '',
};

export function ToolbarItem({
  icon,
  label,
  labelPosition = 'beside',
  isSelected,
  selectedTone = 'action',
  tone = 'label',
  isLoading = false,
  className,
  ...controlProps
}: ToolbarItemProps): ReactElement {
  const contentTone = isSelected ? selectedTone : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isSelected={isSelected}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center rounded-full',
        LABEL_POSITION_CLASSES[labelPosition],
        isSelected && (selectedTone === 'action' ? 'bg-action-tint' : 'bg-raised'),
        className,
      )}
      {...controlProps}
    >
      {isLoading ? <Spinner tone={contentTone} /> : <Icon name={icon} tone={contentTone} />}
      {labelPosition !== 'hidden' && (
        <Text
          variant={labelPosition === 'below' ? 'caption' : 'subhead'}
          weight={isSelected ? 'semibold' : 'medium'}
          tone={contentTone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function ToolbarDivider(): ReactElement {
  return <View className="mx-1.5 h-6 w-px bg-separator" />;
}
