import type { TaskState } from '@siteroll/core/tasks/states';
import type { ReactNode } from 'react';

export interface BoardLayoutProps {
  filterBar: ReactNode;
  /** Returns undefined until the count is known. */
  countTasks(state: TaskState): number | undefined;
  renderColumn(state: TaskState): ReactNode;
}
