import { limits } from '@siteroll/core/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import { BaseTextInput, IconButton } from '../ui';

interface QuestionBarProps {
  value: string;
  isAnswering: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onStop(): void;
}

export function QuestionBar({
  value,
  isAnswering,
  onChangeText,
  onSend,
  onStop,
}: QuestionBarProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { colors } = useTheme();
  const canSend = !isAnswering && value.trim() !== '';
  return (
    <View style={[styles.bar, { backgroundColor: colors.field }]}>
      <BaseTextInput
        multiline
        aria-label={t('placeholder')}
        placeholder={t('placeholder')}
        value={value}
        maxLength={limits.questionCharacters}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {isAnswering ? (
        <IconButton
          icon={Square}
          variant="primary"
          label={t('common:actions.stop')}
          onPress={onStop}
          style={{ backgroundColor: colors.danger }}
        />
      ) : (
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: sizes.touchTarget / 2 + spacing.xs,
  },
  input: { flex: 1, maxHeight: 132, paddingVertical: 11 },
});
