import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, useTheme } from '../../theme';

export interface InputStateProps {
  /** Draws attention to a blank that the user should review. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

interface InputFrameProps extends InputStateProps {
  isFocused?: boolean;
  hasError: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InputFrame({
  isFocused,
  isHighlighted,
  isDisabled,
  hasError,
  style,
  children,
}: InputFrameProps) {
  const { colors, tints } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        isDisabled
          ? { borderColor: colors.border }
          : { borderColor: colors.field, backgroundColor: colors.field },
        isHighlighted && [
          styles.dashed,
          { borderColor: colors.caution, backgroundColor: tints.caution },
        ],
        isFocused && { borderColor: colors.brand },
        hasError && { borderColor: colors.danger },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.separator,
    borderRadius: radii.field,
  },
  dashed: { borderStyle: 'dashed' },
});
