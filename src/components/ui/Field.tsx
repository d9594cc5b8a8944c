import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="caption"
          tone="danger"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
