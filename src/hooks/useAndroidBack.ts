import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Makes Android's back button call `onBack` while `isEnabled` and this screen is in front. It
 * subscribes once, so a sheet that opens later gets the press first.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
