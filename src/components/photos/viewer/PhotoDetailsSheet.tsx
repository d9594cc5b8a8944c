import {
  photoDetailsSchema,
  type Photo,
  type PhotoDetails,
} from '@siteroll/core/contracts/photos';
import { useTranslation } from 'react-i18next';
import { usePhotoActions } from '../../../hooks/photos/usePhotoActions';
import {
  ControlledTextField,
  FormSheet,
  getChangedFields,
  useZodForm,
} from '../../form';
import { ControlledUnitField } from '../../site/ControlledUnitField';

/** Open while mounted. */
export function PhotoDetailsSheet({
  photo,
  onClose,
}: {
  photo: Photo;
  onClose(): void;
}) {
  const { t } = useTranslation('photos');
  const { updatePhoto } = usePhotoActions();
  const form = useZodForm(photoDetailsSchema, {
    caption: photo.caption,
    unit: photo.unit,
  });

  async function saveDetails(values: PhotoDetails) {
    const fields = getChangedFields<PhotoDetails>(photo, values);
    if (Object.keys(fields).length > 0) {
      await updatePhoto(photo, fields);
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('viewer.edit')}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="caption"
        label={t('caption')}
        placeholder={t('captionPlaceholder')}
        multiline
      />
      <ControlledUnitField control={form.control} name="unit" />
    </FormSheet>
  );
}
