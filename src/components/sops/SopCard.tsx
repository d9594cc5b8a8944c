import type { Sop } from '@siteroll/core/contracts/sops';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSopProgress } from '../../hooks/sops/useSopProgress';
import { joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { replaceWithMarkups } from '../../services/photos/replaceWithMarkups';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { SyncBadge } from '../site/SyncBadge';
import { Card, IconWell, Text } from '../ui';
import { SopProgress } from './SopProgress';

const THUMBNAIL_SIZE = 88;

export function SopCard({ sop }: { sop: LocalRecord<Sop> }) {
  const { t } = useTranslation(['sops', 'common']);
  const navigation = useAppNavigation();
  const { checkedCount, nextStep } = useSopProgress(sop);
  const photoIds = listPhotoIds(
    replaceWithMarkups(sop.steps, sop.markupIdsByPhotoId),
  );
  const stepCount = sop.steps.length;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('SopDetail', { id: sop.id })}
    >
      <View style={styles.summary}>
        {photoIds[0] ? (
          <PhotoThumbnail photoId={photoIds[0]} size={THUMBNAIL_SIZE} />
        ) : (
          <IconWell icon={ClipboardList} tone="info" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={3}>
            {sop.title}
          </Text>
          <Text variant="label" tone="info">
            {joinDetails([
              t('stepCount', { count: stepCount }),
              photoIds.length > 0 &&
                t('common:photoCount', { count: photoIds.length }),
            ])}
          </Text>
          {nextStep && (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {nextStep.text}
            </Text>
          )}
          <SyncBadge syncState={sop.syncState} />
        </View>
      </View>
      {checkedCount > 0 && (
        <SopProgress checkedCount={checkedCount} stepCount={stepCount} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
