import type { Task } from '../contracts/tasks';
import { createKeyComparator } from '../lists/comparators';

/** Sorts a task with no due date after every dated task. */
export const UNDATED_SORT_KEY = '9999-12-31';

type DueOrderFields = Pick<Task, 'dueDate' | 'createdAt' | 'id'>;

/** Most overdue first, undated last, and otherwise oldest first. */
export const compareByDueDate = createKeyComparator<DueOrderFields>(
  'asc',
  ({ dueDate, createdAt, id }) =>
    `${dueDate ?? UNDATED_SORT_KEY} ${createdAt} ${id}`,
);

export const compareByCompletion = createKeyComparator<Task>(
  'desc',
  ({ completedAt, id }) => `${completedAt} ${id}`,
);
