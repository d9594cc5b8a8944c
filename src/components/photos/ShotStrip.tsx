import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { spacing } from '../../theme';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { PhotoPreviewSheet } from './PhotoPreviewSheet';

const SHOT_SIZE = 56;

interface ShotStripProps<Shot> {
  shots: readonly Shot[];
  onRemove(shot: Shot): void;
}

/** The camera's shots. Removal takes a second tap in the preview, because the strip is next to the shutter. */
export function ShotStrip<Shot extends PreparedPhoto>({
  shots,
  onRemove,
}: ShotStripProps<Shot>) {
  const { t } = useTranslation(['photos', 'common']);
  const scrollViewRef = useRef<ScrollView>(null);
  const [previewedShot, setPreviewedShot] = useState<Shot | null>(null);

  function removePreviewedShot() {
    if (previewedShot) {
      onRemove(previewedShot);
      setPreviewedShot(null);
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {shots.map((shot, index) => (
          <AttachmentThumbnail
            key={shot.file.path}
            attachment={shot}
            size={SHOT_SIZE}
            label={t('numberedPhoto', { number: index + 1 })}
            onPress={() => setPreviewedShot(shot)}
          />
        ))}
      </ScrollView>
      <PhotoPreviewSheet
        photo={previewedShot}
        action={{
          label: t('common:actions.remove'),
          onPress: removePreviewedShot,
        }}
        onClose={() => setPreviewedShot(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, height: SHOT_SIZE },
  row: { gap: spacing.sm },
});
