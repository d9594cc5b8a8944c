import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { getFeedbackStyle } from './feedback';

interface CardProps extends ViewProps {
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?(): void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  if (!onPress) {
    return <View {...viewProps} style={cardStyle} />;
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, getFeedbackStyle(pressed)]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
});
