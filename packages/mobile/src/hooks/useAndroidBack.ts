// Takes over Android's back action while the screen is in front.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** With an undefined `onBack`, the back action navigates as usual. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        }
      );
      return () => subscription.remove();
    }, [onBack])
  );
}
