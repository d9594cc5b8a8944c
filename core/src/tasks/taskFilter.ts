import type { Task, TaskCount } from '../contracts/tasks';
import type { TaskState } from './states';

/** An absent key matches every task. Null matches the tasks with no assignee or no unit. */
export interface TaskFilter {
  state?: TaskState | 'unfinished';
  assigneeId?: string | null;
  unit?: string | null;
  photoId?: string;
  issueId?: string;
}

function matchesStateAndAssignee(
  task: Pick<Task, 'state' | 'assigneeId'>,
  { state, assigneeId }: TaskFilter,
): boolean {
  const isStateMatch =
    state === 'unfinished'
      ? task.state !== 'complete'
      : state === undefined || task.state === state;
  return (
    isStateMatch && (assigneeId === undefined || task.assigneeId === assigneeId)
  );
}

export function matchesTaskFilter(task: Task, filter: TaskFilter): boolean {
  const { unit, photoId, issueId } = filter;
  return (
    matchesStateAndAssignee(task, filter) &&
    (unit === undefined || task.unit === unit) &&
    (issueId === undefined || task.issueId === issueId) &&
    (photoId === undefined || task.photoIds.includes(photoId))
  );
}

export function sumTaskCounts(
  counts: readonly TaskCount[],
  filter: Pick<TaskFilter, 'state' | 'assigneeId'>,
): number {
  const sum = counts
    .filter(count => matchesStateAndAssignee(count, filter))
    .reduce((total, count) => total + count.taskCount, 0);
  // A queued change can subtract a task that another user has already moved.
  return Math.max(0, sum);
}
