import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button to `onPress` while `isEnabled` and the screen is focused. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
