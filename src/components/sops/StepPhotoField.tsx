import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import type { SopFormValues } from '../../services/sops/sopForm';
import { spacing } from '../../theme';
import { AttachmentThumbnail } from '../photos/AttachmentThumbnail';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { PreparationProgress } from '../photos/PreparationProgress';
import { TextButton } from '../ui';

const THUMBNAIL_SIZE = 72;

interface StepPhotoFieldProps {
  control: Control<SopFormValues>;
  index: number;
}

export function StepPhotoField({ control, index }: StepPhotoFieldProps) {
  const { t } = useTranslation('sops');
  const { field } = useController({ control, name: `steps.${index}.photo` });
  const picker = usePickPhotos();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const number = index + 1;

  if (picker.progress) {
    return <PreparationProgress progress={picker.progress} />;
  }
  return (
    <View style={styles.row}>
      {field.value ? (
        <>
          <AttachmentThumbnail
            attachment={field.value}
            size={THUMBNAIL_SIZE}
            label={t('stepPhoto', { number })}
          />
          <TextButton
            isCompact
            tone="neutral"
            label={t('editor.removePhoto')}
            aria-label={t('editor.removePhotoLabel', { number })}
            onPress={() => field.onChange(null)}
          />
        </>
      ) : (
        <TextButton
          isCompact
          icon={Camera}
          label={t('editor.addPhoto')}
          aria-label={t('editor.addPhotoLabel', { number })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        picker={picker}
        maxCount={1}
        onPick={([photo]) => field.onChange(photo)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
