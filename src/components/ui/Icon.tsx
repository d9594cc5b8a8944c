import { View } from 'react-native';
import { iconSizes, useTheme, type Tone } from '../../theme';
import type { IconComponent } from './types';

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  tone?: Tone;
  /** Overrides `tone`, for an icon on a solid background or a photo. */
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', tone, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={color ?? colors[tone ?? 'text']} />
    </View>
  );
}
