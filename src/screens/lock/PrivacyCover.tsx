import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/brand/AppMark';
import { WindowCover } from './WindowCover';

/** Hides the screen in the app switcher. Android does not blur, so the background is opaque there. */
export function PrivacyCover(): ReactElement {
  return (
    <WindowCover>
      <BlurView intensity={100} style={StyleSheet.absoluteFill} />
      <View className="android:opacity-100 absolute inset-0 bg-page opacity-70" />
      <View testID="privacy-cover" className="flex-1 items-center justify-center">
        <AppMark size={96} />
      </View>
    </WindowCover>
  );
}
