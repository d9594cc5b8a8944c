import { limits } from '@siteroll/core/limits';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPhotosButtons } from '../../components/photos/AddPhotosButtons';
import { PhotoPreviewSheet } from '../../components/photos/PhotoPreviewSheet';
import { StagedPhotoCard } from '../../components/photos/StagedPhotoCard';
import { UploadUnitField } from '../../components/photos/UploadUnitField';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, EmptyState, TextButton } from '../../components/ui';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import {
  useStagedUpload,
  type StagedPhoto,
} from '../../hooks/photos/useStagedUpload';
import { useUploadReview } from '../../hooks/photos/useUploadReview';

export function PhotoUploadScreen() {
  const { t } = useTranslation(['photos', 'common']);
  const showError = useErrorToast();
  const { photos, unit, setUnit, setCaption } = useStagedUpload();
  const { removePhoto, redactPhoto, submitUpload, discardUpload } =
    useUploadReview();
  const submission = useMutation({
    mutationFn: submitUpload,
    onError: showError,
  });
  const [previewedPhoto, setPreviewedPhoto] = useState<StagedPhoto | null>(
    null,
  );

  if (photos.length === 0) {
    return (
      <SiteScreen
        title={t('upload.title')}
        layout="fixed"
        footer={<AddPhotosButtons defaultUnit={unit} />}
      >
        <EmptyState
          icon={Camera}
          title={t('upload.emptyTitle')}
          message={t('upload.emptyMessage')}
        />
      </SiteScreen>
    );
  }
  return (
    <SiteScreen
      title={t('upload.title')}
      headerRight={
        <TextButton
          tone="danger"
          label={t('common:actions.discard')}
          isDisabled={submission.isPending}
          onPress={() => discardUpload().catch(showError)}
        />
      }
      footer={
        <Button
          icon={CloudUpload}
          label={t('upload.submit', { count: photos.length })}
          isLoading={submission.isPending}
          onPress={() => submission.mutate()}
        />
      }
    >
      <UploadUnitField
        value={unit}
        onChange={nextUnit => setUnit(nextUnit).catch(showError)}
      />
      {photos.map((photo, index) => (
        <StagedPhotoCard
          key={photo.id}
          photo={photo}
          index={index}
          onOpen={() => setPreviewedPhoto(photo)}
          onChangeCaption={caption =>
            setCaption(photo.id, caption).catch(showError)
          }
          onRedact={() => redactPhoto(photo, index).catch(showError)}
          onRemove={() => removePhoto(photo, index).catch(showError)}
        />
      ))}
      {photos.length < limits.photosPerBatch && (
        <AddPhotosButtons isSecondary />
      )}
      <PhotoPreviewSheet
        photo={previewedPhoto}
        onClose={() => setPreviewedPhoto(null)}
      />
    </SiteScreen>
  );
}
