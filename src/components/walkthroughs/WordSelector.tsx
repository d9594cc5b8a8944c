import type { WordMove } from '@siteroll/core/walkthroughs/moveWords';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Stepper, Text } from '../ui';

interface WordSelectorProps extends WordMove {
  words: readonly string[];
  onChange(wordCount: number): void;
}

/** Selects the leading or trailing words of a text. The stepper is the accessible alternative to tapping a word. */
export function WordSelector({
  words,
  direction,
  wordCount,
  onChange,
}: WordSelectorProps) {
  const { t } = useTranslation('walkthroughs');
  const { tints } = useTheme();
  const selectedStyle = [styles.selected, { backgroundColor: tints.brand }];

  function renderWord(word: string, index: number) {
    const countThroughWord =
      direction === 'previous' ? index + 1 : words.length - index;
    const isSelected = countThroughWord <= wordCount;
    return (
      <Text
        key={index}
        variant="bodyLarge"
        tone={isSelected ? 'brand' : undefined}
        style={[styles.word, isSelected && selectedStyle]}
        onPress={() => onChange(countThroughWord)}
      >
        {word}
      </Text>
    );
  }

  return (
    <>
      <Text variant="bodyLarge" style={styles.word}>
        {words.map(renderWord)}
      </Text>
      <View style={styles.controls}>
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {t(`move.hints.${direction}`)}
        </Text>
        <Stepper
          label={t('move.wordCount')}
          value={wordCount}
          minimum={1}
          maximum={words.length}
          onStep={delta => onChange(wordCount + delta)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  word: { lineHeight: 32 },
  selected: { textDecorationLine: 'underline' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
});
