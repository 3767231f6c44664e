import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, SHADOWS, WIDTHS } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { FormScrollView } from '../layout/FormScrollView';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { Portal } from './Portal';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 100;
const WINDOW_MARGIN = 20;
const CENTERED_FULL_HEIGHT = 720;

interface SheetProps extends SheetHeaderProps {
  isOpen?: boolean;
  /** `content` fits the sheet to its children; `full` takes the available height. */
  height?: 'content' | 'full';
  /** Pass false for an unpadded body of full height, in which a list scrolls by itself. */
  isScrollable?: boolean;
  /** Pass false to draw a header of your own; `title` still names the sheet. */
  hasHeader?: boolean;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One tree serves both layouts, so a rotation or window resize keeps what was typed. */
function SheetFrame({
  height = 'content',
  isScrollable = true,
  hasHeader = true,
  footer,
  children,
  ...headerProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { title, onClose } = headerProps;
  const { isTablet: isCentered, height: windowHeight } = useLayout();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const isFullHeight = height === 'full' || !isScrollable;

  const dragToClose = Gesture.Pan()
    .enabled(!isCentered)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_CLOSE_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Backdrop onPress={onClose} />
      <View
        style={[
          styles.area,
          {
            justifyContent: isCentered ? 'center' : 'flex-end',
            paddingTop: insets.top + WINDOW_MARGIN,
            paddingBottom: isCentered ? insets.bottom + WINDOW_MARGIN : 0,
          },
        ]}
      >
        <Appear
          startOffset={isCentered ? 24 : windowHeight / 2}
          startOpacity={isCentered ? 0 : 1}
          dragOffset={dragOffset}
          style={[
            styles.frame,
            isCentered && { maxWidth: WIDTHS.sheet },
            isFullHeight && { height: isCentered ? CENTERED_FULL_HEIGHT : windowHeight },
          ]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className={clsx(
              'shrink grow overflow-hidden bg-page',
              isCentered ? 'rounded-sheet' : 'rounded-t-sheet',
            )}
            style={[SHADOWS.overlay, { paddingBottom: isCentered ? 0 : insets.bottom }]}
          >
            {hasHeader && (
              <GestureDetector gesture={dragToClose}>
                <View collapsable={false} className="pt-1">
                  {!isCentered && (
                    <View className="absolute top-1.5 h-1 w-9 self-center rounded-full bg-tertiary opacity-50" />
                  )}
                  <SheetHeader {...headerProps} />
                </View>
              </GestureDetector>
            )}
            {isScrollable ? (
              <FormScrollView
                alwaysBounceVertical={false}
                contentContainerClassName={clsx('grow', hasHeader && 'gap-5 px-4 pb-5 pt-1')}
              >
                {children}
              </FormScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {!!footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
          </View>
        </Appear>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A centred card in a wide window and a bottom sheet in a narrow one. */
export function Sheet({ isOpen = true, ...frameProps }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Portal onClose={frameProps.onClose}>
      <SheetFrame {...frameProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  frame: { width: '100%', flexShrink: 1 },
});
