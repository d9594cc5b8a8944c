import type { Segment } from '@siteroll/core/contracts/walkthroughs';
import {
  getDefaultWordCount,
  moveWords,
  type MoveDirection,
} from '@siteroll/core/walkthroughs/moveWords';
import { splitWords } from '@siteroll/core/walkthroughs/transcriptText';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useWalkthroughActions } from '../../hooks/walkthroughs/useWalkthroughActions';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Button, Separator, Sheet, Text } from '../ui';
import type { SegmentSheetProps } from './SegmentTextSheet';
import { WordSelector } from './WordSelector';

const TARGET_PHOTO_SIZE = 72;

export interface MoveRequest {
  segment: Segment;
  target: Segment;
  direction: MoveDirection;
}

export function MoveWordsSheet({
  walkthrough,
  segment,
  target,
  direction,
  onClose,
}: SegmentSheetProps & MoveRequest) {
  const { t } = useTranslation('walkthroughs');
  const { editSegments } = useWalkthroughActions();
  const [wordCount, setWordCount] = useState(() =>
    getDefaultWordCount(segment.text, direction),
  );
  const words = splitWords(segment.text);
  const { sourceText, targetText } = moveWords(segment.text, target.text, {
    direction,
    wordCount,
  });
  const moveMutation = useMutation({
    // The target is saved first, so a failure cannot lose the words.
    mutationFn: () =>
      editSegments(walkthrough, [
        { ...target, text: targetText },
        { ...segment, text: sourceText },
      ]),
    onSuccess: onClose,
    onError: useErrorToast(),
  });

  return (
    <Sheet
      isOpen
      title={t('move.sheetTitle')}
      action={{
        label: t('move.selectAll'),
        onPress: () => setWordCount(words.length),
      }}
      onClose={onClose}
      footer={
        <Button
          label={t('move.submit', { count: wordCount })}
          isLoading={moveMutation.isPending}
          onPress={moveMutation.mutate}
        />
      }
    >
      <WordSelector
        words={words}
        direction={direction}
        wordCount={wordCount}
        onChange={setWordCount}
      />
      <Separator />
      <View style={styles.target}>
        {target.photoId && (
          <PhotoThumbnail photoId={target.photoId} size={TARGET_PHOTO_SIZE} />
        )}
        <View style={styles.targetText}>
          <Text variant="overline" tone="secondary">
            {t(`move.targets.${direction}`)}
          </Text>
          <Text>{targetText}</Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', gap: spacing.md },
  targetText: { flex: 1, gap: spacing.xs },
});
