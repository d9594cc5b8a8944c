import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { getFeedbackStyle, Text } from '../ui';
import { InputFrame } from '../ui/InputFrame';

interface DraftFieldTileProps {
  label: string;
  value: string | null;
  onPress(): void;
}

export function DraftFieldTile({ label, value, onPress }: DraftFieldTileProps) {
  const { t } = useTranslation('drafts');
  const isBlank = value === null;
  const text = value ?? t('card.blank');
  return (
    <Pressable
      role="button"
      aria-label={t('card.field', { label, value: text })}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, getFeedbackStyle(pressed)]}
    >
      <InputFrame isHighlighted={isBlank} hasError={false} style={styles.frame}>
        <View style={styles.content}>
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <Text
            variant="bodyStrong"
            tone={isBlank ? 'caution' : undefined}
            numberOfLines={2}
          >
            {text}
          </Text>
        </View>
      </InputFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  frame: { flexGrow: 1, alignItems: 'flex-start' },
  content: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
