import { useTranslation } from 'react-i18next';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { Sheet, type Action } from '../ui';
import { AttachmentThumbnail } from './AttachmentThumbnail';

interface PhotoPreviewSheetProps {
  /** Null closes the sheet. */
  photo: PreparedPhoto | null;
  action?: Action;
  onClose(): void;
}

/** An enlarged view of a photo that has no record yet, and so cannot open in the viewer. */
export function PhotoPreviewSheet({
  photo,
  ...sheetProps
}: PhotoPreviewSheetProps) {
  const { t } = useTranslation('photos');
  return (
    photo && (
      <Sheet isOpen title={t('photo')} {...sheetProps}>
        <AttachmentThumbnail
          attachment={photo}
          label={t('photo')}
          style={{ aspectRatio: photo.width / photo.height }}
        />
      </Sheet>
    )
  );
}
