import { useRef, type ReactElement, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

const INPUT_MARGIN = 16;

/** Keeps the focused input visible when the keyboard shrinks this view. */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Android's scroll view does this by itself.
    if (Platform.OS !== 'ios') return;
    // The callback is not called for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + INPUT_MARGIN - layout.height);
        if (offset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
    />
  );
}
