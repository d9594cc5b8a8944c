import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A read-only label and value in a `RowGroup`. */
export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text tone="secondary">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.md,
  },
  value: { flexShrink: 1 },
});
