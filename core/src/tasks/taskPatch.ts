import type { Task, TaskPatch } from '../contracts/tasks';

function getEarlierInstant(left: string, right: string): string {
  return new Date(Math.min(Date.parse(left), Date.parse(right))).toISOString();
}

/** The values that `patch` gives `task`. The server stores them, and the app shows them until it has. */
export function resolveTaskPatch(
  task: Task,
  patch: TaskPatch,
  now: string,
): Partial<Task> {
  const {
    addPhotoIds = [],
    addAfterPhotoIds = [],
    removePhotoIds = [],
    completedAt = now,
    ...fields
  } = patch;
  const values: Partial<Task> = { ...fields, updatedAt: now };
  if (patch.state === 'complete') {
    values.completedAt =
      task.completedAt ?? getEarlierInstant(completedAt, now);
  } else if (patch.state) {
    values.completedAt = null;
  }

  const mergePhotoIds = (...idLists: string[][]) =>
    [...new Set(idLists.flat())].filter(id => !removePhotoIds.includes(id));
  if (patch.addPhotoIds || patch.addAfterPhotoIds || patch.removePhotoIds) {
    values.photoIds = mergePhotoIds(
      task.photoIds,
      addPhotoIds,
      addAfterPhotoIds,
    );
    values.afterPhotoIds = mergePhotoIds(task.afterPhotoIds, addAfterPhotoIds);
  }
  return values;
}
