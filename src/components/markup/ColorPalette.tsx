import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MarkColor } from '../../services/markup/marks';
import {
  markupColors,
  overlayColors,
  radii,
  sizes,
  useTheme,
} from '../../theme';
import { getFeedbackStyle } from '../ui';

const colorNames = Object.keys(markupColors) as MarkColor[];

interface ColorPaletteProps {
  value: MarkColor;
  onChange(color: MarkColor): void;
}

export function ColorPalette({ value, onChange }: ColorPaletteProps) {
  const { t } = useTranslation('markup');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.palette}>
      {colorNames.map(name => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`colors.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={({ pressed }) => [styles.target, getFeedbackStyle(pressed)]}
        >
          <View
            style={[
              styles.ring,
              {
                borderColor:
                  name === value ? colors.text : overlayColors.transparent,
              },
            ]}
          >
            <View
              style={[
                styles.swatch,
                name === 'black' && styles.outlinedSwatch,
                {
                  backgroundColor: markupColors[name],
                  borderColor: colors.textSecondary,
                },
              ]}
            />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', justifyContent: 'center' },
  target: {
    width: sizes.control,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.round },
  swatch: { width: 28, height: 28, borderRadius: radii.round },
  outlinedSwatch: { borderWidth: 1 },
});
