import type { Task } from '../contracts/tasks';

/** Sorts a task with no due date after every dated task. */
export const UNDATED_SORT_KEY = '9999-12-31';

type DueOrderFields = Pick<Task, 'dueDate' | 'createdAt' | 'id'>;

function compareKeys(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function getDueKey({ dueDate, createdAt, id }: DueOrderFields): string {
  return `${dueDate ?? UNDATED_SORT_KEY} ${createdAt} ${id}`;
}

/** Most overdue first, undated last, and otherwise oldest first. */
export function compareByDueDate(
  left: DueOrderFields,
  right: DueOrderFields,
): number {
  return compareKeys(getDueKey(left), getDueKey(right));
}

/** Most recently completed first. */
export function compareByCompletion(left: Task, right: Task): number {
  return compareKeys(
    `${right.completedAt} ${right.id}`,
    `${left.completedAt} ${left.id}`,
  );
}
