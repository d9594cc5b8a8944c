import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { useTheme } from '../../theme';

/** The touch area shared by all rows. It highlights while pressed. */
export function RowPressable(props: Omit<PressableProps, 'style'>) {
  const { tints } = useTheme();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: tints.neutral },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
