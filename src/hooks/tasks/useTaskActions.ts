import {
  newTaskSchema,
  taskRoutes,
  type NewTask,
  type Task,
  type TaskPatch,
} from '@siteroll/core/contracts/tasks';
import {
  resolveFieldChanges,
  resolvePhotoChanges,
} from '@siteroll/core/tasks/taskPatch';
import { useTranslation } from 'react-i18next';
import { createId } from '../../services/createId';
import {
  taskCollection,
  taskEventCollection,
} from '../../services/tasks/collections';
import { useAccount } from '../app/useAccount';
import { useSubmitChange } from '../data/useSubmitChange';
import { useSite } from '../sites/useSite';

export function useTaskActions() {
  const { t } = useTranslation('tasks');
  const { user } = useAccount();
  const siteId = useSite().id;
  const submitChange = useSubmitChange();

  async function createTask(newTask: NewTask): Promise<Task> {
    const body = {
      ...newTaskSchema.parse(newTask),
      id: newTask.id ?? createId(),
    };
    const now = new Date().toISOString();
    const task: Task = {
      ...body,
      siteId,
      afterPhotoIds: [],
      markupIdsByPhotoId: {},
      createdBy: user.id,
      createdAt: now,
      updatedAt: now,
      completedAt: body.state === 'complete' ? now : null,
    };
    await submitChange(taskRoutes.create, {
      body,
      label: t('changes.create', { title: task.title }),
      effects: [taskCollection.insert(task)],
    });
    return task;
  }

  async function updateTask(task: Task, patch: TaskPatch): Promise<Task> {
    const values = {
      ...resolveFieldChanges(task, patch, new Date().toISOString()),
      ...resolvePhotoChanges(task, patch),
    };
    await submitChange(taskRoutes.update, {
      params: { taskId: task.id },
      body: patch,
      label: t('changes.update', { title: task.title }),
      effects: [taskCollection.update(task, values)],
    });
    return { ...task, ...values };
  }

  function deleteTask(task: Task): Promise<void> {
    return submitChange(taskRoutes.delete, {
      params: { taskId: task.id },
      label: t('changes.delete', { title: task.title }),
      effects: [taskCollection.delete(task)],
    });
  }

  function addComment(task: Task, text: string): Promise<void> {
    const id = createId();
    return submitChange(taskRoutes.createComment, {
      params: { taskId: task.id },
      body: { id, text },
      label: t('changes.comment', { title: task.title }),
      effects: [
        taskEventCollection.insert({
          id,
          taskId: task.id,
          type: 'comment',
          value: text,
          previousValue: null,
          actorName: user.displayName,
          createdAt: new Date().toISOString(),
        }),
      ],
    });
  }

  return { createTask, updateTask, deleteTask, addComment };
}
