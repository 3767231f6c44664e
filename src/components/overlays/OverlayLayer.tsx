import { memo, useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { ThemeScope } from '../../theme/ThemeProvider';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import type { PortalEntry } from './Portal';

const EXIT_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);

/**
 * Moves keyboard focus into the top layer, so that Escape reaches it. It precedes the content,
 * which lets an `autoFocus` input take the focus afterwards.
 */
function FocusTarget({ isTop }: { isTop: boolean }): ReactElement {
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    if (!isTop) return;
    Keyboard.dismiss();
    ref.current?.focus();
  }, [isTop]);
  return <View ref={ref} tabIndex={-1} className="absolute web:outline-none" />;
}

/** One full-window overlay. Only the top layer receives input and is exposed to screen readers. */
export const OverlayLayer = memo(function OverlayLayer({
  isTop,
  isDark,
  onClose,
  children,
}: PortalEntry & { isTop: boolean }): ReactElement {
  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop, onClose]);

  return (
    <Animated.View exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
      <ThemeScope
        palette={isDark ? 'darkElevated' : 'light'}
        aria-hidden={!isTop}
        inert={!isTop}
        collapsable={false}
        onAccessibilityEscape={onClose}
        onKeyDownCapture={(event) => {
          if (event.nativeEvent.key === 'Escape') onClose();
        }}
        className="flex-1 overflow-hidden"
      >
        <FocusTarget isTop={isTop} />
        {children}
      </ThemeScope>
    </Animated.View>
  );
});
