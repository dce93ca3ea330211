import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a first screen, where Android's back button would otherwise close the app. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !onBack) {
      return;
    }
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [focused, onBack]);
}
