import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSelection } from '../../../hooks/photos/usePhotoSelection';
import { useFormatUnit } from '../../../hooks/sites/useFormatUnit';
import { useSite, useToday } from '../../../hooks/sites/useSite';
import { formatShortDay, formatTime } from '../../../i18n/formatters';
import { useAppNavigation } from '../../../navigation/routes';
import {
  isUnsentPhoto,
  listLatestUploads,
  type PhotoGroup,
} from '../../../services/photos/photoGroups';
import { spacing } from '../../../theme';
import { Button, Text } from '../../ui';

export function GroupHeader({
  group,
  selection,
}: {
  group: PhotoGroup;
  selection: PhotoSelection;
}) {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const today = useToday();
  const { unit, photos } = group;
  const unitName = useFormatUnit()(unit);
  const unsentPhoto = photos.find(isUnsentPhoto);
  const isAllSelected = photos.every(photo =>
    selection.selectedIds?.has(photo.id),
  );

  function formatUploadTime(uploadedAt: string): string {
    const date = getCalendarDate(uploadedAt, timeZone);
    const time = formatTime(uploadedAt, timeZone);
    return date === group.date
      ? time
      : `${formatShortDay(date, today)}, ${time}`;
  }

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="bodyStrong">{unitName}</Text>
        {listLatestUploads(photos, timeZone).map(
          ({ uploaderName, uploadedAt }, index) => (
            <Text key={index} variant="caption" tone="secondary">
              {t('log.uploadSummary', {
                name: uploaderName,
                time: formatUploadTime(uploadedAt),
              })}
            </Text>
          ),
        )}
        {unsentPhoto && (
          <Text variant="caption" tone="secondary">
            {t('log.unsentSummary', { name: unsentPhoto.uploaderName })}
          </Text>
        )}
      </View>
      {selection.selectedIds ? (
        <Button
          isCompact
          variant="secondary"
          label={t(
            isAllSelected ? 'selection.clearGroup' : 'selection.selectGroup',
          )}
          onPress={() => selection.setSelected(photos, !isAllSelected)}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon={Columns2}
          label={t('compare')}
          aria-label={t('log.compareUnit', { unit: unitName })}
          onPress={() =>
            navigation.navigate('Compare', { unit, photoId: photos[0]?.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});
