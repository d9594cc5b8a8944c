import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '../../theme';

export function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { height: sizes.separator },
});
