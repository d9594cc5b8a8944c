import type { Task } from '@siteroll/core/contracts/tasks';
import { areTitlesSimilar } from '@siteroll/core/drafts/similarTitles';
import { useMemo } from 'react';
import type { DraftValues } from '../../services/drafts/draftItem';
import { useTaskList } from '../tasks/useTaskList';

/** An unfinished task in the same unit with much the same title, other than the draft's own. */
export function useDuplicateTask(
  draftId: string,
  { title, unit }: DraftValues,
): Task | undefined {
  const { items } = useTaskList(
    { state: 'unfinished', unit },
    { loadsAllPages: true },
  );
  return useMemo(
    () =>
      items.find(
        task => task.id !== draftId && areTitlesSimilar(task.title, title),
      ),
    [items, draftId, title],
  );
}
