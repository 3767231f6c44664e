import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../models/geometry';

/** Returns a view's size, null before its first layout, and the `onLayout` handler for the view. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another one can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
