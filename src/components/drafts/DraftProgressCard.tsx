import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useDraftQueue } from '../../hooks/drafts/useDraftQueue';
import type { DraftProgress } from '../../hooks/drafts/useDrafts';
import { spacing, useTheme } from '../../theme';
import { Button, Card, ProgressBar, Text, TextButton, useConfirm } from '../ui';

export function DraftProgressCard({
  phase,
  finishedCount,
  queuedCount,
}: DraftProgress) {
  const { t } = useTranslation('drafts');
  const { store, stopQueue, resumeQueue } = useDraftQueue();
  const { colors } = useTheme();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const totalCount = finishedCount + queuedCount;

  async function discardQueuedItems() {
    const isConfirmed = await confirm({
      title: t('progress.discardRestTitle', { count: queuedCount }),
      message: t('progress.discardRestMessage'),
      confirmLabel: t('card.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.removeItems(store.listQueuedItems()).catch(showError);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary} aria-live="polite">
          <View style={styles.row}>
            <Text variant="bodyStrong" isTabular>
              {t('progress.count', { finishedCount, totalCount })}
            </Text>
            {phase === 'running' && (
              <ActivityIndicator aria-hidden color={colors.brand} />
            )}
          </View>
          <Text
            variant="caption"
            tone={phase === 'waiting' ? 'caution' : 'secondary'}
          >
            {t(`progress.${phase}`)}
          </Text>
        </View>
        {phase === 'stopped' ? (
          <Button
            isCompact
            icon={Play}
            label={t('progress.resume')}
            onPress={() => resumeQueue().catch(showError)}
          />
        ) : (
          <Button
            isCompact
            variant="danger"
            icon={Square}
            label={t('progress.stop')}
            onPress={() => stopQueue().catch(showError)}
          />
        )}
      </View>
      <ProgressBar
        label={t('progress.label')}
        value={finishedCount}
        maximum={totalCount}
        tone={phase === 'running' ? 'brand' : 'neutral'}
      />
      {phase === 'stopped' && (
        <TextButton
          isCompact
          tone="neutral"
          label={t('progress.discardRest', { count: queuedCount })}
          onPress={discardQueuedItems}
          style={styles.discard}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  discard: {
    alignSelf: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
