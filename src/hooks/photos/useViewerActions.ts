import type { Photo } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { createTemporaryPath } from '../../device/fileNames';
import { formatShortDay } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { findUploadChange } from '../../services/photos/photoCollection';
import { useAccount } from '../app/useAccount';
import { useConfirmDelete } from '../app/useConfirmDelete';
import { useRedactPhoto } from '../redaction/useRedactPhoto';
import { useSite } from '../sites/useSite';
import { usePhotoActions } from './usePhotoActions';
import { usePhotoLoader } from './usePhotoLoader';

/** The viewer's destructive actions, each with its confirmation. */
export function useViewerActions(
  photo: Photo,
  onReplace: (photoId: string) => void,
) {
  const { t } = useTranslation(['photos', 'common']);
  const { files } = useDevice();
  const { outbox } = useAccount();
  const { timeZone } = useSite();
  const navigation = useAppNavigation();
  const loader = usePhotoLoader();
  const actions = usePhotoActions();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const requestRedaction = useRedactPhoto();

  async function redactPhoto() {
    const image = await loader.loadPhoto({
      siteId: photo.siteId,
      photoId: photo.id,
      variant: 'image',
    });
    // Redaction deletes its input, which must not be the cache's file.
    const file = createTemporaryPath('.jpg');
    await files.copyFile(image.file, file);
    const result = await requestRedaction({
      file,
      width: photo.width,
      height: photo.height,
    });
    if (!result) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('viewer.replaceTitle'),
      message: t(
        photo.originalId
          ? 'viewer.replaceCopyMessage'
          : 'viewer.replaceMessage',
      ),
      confirmLabel: t('viewer.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onReplace(await actions.replacePhoto(photo, result.photo));
    }
  }

  async function deletePhoto() {
    const day = formatShortDay(getCalendarDate(photo.takenAt, timeZone));
    const isDeleted = await confirmDelete({
      name: photo.caption || t('viewer.deleteName', { day }),
      message: t('viewer.deleteMessage'),
      onDelete: () => actions.deletePhoto(photo),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  async function discardUpload() {
    const isConfirmed = await confirm({
      title: t('viewer.discardTitle'),
      message: t('viewer.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    const change = findUploadChange(outbox.listQueuedChanges(), photo.id);
    if (isConfirmed && change) {
      navigation.goBack();
      await outbox.discardChange(change);
      await loader.evictPhoto(photo.siteId, photo.id);
    }
  }

  return { redactPhoto, deletePhoto, discardUpload };
}
