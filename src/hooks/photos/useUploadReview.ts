import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { createTemporaryPath } from '../../device/fileNames';
import { useAppNavigation } from '../../navigation/routes';
import { createId } from '../../services/createId';
import { findUploadChange } from '../../services/photos/photoCollection';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { useRedactPhoto } from '../redaction/useRedactPhoto';
import { useStagedUpload, type StagedPhoto } from './useStagedUpload';
import { useUploadPhoto } from './useUploadPhoto';

/** The actions of the review screen on the staged upload. */
export function useUploadReview() {
  const { t } = useTranslation(['photos', 'common']);
  const { files } = useDevice();
  const { outbox } = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestRedaction = useRedactPhoto();
  const uploadPhoto = useUploadPhoto();
  const stagedUpload = useStagedUpload();
  const { photos, unit } = stagedUpload;

  /** Moves the photo to the temporary area, which the next start of the app clears. */
  async function unstagePhoto(photo: StagedPhoto): Promise<StagedPhoto> {
    const file = createTemporaryPath('.jpg');
    await files.copyFile(photo.file, file);
    await stagedUpload.removePhoto(photo);
    return { ...photo, file };
  }

  async function removePhoto(photo: StagedPhoto, index: number) {
    const removedPhoto = await unstagePhoto(photo);
    showToast({
      message: t('upload.removed'),
      onUndo: () => stagedUpload.addPhoto(removedPhoto, index).catch(showError),
    });
  }

  async function redactPhoto(photo: StagedPhoto, index: number) {
    const isConfirmed = await confirm({
      title: t('upload.paymentTitle'),
      message: t('upload.paymentMessage'),
      confirmLabel: t('redact'),
    });
    const result =
      isConfirmed && (await requestRedaction(await unstagePhoto(photo)));
    if (result) {
      await stagedUpload.addPhoto({ ...result.photo, redacted: true }, index);
    }
  }

  async function closeReview() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    await stagedUpload.clearUpload();
  }

  async function submitUpload() {
    const batchId = createId();
    for (const { id, caption, redacted, ...photo } of photos) {
      // An interrupted submit has already queued some of the photos.
      if (!findUploadChange(outbox.store.getState().changes, id)) {
        await uploadPhoto(photo, { id, caption, redacted, unit, batchId });
      }
    }
    await closeReview();
    showToast({ message: t('upload.queued', { count: photos.length }) });
  }

  async function discardUpload() {
    const isConfirmed = await confirm({
      title: t('upload.discardTitle', { count: photos.length }),
      message: t('upload.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await closeReview();
    }
  }

  return { removePhoto, redactPhoto, submitUpload, discardUpload };
}
