import type { LayoutRectangle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

const MENU_WIDTH = 264;
const ANCHOR_GAP = 6;
const WINDOW_MARGIN = 12;

interface MenuPosition {
  left: number;
  top?: number;
  bottom?: number;
  width: number;
  maxHeight: number;
}

/** Places a menu on the side of `anchor` that has more space, inside the safe area. */
export function getMenuPosition(
  anchor: LayoutRectangle,
  window: { width: number; height: number },
  insets: EdgeInsets,
): MenuPosition {
  const isOnLeftHalf = anchor.x + anchor.width / 2 < window.width / 2;
  const alignedLeft = isOnLeftHalf ? anchor.x : anchor.x + anchor.width - MENU_WIDTH;
  const maxLeft = window.width - insets.right - WINDOW_MARGIN - MENU_WIDTH;
  const left = Math.max(insets.left + WINDOW_MARGIN, Math.min(alignedLeft, maxLeft));

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const bottom = window.height - anchor.y + ANCHOR_GAP;
  const heightBelow = window.height - top - insets.bottom - WINDOW_MARGIN;
  const heightAbove = window.height - bottom - insets.top - WINDOW_MARGIN;

  return heightBelow >= heightAbove
    ? { left, top, width: MENU_WIDTH, maxHeight: heightBelow }
    : { left, bottom, width: MENU_WIDTH, maxHeight: heightAbove };
}
