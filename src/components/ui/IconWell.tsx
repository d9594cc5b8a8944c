import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '../../theme';
import type { IconComponent } from './types';

const ICON_RATIO = 0.55;

interface IconWellProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconWell({
  icon: Glyph,
  tone = 'brand',
  size = sizes.iconWell,
}: IconWellProps) {
  const { colors, tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.well,
        { width: size, height: size, backgroundColor: tints[tone] },
      ]}
    >
      <Glyph size={Math.round(size * ICON_RATIO)} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
