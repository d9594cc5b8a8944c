import {
  taskFieldsSchema,
  type Task,
  type TaskFields,
  type TaskPatch,
} from '../contracts/tasks';

const partialFieldsSchema = taskFieldsSchema.partial();

type FieldChanges = Partial<
  TaskFields & Pick<Task, 'updatedAt' | 'completedAt'>
>;

function resolveCompletedAt(
  task: Task,
  { state, completedAt }: TaskPatch,
  now: string,
): string | null {
  if (state !== 'complete') {
    return null;
  }
  const isBackdated = completedAt && Date.parse(completedAt) < Date.parse(now);
  return task.completedAt ?? (isBackdated ? completedAt : now);
}

/** The values that `patch` gives `task`. The server stores them, and the app shows them until it has. */
export function resolveFieldChanges(
  task: Task,
  patch: TaskPatch,
  now: string,
): FieldChanges {
  return {
    ...partialFieldsSchema.parse(patch),
    ...(patch.state && { completedAt: resolveCompletedAt(task, patch, now) }),
    updatedAt: now,
  };
}

export function resolvePhotoChanges(
  task: Task,
  { addPhotoIds = [], addAfterPhotoIds = [], removePhotoIds = [] }: TaskPatch,
): Partial<Pick<Task, 'photoIds' | 'afterPhotoIds'>> {
  if ([...addPhotoIds, ...addAfterPhotoIds, ...removePhotoIds].length === 0) {
    return {};
  }
  const mergePhotoIds = (...idLists: string[][]) =>
    [...new Set(idLists.flat())].filter(id => !removePhotoIds.includes(id));
  return {
    photoIds: mergePhotoIds(task.photoIds, addPhotoIds, addAfterPhotoIds),
    afterPhotoIds: mergePhotoIds(task.afterPhotoIds, addAfterPhotoIds),
  };
}
