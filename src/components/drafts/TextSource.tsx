import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

const CONTEXT_LENGTH = 120;
const MAX_LINE_COUNT = 8;

interface TextSourceProps {
  text: string;
  /** Without a range, the start of the text is shown. */
  range?: { start: number; end: number };
}

export function TextSource({ text, range }: TextSourceProps) {
  const { t } = useTranslation('drafts');
  const { colors, tints } = useTheme();
  const frameStyle = [styles.frame, { borderColor: colors.border }];
  if (!range) {
    return (
      <View style={frameStyle}>
        <Text tone="secondary" numberOfLines={MAX_LINE_COUNT}>
          {text}
        </Text>
      </View>
    );
  }

  const start = Math.max(0, range.start - CONTEXT_LENGTH);
  const end = range.end + CONTEXT_LENGTH;
  return (
    <View style={styles.container}>
      <View style={frameStyle}>
        <Text tone="secondary">
          {start > 0 && '…'}
          {text.slice(start, range.start)}
          <Text
            variant="bodyStrong"
            tone="brand"
            style={{ backgroundColor: tints.brand }}
          >
            {text.slice(range.start, range.end)}
          </Text>
          {text.slice(range.end, end)}
          {end < text.length && '…'}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {t('source.text')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  frame: {
    padding: spacing.md,
    borderWidth: sizes.separator,
    borderRadius: radii.card,
  },
});
