import type { Task } from '@siteroll/core/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoActions } from '../photos/usePhotoActions';
import { useTaskActions } from './useTaskActions';

/** Both functions show their own errors. */
export function useTaskPhotos() {
  const { t } = useTranslation('tasks');
  const { uploadPhotos } = usePhotoActions();
  const { updateTask } = useTaskActions();
  const showToast = useToast();
  const showError = useErrorToast();

  function linkPhotos(task: Task, photoIds: string[], isAfter: boolean) {
    return updateTask(
      task,
      isAfter ? { addAfterPhotoIds: photoIds } : { addPhotoIds: photoIds },
    );
  }

  /** Photos added to a complete task are its "after" photos. */
  async function addPhotos(task: Task, photos: PreparedPhoto[]) {
    try {
      const photoIds = await uploadPhotos(photos, {
        module: 'tasks',
        unit: task.unit,
        caption: task.title,
      });
      await linkPhotos(task, photoIds, task.state === 'complete');
    } catch (error) {
      showError(error);
    }
  }

  async function removePhoto(task: Task, photoId: string) {
    const isAfter = task.afterPhotoIds.includes(photoId);
    try {
      const updatedTask = await updateTask(task, { removePhotoIds: [photoId] });
      showToast({
        message: t('photos.removed'),
        onUndo: () =>
          linkPhotos(updatedTask, [photoId], isAfter).catch(showError),
      });
    } catch (error) {
      showError(error);
    }
  }

  return { addPhotos, removePhoto };
}
