import type { Photo } from '@siteroll/core/contracts/photos';
import { recordModules } from '@siteroll/core/contracts/recordLink';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import Columns2 from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOpenPhoto } from '../../../hooks/photos/useOpenPhoto';
import { usePhotoRelations } from '../../../hooks/photos/usePhotoRelations';
import { useSite, useToday } from '../../../hooks/sites/useSite';
import { formatShortDay } from '../../../i18n/formatters';
import { tiles } from '../../../modules/tiles';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { spacing } from '../../../theme';
import { Chip } from '../../ui';

/** Links to the records that show the photo, and to its original, markup copies and retakes. */
export function PhotoLinks({ photo }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  const { timeZone } = useSite();
  const today = useToday();
  const openPhoto = useOpenPhoto();
  const openRecord = useOpenRecord();
  const { copies, retakes, records } = usePhotoRelations(photo.id);
  const { originalId, retakeOfId } = photo;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.links}
    >
      {records.map(record => (
        <Chip
          key={record.id}
          icon={tiles[recordModules[record.type]].icon}
          label={record.title}
          onPress={() => openRecord(record)}
        />
      ))}
      {originalId && (
        <Chip
          icon={ImageIcon}
          label={t('viewer.original')}
          onPress={() => openPhoto(originalId)}
        />
      )}
      {copies.map(({ id, uploaderName }) => (
        <Chip
          key={id}
          icon={PenLine}
          label={t('viewer.copy', { name: uploaderName })}
          onPress={() => openPhoto(id)}
        />
      ))}
      {retakeOfId && (
        <Chip
          icon={Columns2}
          label={t('viewer.earlierPhoto')}
          onPress={() => openPhoto(retakeOfId)}
        />
      )}
      {retakes.map(({ id, takenAt }) => (
        <Chip
          key={id}
          icon={Columns2}
          label={t('viewer.retake', {
            day: formatShortDay(getCalendarDate(takenAt, timeZone), today),
          })}
          onPress={() => openPhoto(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edges of the screen.
  scroller: { marginHorizontal: -spacing.lg },
  links: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
