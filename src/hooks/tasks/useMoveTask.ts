import type { Task } from '@siteroll/core/contracts/tasks';
import type { TaskState } from '@siteroll/core/tasks/states';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { useErrorToast } from '../app/useErrorToast';
import { useTaskActions } from './useTaskActions';

/** The returned function changes a task's state, offers Undo, and shows any error. */
export function useMoveTask({ offersAfterPhoto = false } = {}): (
  task: Task,
  state: TaskState,
) => Promise<void> {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { updateTask } = useTaskActions();
  const showToast = useToast();
  const showError = useErrorToast();

  return async (task, state) => {
    if (state === task.state) {
      return;
    }
    // Sent explicitly, so that neither a delayed request nor an undone reopening changes the completion time.
    const completedAt = task.completedAt ?? new Date().toISOString();
    const afterPhotoAction = {
      label: t('photos.addAfter'),
      onPress: () =>
        navigation.navigate('TaskDetail', {
          id: task.id,
          opensPhotoSource: true,
        }),
    };
    try {
      const movedTask = await updateTask(task, { state, completedAt });
      showToast({
        message: t('move.moved', { state: t(`states.${state}`) }),
        action:
          offersAfterPhoto && state === 'complete'
            ? afterPhotoAction
            : undefined,
        onUndo: () =>
          updateTask(movedTask, { state: task.state, completedAt }).catch(
            showError,
          ),
      });
    } catch (error) {
      showError(error);
    }
  };
}
