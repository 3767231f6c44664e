import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

interface ScreenProps {
  background?: 'page' | 'card';
  /** The edges to keep clear. Omit `bottom` for a list that scrolls under the home bar. */
  edges?: readonly Edge[];
  testID?: string;
  children: ReactNode;
}

export function Screen({
  background = 'page',
  edges = ALL_EDGES,
  testID,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  function getPadding(edge: Edge): number {
    return edges.includes(edge) ? insets[edge] : 0;
  }

  return (
    <View
      testID={testID}
      className={clsx('flex-1', background === 'page' ? 'bg-page' : 'bg-card')}
      style={{
        paddingTop: getPadding('top'),
        paddingRight: getPadding('right'),
        paddingBottom: getPadding('bottom'),
        paddingLeft: getPadding('left'),
      }}
    >
      {children}
    </View>
  );
}
