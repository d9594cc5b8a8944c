import { StatusBar } from 'react-native';
import { useIsScreenFocused } from '../../hooks/data/useIsScreenFocused';
import { useTheme } from '../../theme';

/** React Native applies the most recently mounted `StatusBar`, so only the focused screen renders one. */
export function ScreenStatusBar() {
  const { scheme } = useTheme();
  const isFocused = useIsScreenFocused();
  return (
    isFocused && (
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
    )
  );
}
