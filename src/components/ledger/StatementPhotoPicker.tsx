import { useTranslation } from 'react-i18next';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { joinDetails } from '../../i18n/formatters';
import type { StatementPhoto } from '../../services/ledger/statementDocument';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Checkbox, Row, RowGroup, Section } from '../ui';

const THUMBNAIL_SIZE = 56;

interface StatementPhotoPickerProps {
  photos: StatementPhoto[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function StatementPhotoPicker({
  photos,
  selectedIds,
  onChange,
}: StatementPhotoPickerProps) {
  const { t } = useTranslation('ledger');
  const openPhoto = useOpenPhoto();
  return (
    <Section
      title={t('statement.selectedPhotos', { count: selectedIds.length })}
    >
      <RowGroup>
        {photos.map(({ photoId, title, caption }) => (
          <Row
            key={photoId}
            leading={<PhotoThumbnail photoId={photoId} size={THUMBNAIL_SIZE} />}
            title={title}
            subtitle={caption}
            onPress={() => openPhoto(photoId)}
            trailingControl={
              <Checkbox
                label={joinDetails([title, caption])}
                isChecked={selectedIds.includes(photoId)}
                onChange={isChecked =>
                  onChange(
                    isChecked
                      ? [...selectedIds, photoId]
                      : selectedIds.filter(id => id !== photoId),
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
