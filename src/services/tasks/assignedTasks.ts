import type { RouteContract, RouteResponse } from '@siteroll/core/api/route';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes, type Task } from '@siteroll/core/contracts/tasks';
import { limits } from '@siteroll/core/limits';
import {
  matchesTaskFilter,
  sumTaskCounts,
} from '@siteroll/core/tasks/taskFilter';
import { compareByDueDate } from '@siteroll/core/tasks/taskOrder';
import { listCachedRecords, type CacheContext } from '../cache/cachedRecords';
import {
  createListQuery,
  hasAllPages,
  type CachedList,
} from '../cache/listQuery';
import { defineListPrefetch, type PrefetchEntry } from '../cache/prefetch';
import type { CachedResponse } from '../cache/queryKeys';
import { createRouteQuery } from '../cache/routeQuery';
import { applyEffects, listLocalEffects } from '../outbox/applyEffects';
import { taskCollection } from './collections';
import { listCountDeltas } from './countDeltas';

/** Up to this many unfinished tasks, one cached page serves every filter. */
export const SHARED_PAGE_SIZE = 100;

/** About 1.5 MB of JSON, which leaves room for the other responses that are restored at start. */
export const MAX_PREFETCHED_TASKS = 2_000;

export function getAssignedFilter(assigneeId: string) {
  return { state: 'unfinished', assigneeId } as const;
}

export function getAssignedListOptions(assigneeId: string) {
  return {
    query: { ...getAssignedFilter(assigneeId), limit: limits.pageSize },
    compare: compareByDueDate,
    loadsAllPages: true,
  };
}

function getResponseState<Route extends RouteContract>(
  context: CacheContext,
  route: Route,
  query?: object,
) {
  const { queryKey } = createRouteQuery(context, route, { query });
  return context.queryClient.getQueryState<
    CachedResponse<RouteResponse<Route>>
  >(queryKey);
}

/** Each person's unfinished tasks, shortest list first, for a site whose tasks overflow the shared page. */
export function listAssignedPrefetches(context: CacheContext): PrefetchEntry[] {
  const counts =
    getResponseState(context, taskRoutes.listCounts, {})?.data?.body.items ??
    [];
  const people =
    getResponseState(context, siteRoutes.listPeople)?.data?.body.items ?? [];
  if (sumTaskCounts(counts, { state: 'unfinished' }) <= SHARED_PAGE_SIZE) {
    return [];
  }
  const assignees = people
    .map(({ id }) => ({
      id,
      taskCount: sumTaskCounts(counts, getAssignedFilter(id)),
    }))
    .sort((left, right) => left.taskCount - right.taskCount);
  const entries: PrefetchEntry[] = [];
  let totalCount = 0;
  for (const { id, taskCount } of assignees) {
    totalCount += taskCount;
    if (totalCount <= MAX_PREFETCHED_TASKS) {
      entries.push(
        defineListPrefetch(
          taskCollection,
          taskRoutes.list,
          getAssignedListOptions(id),
        ),
      );
    }
  }
  return entries;
}

/**
 * One person's cached list, updated from the lists fetched after it and from the outbox.
 * `isComplete` is false without all of its pages, or when a later count disagrees.
 */
export function readAssignedTasks(
  context: CacheContext,
  assigneeId: string,
): { tasks: Task[]; isComplete: boolean } {
  const { queryClient, outbox, siteId } = context;
  const filter = getAssignedFilter(assigneeId);
  const changes = outbox.store
    .getState()
    .changes.filter(change => change.siteId === siteId);
  const listEffects = (ackSequence: number) =>
    listLocalEffects(changes, taskCollection, ackSequence);

  const { queryKey } = createListQuery(
    context,
    taskCollection,
    taskRoutes.list,
    getAssignedListOptions(assigneeId),
  );
  const { data: list, dataUpdatedAt: fetchedAtMs = 0 } =
    queryClient.getQueryState<CachedList<Task>>(queryKey) ?? {};
  const cachedTasks = listCachedRecords(context, taskCollection, fetchedAtMs);
  const tasks = applyEffects(
    cachedTasks.body,
    listEffects(cachedTasks.ackSequence),
  ).filter(task => matchesTaskFilter(task, filter));
  if (!list || !hasAllPages(list)) {
    return { tasks, isComplete: false };
  }

  const counts = getResponseState(context, taskRoutes.listCounts, {});
  if (!counts?.data || counts.dataUpdatedAt <= fetchedAtMs) {
    return { tasks, isComplete: true };
  }
  const deltas = listCountDeltas(
    listEffects(counts.data.ackSequence),
    undefined,
  );
  const expectedCount = sumTaskCounts(
    [...counts.data.body.items, ...deltas],
    filter,
  );
  return { tasks, isComplete: tasks.length === expectedCount };
}
