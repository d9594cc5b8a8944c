import {
  BATCH_PREVIEW_COUNT,
  type PhotoBatch,
} from '@siteroll/core/contracts/photos';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatUnit } from '../../../hooks/sites/useFormatUnit';
import { useSite, useToday } from '../../../hooks/sites/useSite';
import { formatDayAndTime } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { Avatar, Badge, Card, Text } from '../../ui';
import { PhotoThumbnail } from '../PhotoThumbnail';

export function BatchCard({ batch }: { batch: PhotoBatch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatUnit = useFormatUnit();
  const uploadTime = formatDayAndTime(
    batch.uploadedAt,
    useSite().timeZone,
    useToday(),
  );

  return (
    <Card
      onPress={() => navigation.navigate('PhotoBatch', { id: batch.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Avatar name={batch.uploaderName} size="md" />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{uploadTime}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {batch.uploaderName} · {batch.units.map(formatUnit).join(', ')}
          </Text>
        </View>
        <Badge label={t('photoCount', { count: batch.photoCount })} />
      </View>
      <View style={styles.previews}>
        {Array.from({ length: BATCH_PREVIEW_COUNT }, (_cell, index) => {
          const photoId = batch.previewPhotoIds[index];
          return (
            <View key={index} style={styles.fill}>
              {photoId && (
                <PhotoThumbnail photoId={photoId} style={styles.thumbnail} />
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  previews: { flexDirection: 'row', gap: spacing.xs },
  thumbnail: { aspectRatio: 1 },
});
