import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type Tone } from '../../theme';
import { IconWell, Text, type IconComponent } from '../ui';

export interface TimelineEvent {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle?: string;
  text?: string;
}

interface TimelineEntryProps extends TimelineEvent {
  isLast: boolean;
}

export function TimelineEntry({
  icon,
  tone,
  title,
  subtitle,
  text,
  isLast,
}: TimelineEntryProps) {
  const { colors } = useTheme();
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <IconWell icon={icon} tone={tone} />
        {!isLast && (
          <View
            style={[styles.connector, { backgroundColor: colors.border }]}
          />
        )}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {text ? (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs },
  content: { flex: 1, justifyContent: 'center' },
  spacedContent: { paddingBottom: spacing.xl },
  text: { marginTop: spacing.xs },
});
