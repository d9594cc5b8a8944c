import type { Task } from '@siteroll/core/contracts/tasks';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { useTaskPhotos } from '../../hooks/tasks/useTaskPhotos';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import { IconButton, OverlayBadge } from '../ui';

interface PhotoOverlayProps {
  task: Task;
  /** The photo that the task links to. */
  photoId: string;
  /** The latest markup copy of `photoId`, or `photoId` itself. */
  displayId: string;
  number: number;
}

function PhotoOverlay({ task, photoId, displayId, number }: PhotoOverlayProps) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { removePhoto } = useTaskPhotos();
  const canEdit = usePermission('tasks', 'write');
  // Without the photo log, a user loses access to an unlinked photo and cannot undo.
  const canRemove = usePermission('photos', 'read') && canEdit;

  return (
    <>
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
    </>
  );
}

export function TaskGallery({ task }: { task: Task }) {
  // "After" photos come first, because they show the current condition.
  const photos = [...task.afterPhotoIds, ...task.photoIds]
    .map(photoId => ({
      photoId,
      displayId: task.markupIdsByPhotoId[photoId] ?? photoId,
    }))
    .filter(
      ({ displayId }, index, allPhotos) =>
        allPhotos.findIndex(photo => photo.displayId === displayId) === index,
    );
  return (
    <PhotoCarousel
      photoIds={photos.map(photo => photo.displayId)}
      renderOverlay={index =>
        photos[index] && (
          <PhotoOverlay {...photos[index]} task={task} number={index + 1} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  markupButton: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
