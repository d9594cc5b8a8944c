import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { IconWell } from './IconWell';
import { Text } from './Text';
import type { IconComponent } from './types';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** The tone of the icon well. */
  tone?: Tone;
  titleTone?: Tone;
  /** Replaces the icon well, for an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a badge or a value. */
  trailing?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  titleTone,
  leading,
  trailing,
  children,
}: RowContentProps) {
  return (
    <View style={styles.content}>
      {leading ?? (icon && <IconWell icon={icon} tone={tone ?? titleTone} />)}
      <View style={styles.text}>
        <Text variant="bodyStrong" tone={titleTone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={6}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
