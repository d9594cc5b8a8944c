import type { Photo } from '@siteroll/core/contracts/photos';
import { useTranslation } from 'react-i18next';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDayAndTime, joinDetails } from '../../i18n/formatters';
import { formatPeriod } from '../../services/photoReport/reportHtml';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Badge, Row, RowGroup, Section } from '../ui';

/** A row opens the viewer, where a missing caption can be added. */
export function ReportPhotoList({ photos }: { photos: readonly Photo[] }) {
  const { t } = useTranslation(['photos', 'common']);
  const { timeZone } = useSite();
  const today = useToday();
  const formatUnit = useFormatUnit();
  const openPhoto = useOpenPhoto();
  const photoIds = photos.map(photo => photo.id);
  const title = joinDetails([
    t('common:photoCount', { count: photos.length }),
    formatPeriod(photos, timeZone),
  ]);
  return (
    <Section title={title}>
      <RowGroup>
        {photos.map(({ id, caption, unit, takenAt, isMarkup }) => (
          <Row
            key={id}
            title={caption || t('viewer.noCaption')}
            titleTone={caption ? undefined : 'neutral'}
            subtitle={joinDetails([
              unit && formatUnit(unit),
              formatDayAndTime(takenAt, timeZone, today),
            ])}
            leading={<PhotoThumbnail photoId={id} size={48} />}
            trailing={isMarkup && <Badge label={t('badges.markup')} />}
            onPress={() => openPhoto(id, photoIds)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
