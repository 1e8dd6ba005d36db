import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over the system's Back while there is a handler. Without one, Back leaves the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const gestureEnabled = onBack === undefined;
  // iOS goes back by a swipe, which the web view gets only if the screen does not take it.
  useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
