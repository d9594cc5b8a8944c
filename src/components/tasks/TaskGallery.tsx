import type { Task } from '@siteroll/core/contracts/tasks';
import { listDisplayPhotoIds } from '@siteroll/core/tasks/taskPhotos';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { useOpenPhoto } from '../../hooks/photos/useOpenPhoto';
import { usePermission } from '../../hooks/sites/usePermission';
import { useTaskPhotos } from '../../hooks/tasks/useTaskPhotos';
import { useAppNavigation } from '../../navigation/routes';
import { radii, spacing, useTheme } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { getFeedbackStyle, IconButton, OverlayBadge } from '../ui';

/** With several photos, each takes this share of the width, so that the next one is partly visible. */
const PHOTO_WIDTH_RATIO = 0.84;

interface GalleryPhotoProps {
  task: Task;
  photoId: string;
  number: number;
  width: number;
}

function GalleryPhoto({ task, photoId, number, width }: GalleryPhotoProps) {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openPhoto = useOpenPhoto();
  const { removePhoto } = useTaskPhotos();
  const canEdit = usePermission('tasks', 'write');
  // Without the photo log, a user loses access to an unlinked photo and cannot undo.
  const canRemove = usePermission('photos', 'read') && canEdit;
  const displayId = task.markupIdsByPhotoId[photoId] ?? photoId;

  return (
    <View style={[styles.photo, { width, backgroundColor: colors.field }]}>
      <Pressable
        role="button"
        aria-label={t('photos.open', { number })}
        style={({ pressed }) => [styles.fill, getFeedbackStyle(pressed)]}
        onPress={() => openPhoto(displayId, listDisplayPhotoIds(task))}
      >
        <PhotoImage
          photoId={displayId}
          variant="image"
          resizeMode="cover"
          style={styles.fill}
        />
      </Pressable>
      {displayId !== photoId && (
        <OverlayBadge icon={PenLine} label={t('photos.markup')} />
      )}
      {task.afterPhotoIds.includes(photoId) && (
        <OverlayBadge corner="topLeft" icon={Check} label={t('photos.after')} />
      )}
      {canRemove && (
        <IconButton
          variant="overlay"
          icon={X}
          label={t('photos.remove', { number })}
          style={styles.removeButton}
          onPress={() => removePhoto(task, photoId)}
        />
      )}
      {canEdit && (
        <IconButton
          variant="overlay"
          icon={PenLine}
          label={t('photos.markUp', { number })}
          style={styles.markupButton}
          onPress={() => navigation.navigate('Markup', { photoId: displayId })}
        />
      )}
    </View>
  );
}

export function TaskGallery({ task }: { task: Task }) {
  const [galleryWidth, setGalleryWidth] = useState(0);
  const photoWidth =
    galleryWidth * (task.photoIds.length > 1 ? PHOTO_WIDTH_RATIO : 1);
  // "After" photos come first, because they show the current condition.
  const photoIds = [...new Set([...task.afterPhotoIds, ...task.photoIds])];
  return (
    <View
      style={styles.gallery}
      onLayout={event => setGalleryWidth(event.nativeEvent.layout.width)}
    >
      {galleryWidth > 0 && (
        <FlatList
          horizontal
          data={photoIds}
          keyExtractor={photoId => photoId}
          initialNumToRender={2}
          windowSize={3}
          snapToInterval={photoWidth + spacing.sm}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.photos}
          renderItem={({ item: photoId, index }) => (
            <GalleryPhoto
              task={task}
              photoId={photoId}
              number={index + 1}
              width={photoWidth}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { width: '100%', aspectRatio: 3 / 2 },
  photos: { gap: spacing.sm },
  photo: { height: '100%', borderRadius: radii.card, overflow: 'hidden' },
  fill: { flex: 1 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  markupButton: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
