import { useController, type FieldValues } from 'react-hook-form';
import { useRedactPhoto } from '../../hooks/redaction/useRedactPhoto';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import type { ControlledProps } from '../form';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Field, type FieldProps } from '../ui';

/** One optional `PhotoAttachment`. A new photo enters the form only after its redaction is confirmed. */
export function RedactedPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledProps<FieldProps, Values, Output>) {
  const { field } = useController({ control, name });
  const redactPhoto = useRedactPhoto();

  async function addPhoto([photo]: PreparedPhoto[]) {
    const result = photo && (await redactPhoto(photo));
    if (result) {
      field.onChange(result.photo);
    }
  }

  return (
    <Field {...fieldProps}>
      <PhotoStrip
        photos={field.value ? [field.value] : []}
        maxCount={1}
        onAdd={addPhoto}
        onRemove={() => field.onChange(null)}
      />
    </Field>
  );
}
