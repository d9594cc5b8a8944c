import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { Field, type FieldProps } from '../ui/Field';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps extends FieldProps {
  value: readonly PhotoAttachment[];
  onChange(value: PhotoAttachment[]): void;
  maxCount?: number;
}

/** It uploads nothing. Pass `value` to `uploadPhotos` when the form is saved. */
export function PhotoField({
  value,
  onChange,
  maxCount,
  ...fieldProps
}: PhotoFieldProps) {
  return (
    <Field {...fieldProps}>
      <PhotoStrip
        photos={value}
        maxCount={maxCount}
        onAdd={photos => onChange([...value, ...photos])}
        onRemove={removedPhoto =>
          onChange(value.filter(photo => photo !== removedPhoto))
        }
      />
    </Field>
  );
}
