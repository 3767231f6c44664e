import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import type { PressHandler } from '../buttons/usePressHandler';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconSymbols';
import { Text } from '../text/Text';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { getMenuPosition } from './getMenuPosition';
import { Portal } from './Portal';

export interface MenuItem {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** Makes the item one of a set of choices. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Draws a gap above the item. */
  startsGroup?: boolean;
}

interface MenuListProps {
  /** Read by screen readers. */
  label: string;
  items: readonly MenuItem[];
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  const tone = item.isDestructive ? 'destructive' : 'label';
  return (
    <Touchable
      role="menuitem"
      aria-label={item.label}
      aria-current={item.isChecked}
      accessibilityState={{ selected: item.isChecked }}
      feedback="highlight"
      isDisabled={item.isDisabled}
      onPress={() => {
        onClose();
        return item.onPress();
      }}
      className="min-h-11 flex-row items-center gap-3 px-4 py-2.5"
    >
      {item.icon && <Icon name={item.icon} size={21} tone={tone} />}
      <Text tone={tone} className="flex-1">
        {item.label}
      </Text>
      {item.isChecked && <Icon name="check" size={19} tone="action" />}
    </Touchable>
  );
}

interface MenuPopoverProps extends MenuListProps {
  anchor: LayoutRectangle;
  onClose: () => void;
}

function MenuPopover({ label, items, anchor, onClose }: MenuPopoverProps): ReactElement {
  const position = getMenuPosition(anchor, useSafeAreaFrame(), useSafeAreaInsets());
  return (
    <>
      <Backdrop onPress={onClose} isDimmed={false} />
      <Appear
        startOffset={position.top === undefined ? 8 : -8}
        style={{ position: 'absolute', ...position }}
      >
        <View
          className="shrink overflow-hidden rounded-card border border-glass-border bg-card"
          style={SHADOWS.overlay}
        >
          <ScrollView role="menu" aria-label={label} alwaysBounceVertical={false}>
            {items.map((item, index) => (
              <View
                key={`${index}-${item.label}`}
                className={clsx(
                  index > 0 && (item.startsGroup ? 'border-t-[6px]' : 'border-t'),
                  item.startsGroup ? 'border-page' : 'border-separator',
                )}
              >
                <MenuRow item={item} onClose={onClose} />
              </View>
            ))}
          </ScrollView>
        </View>
      </Appear>
    </>
  );
}

interface MenuProps extends MenuListProps {
  className?: string;
  /** Renders the control that opens the menu. */
  children: (openMenu: () => void) => ReactNode;
}

export function Menu({ label, items, className, children }: MenuProps): ReactElement {
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);

  function openMenu(): void {
    anchorView?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }

  function closeMenu(): void {
    setAnchor(null);
  }

  return (
    <View ref={setAnchorView} collapsable={false} className={className}>
      {children(openMenu)}
      {anchor && (
        <Portal onClose={closeMenu}>
          <MenuPopover label={label} items={items} anchor={anchor} onClose={closeMenu} />
        </Portal>
      )}
    </View>
  );
}
