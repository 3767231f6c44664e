import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore, type ToastOptions } from '../../stores/toastStore';
import { playHaptic } from '../../theme/haptics';
import { ThemeScope } from '../../theme/ThemeProvider';
import { SHADOWS, WIDTHS } from '../../theme/tokens';
import { Button } from '../buttons/Button';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { Appear } from './Appear';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the toolbars that float at the bottom of a screen. */
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

function getDurationMs({ action, kind }: ToastOptions): number {
  return action || kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

/** `isAtTop` keeps the toast clear of an open sheet and its keyboard. */
export function Toast({ isAtTop }: { isAtTop: boolean }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind === 'success') playHaptic('success');
    const timer = setTimeout(dismissToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  const position = isAtTop
    ? { top: insets.top + TOP_OFFSET }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  // Only a toast with an action takes touches; any other lets them reach the screen beneath.
  return (
    <View style={[styles.area, position, action ? styles.interactive : styles.passive]}>
      <Appear startOffset={isAtTop ? -16 : 16} style={styles.frame}>
        <ThemeScope palette="darkElevated">
          <View
            role="status"
            className="min-h-12 flex-row items-center gap-2.5 rounded-sheet border border-glass-border bg-card px-[18px]"
            style={SHADOWS.overlay}
          >
            {kind === 'success' && <Icon name="checkCircle" size={20} tone="success" />}
            {kind === 'error' && <Icon name="error" size={20} tone="destructive" />}
            <Text variant="subhead" weight="medium" className="shrink py-3">
              {message}
            </Text>
            {action && (
              <Button
                label={action.label}
                variant="plain"
                size="small"
                onPress={() => {
                  dismissToast();
                  return action.onPress();
                }}
                className="-mr-3"
              />
            )}
          </View>
        </ThemeScope>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  frame: { maxWidth: WIDTHS.sheet, flexShrink: 1 },
});
