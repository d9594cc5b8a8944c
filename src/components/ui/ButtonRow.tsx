import { createContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { maxFontScales, spacing } from '../../theme';

export const IsInButtonRowContext = createContext(false);

interface ButtonRowProps {
  children: ReactNode;
}

/** Gives its buttons equal widths, and stacks them at large font scales. */
export function ButtonRow({ children }: ButtonRowProps) {
  const isHorizontal = useWindowDimensions().fontScale <= maxFontScales.compact;
  return (
    <View style={[styles.container, isHorizontal && styles.horizontal]}>
      <IsInButtonRowContext value={isHorizontal}>
        {children}
      </IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  horizontal: { flexDirection: 'row' },
});
