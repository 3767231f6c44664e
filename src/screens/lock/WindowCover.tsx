import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** On iOS a share sheet or picker is presented above the root view, but beneath this overlay. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Fills the window, above everything else that the app shows. */
export function WindowCover({ children }: { children: ReactNode }): ReactElement {
  return (
    <TopLayer>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </TopLayer>
  );
}
