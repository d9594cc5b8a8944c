import { mark } from '@siteroll/core/brand/mark';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const MARK_SCALE = 0.66;
const CORNER_RATIO = 0.24;

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 64 }: BrandMarkProps) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RATIO,
    backgroundColor: colors.brand,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Svg
        width={size * MARK_SCALE}
        height={size * MARK_SCALE}
        viewBox={`0 0 ${mark.viewBoxSize} ${mark.viewBoxSize}`}
      >
        <Path
          d={mark.strokedPaths.join('')}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={mark.filledPaths.join('')} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
