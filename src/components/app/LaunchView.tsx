import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { BrandMark } from '../ui';

/** Continues the native launch screen while stored data loads. */
export function LaunchView() {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <BrandMark />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
