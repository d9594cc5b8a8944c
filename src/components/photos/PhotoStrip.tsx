import { limits } from '@siteroll/core/limits';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import {
  getAttachmentKey,
  type PhotoAttachment,
} from '../../services/photos/photoAttachment';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import {
  maxFontScales,
  overlayColors,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { getFeedbackStyle, Icon, Text } from '../ui';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { PhotoPreviewSheet } from './PhotoPreviewSheet';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PreparationProgress } from './PreparationProgress';
import { ThumbnailFrame } from './ThumbnailFrame';

interface PhotoStripProps<Attachment extends PhotoAttachment> {
  photos: readonly Attachment[];
  /** The most photos that the strip can hold. */
  maxCount?: number;
  size?: number;
  onAdd?(photos: PreparedPhoto[]): unknown;
  onRemove?(attachment: Attachment): void;
}

/** A scrolling row of photos that open on tap, with optional Add and Remove controls. */
export function PhotoStrip<Attachment extends PhotoAttachment>({
  photos,
  maxCount = limits.photosPerBatch,
  size = 96,
  onAdd,
  onRemove,
}: PhotoStripProps<Attachment>) {
  const { t } = useTranslation('photos');
  const openPhoto = useOpenPhoto();
  const picker = usePickPhotos();
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const [previewedPhoto, setPreviewedPhoto] = useState<PreparedPhoto | null>(
    null,
  );
  const remainingCount = Math.min(
    maxCount - photos.length,
    limits.photosPerBatch,
  );
  const addLabel = t(maxCount === 1 ? 'addPhoto' : 'addPhotos');

  function openAttachment(attachment: PhotoAttachment) {
    if (typeof attachment === 'string') {
      openPhoto(
        attachment,
        photos.flatMap(photo => (typeof photo === 'string' ? photo : [])),
      );
    } else {
      setPreviewedPhoto(attachment);
    }
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {onAdd && remainingCount > 0 && (
          <ThumbnailFrame
            size={size}
            label={addLabel}
            onPress={() => setIsSourceOpen(!picker.progress)}
            style={styles.addTile}
          >
            <Icon icon={ImagePlus} size="lg" tone="brand" />
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {addLabel}
            </Text>
          </ThumbnailFrame>
        )}
        {photos.map((attachment, index) => (
          <View key={getAttachmentKey(attachment)}>
            <AttachmentThumbnail
              attachment={attachment}
              size={size}
              label={t('numberedPhoto', { number: index + 1 })}
              onPress={() => openAttachment(attachment)}
            />
            {onRemove && (
              <Pressable
                role="button"
                aria-label={t('removePhoto', { number: index + 1 })}
                disabled={picker.progress !== null}
                onPress={() => onRemove(attachment)}
                style={({ pressed }) => [
                  styles.removeTarget,
                  getFeedbackStyle(pressed),
                ]}
              >
                <View style={styles.removeCircle}>
                  <Icon icon={X} size="xs" color={overlayColors.text} />
                </View>
              </Pressable>
            )}
          </View>
        ))}
      </ScrollView>
      <PreparationProgress progress={picker.progress} />
      <PhotoPreviewSheet
        photo={previewedPhoto}
        onClose={() => setPreviewedPhoto(null)}
      />
      {onAdd && (
        <PhotoSourceSheet
          isOpen={isSourceOpen}
          onClose={() => setIsSourceOpen(false)}
          picker={picker}
          maxCount={remainingCount}
          onPick={onAdd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: {
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: overlayColors.background,
  },
});
