import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontFamilies,
  maxFontScales,
  typography,
  useTheme,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone | 'secondary';
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, for money, counters and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const color =
    tone === 'secondary' ? colors.textSecondary : colors[tone ?? 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      {...textProps}
      style={[
        typography[variant],
        { color, textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
