import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action, IconComponent } from './types';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Makes the whole banner a button, in place of `action`. */
  onPress?(): void;
  action?: Action;
  /** Rounds the corners, for a banner among content instead of under the header. */
  isInline?: boolean;
}

export function Banner({
  message,
  tone = 'caution',
  icon,
  onPress,
  action,
  isInline,
}: BannerProps) {
  const { tints } = useTheme();
  const bannerStyle = [
    styles.banner,
    isInline && styles.inline,
    { backgroundColor: tints[tone] },
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} size="sm" tone={tone} />}
      <Text
        variant="label"
        weight={action ? 'medium' : 'semibold'}
        tone={tone}
        style={styles.message}
      >
        {message}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [bannerStyle, getFeedbackStyle(pressed)]}
      >
        {content}
        <Icon icon={ChevronRight} size="sm" tone={tone} />
      </Pressable>
    );
  }
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={bannerStyle}>
      {content}
      {action && (
        <TextButton {...action} tone={tone} isCompact style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  inline: { paddingHorizontal: spacing.md, borderRadius: radii.card },
  message: { flex: 1, paddingVertical: 10 },
  action: { marginRight: -spacing.sm },
});
