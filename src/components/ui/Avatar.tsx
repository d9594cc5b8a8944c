import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '../../theme';
import { getAvatarTone, getInitials } from './avatarAppearance';
import { Text } from './Text';

const AVATAR_SIZES = {
  sm: { diameter: 26, variant: 'small' },
  md: { diameter: sizes.iconWell, variant: 'button' },
  lg: { diameter: 72, variant: 'display' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  tone?: Tone;
  /** Set when no adjacent text names the person. The avatar is decorative otherwise. */
  'aria-label'?: string;
}

export function Avatar({
  name,
  size = 'md',
  tone = getAvatarTone(name),
  'aria-label': accessibleName,
}: AvatarProps) {
  const { tints } = useTheme();
  const { diameter, variant } = AVATAR_SIZES[size];
  return (
    <View
      role="img"
      accessible={Boolean(accessibleName)}
      aria-label={accessibleName}
      aria-hidden={!accessibleName}
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: tints[tone] },
      ]}
    >
      <Text
        variant={variant}
        weight="bold"
        tone={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
