import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../types';

const FULL_BLUR_INTENSITY = 1;

/** iOS blurs the snapshot. Android has only `FLAG_SECURE`, which also blocks screenshots. */
export const expoScreenPrivacy: ScreenPrivacy = {
  setProtectionEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
