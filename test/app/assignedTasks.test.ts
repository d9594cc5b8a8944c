import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { matchesTaskFilter } from '@siteroll/core/tasks/taskFilter';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  defineListPrefetch,
  defineQueryPrefetch,
} from '../../src/services/cache/prefetch';
import { createQueryClient } from '../../src/services/cache/queryClient';
import {
  persistQueries,
  restoreQueries,
} from '../../src/services/cache/queryPersister';
import { createChangeStorage } from '../../src/services/outbox/changeStorage';
import { loadOutbox } from '../../src/services/outbox/outbox';
import {
  listAssignedPrefetches,
  MAX_PREFETCHED_TASKS,
  readAssignedTasks,
  SHARED_PAGE_SIZE,
} from '../../src/services/tasks/assignedTasks';
import { taskCollection } from '../../src/services/tasks/collections';
import { createNodeDevice } from '../helpers/nodeDevice';

const countsEntry = defineQueryPrefetch(taskRoutes.listCounts, { query: {} });
const boardEntry = defineListPrefetch(taskCollection, taskRoutes.list, {
  query: { state: 'unfinished', limit: SHARED_PAGE_SIZE },
});

let device, context, serverTasks;

async function sendRequest({ path: requestPath, query }) {
  if (requestPath.endsWith('/people')) {
    return { items: [{ id: 'theo' }, { id: 'rosa' }] };
  }
  if (requestPath.endsWith('/task-counts')) {
    return { items: serverTasks.map(task => ({ ...task, taskCount: 1 })) };
  }
  const tasks = serverTasks.filter(task => matchesTaskFilter(task, query));
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + query.limit;
  return {
    items: tasks.slice(startIndex, endIndex),
    nextCursor: endIndex < tasks.length ? String(endIndex) : null,
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createNodeDevice('', path.join(tmpdir(), randomUUID()));
  serverTasks = [];
  context = {
    userId: 'user',
    siteId: 'site',
    api: { sendRequest },
    outbox: await loadOutbox(createChangeStorage(device, 'user')),
    queryClient: createQueryClient('user'),
  };
  persistQueries(context.queryClient, device.keyValueStore, 'cache');
});
afterEach(() => jest.useRealTimers());

/** The new tasks sort first. */
function addServerTasks(assigneeId, taskCount) {
  for (let index = 0; index < taskCount; index++) {
    serverTasks.unshift({ id: randomUUID(), state: 'open', assigneeId });
  }
}

async function fetchEntries(entries) {
  for (const entry of entries) {
    jest.advanceTimersByTime(10_000);
    await entry.createQuery(context).fetchQuery();
  }
}

async function prefetchSite() {
  await fetchEntries([
    defineQueryPrefetch(siteRoutes.listPeople),
    boardEntry,
    countsEntry,
  ]);
  await fetchEntries(listAssignedPrefetches(context));
}

function describeList(assigneeId) {
  const { tasks, isComplete } = readAssignedTasks(context, assigneeId);
  return { taskCount: tasks.length, isComplete };
}

test('nothing more is prefetched while the shared page holds every task', async () => {
  addServerTasks('theo', SHARED_PAGE_SIZE);
  await prefetchSite();
  expect(listAssignedPrefetches(context)).toEqual([]);
});

test('past the prefetch limit, only the longest list is incomplete', async () => {
  addServerTasks('rosa', 1);
  addServerTasks('theo', MAX_PREFETCHED_TASKS);
  await prefetchSite();
  expect(['rosa', 'theo'].map(describeList)).toEqual([
    { taskCount: 1, isComplete: true },
    { taskCount: SHARED_PAGE_SIZE, isComplete: false },
  ]);
});

describe('a prefetched list of 900 tasks', () => {
  beforeEach(async () => {
    addServerTasks('theo', 900);
    await prefetchSite();
  });

  test('is complete after a restart', async () => {
    context.queryClient = createQueryClient('user');
    await restoreQueries(context.queryClient, device.keyValueStore, 'cache');
    expect(describeList('theo')).toEqual({ taskCount: 900, isComplete: true });
  });

  test('gains a task that the board fetched later', async () => {
    addServerTasks('theo', 1);
    await fetchEntries([boardEntry, countsEntry]);
    expect(describeList('theo')).toEqual({ taskCount: 901, isComplete: true });
  });

  test('omits a deleted task that an earlier list still holds', async () => {
    serverTasks.shift();
    await fetchEntries(listAssignedPrefetches(context));
    expect(describeList('theo')).toEqual({ taskCount: 899, isComplete: true });
  });

  test('is incomplete when a later count includes a task that no list holds', async () => {
    addServerTasks('theo', 1);
    await fetchEntries([countsEntry]);
    expect(describeList('theo')).toEqual({ taskCount: 900, isComplete: false });
  });

  test('stays complete after an unsent reassignment', async () => {
    await fetchEntries([countsEntry]);
    await context.outbox.addChange({
      siteId: 'site',
      request: { path: '' },
      effects: [taskCollection.update(serverTasks[0], { assigneeId: 'rosa' })],
    });
    expect(['theo', 'rosa'].map(describeList)).toEqual([
      { taskCount: 899, isComplete: true },
      { taskCount: 1, isComplete: true },
    ]);
  });
});
