import { billRoutes } from '@siteroll/core/contracts/bills';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listCachedRecords } from '../../src/services/cache/cachedRecords';
import {
  createListQuery,
  LEADING_PAGE_COUNT,
  listRecords,
  scrolledQueryHashes,
} from '../../src/services/cache/listQuery';
import {
  defineListPrefetch,
  prefetchQueries,
} from '../../src/services/cache/prefetch';
import {
  createQueryClient,
  invalidateSite,
} from '../../src/services/cache/queryClient';
import {
  persistQueries,
  restoreQueries,
} from '../../src/services/cache/queryPersister';
import { createChangeStorage } from '../../src/services/outbox/changeStorage';
import { defineCollection } from '../../src/services/outbox/collection';
import { loadOutbox } from '../../src/services/outbox/outbox';
import { createNodeDevice } from '../helpers/nodeDevice';

const PAGE_SIZE = 2;
const collection = defineCollection('records');
const compare = (left, right) => left.rank - right.rank;
const ownerAccess = { role: 'owner', modules: [], isLapsed: false };
const memberAccess = { ...ownerAccess, role: 'member' };

let device, context, serverRecords;

function createRecord(rank, fields = {}) {
  return { id: `record-${rank}`, rank, ...fields };
}

async function fetchPage({ query: { cursor = '-Infinity' } }) {
  const records = serverRecords.filter(({ rank }) => rank > Number(cursor));
  const items = records.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: records.length > PAGE_SIZE ? String(items.at(-1).rank) : null,
  };
}

beforeEach(async () => {
  device = createNodeDevice('', path.join(tmpdir(), randomUUID()));
  serverRecords = Array.from({ length: 40 }, (_item, rank) =>
    createRecord(rank),
  );
  context = {
    userId: 'user',
    siteId: 'site',
    api: { sendRequest: jest.fn(fetchPage) },
    outbox: await loadOutbox(createChangeStorage(device, 'user')),
    queryClient: createQueryClient('user'),
  };
  persistQueries(context.queryClient, device.keyValueStore, 'cache');
  scrolledQueryHashes.clear();
});

const entries = [
  defineListPrefetch(collection, billRoutes.list, {
    compare,
    loadsAllPages: true,
  }),
];

function runPrefetch(access = ownerAccess) {
  return prefetchQueries(
    context,
    access,
    entries,
    new AbortController().signal,
  );
}

async function listRestoredRecords() {
  const queryClient = createQueryClient('user');
  await restoreQueries(queryClient, device.keyValueStore, 'cache');
  return listCachedRecords({ ...context, queryClient }, collection).body;
}

describe('a list with ten loaded pages', () => {
  let observer;

  beforeEach(async () => {
    observer = new InfiniteQueryObserver(
      context.queryClient,
      createListQuery(context, collection, billRoutes.list, { compare }),
    );
    scrolledQueryHashes.set('screen', observer.getCurrentQuery().queryHash);
    for (let pageCount = 0; pageCount < 10; pageCount++) {
      await observer.fetchNextPage();
    }
    context.api.sendRequest.mockClear();
  });

  test('refetches only its leading pages', async () => {
    await observer.refetch();
    expect(context.api.sendRequest).toHaveBeenCalledTimes(LEADING_PAGE_COUNT);
  });

  test('does not store its leading pages again for a further page', async () => {
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    await observer.fetchNextPage();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('stores its leading pages after a refetch', async () => {
    serverRecords.unshift(createRecord(-1));
    await observer.refetch();
    expect(await listRestoredRecords()).toEqual(
      serverRecords.slice(0, LEADING_PAGE_COUNT * PAGE_SIZE),
    );
  });

  test('has no gap and no repeat after an insert, a refetch and a further page', async () => {
    serverRecords.unshift(createRecord(-1));
    await observer.refetch();
    const { data } = await observer.fetchNextPage();
    expect(listRecords(data)).toEqual(serverRecords.slice(0, 23));
  });

  test('has no gap after more inserts than the leading pages hold', async () => {
    for (let rank = -1; rank > -10; rank--) {
      serverRecords.unshift(createRecord(rank));
    }
    await observer.refetch();
    const { data } = await observer.fetchNextPage();
    expect(listRecords(data)).toEqual(serverRecords.slice(0, 8));
  });

  test('keeps an acknowledged delete on a page that is not refetched', async () => {
    const [deletedRecord] = serverRecords.splice(15, 1);
    await context.outbox.addChange({
      siteId: 'site',
      request: { method: 'DELETE', path: '/' },
      effects: [collection.delete(deletedRecord)],
    });
    await context.outbox.acknowledgeChange(
      context.outbox.listQueuedChanges()[0],
    );
    const { data } = await observer.refetch();
    expect(listRecords(data)).toEqual(serverRecords.slice(0, 19));
  });

  test('drops its later pages once its screen has closed', async () => {
    scrolledQueryHashes.clear();
    const { data } = await observer.refetch();
    expect(data.pages).toHaveLength(LEADING_PAGE_COUNT);
  });
});

describe('prefetch', () => {
  test('does not repeat a recent request', async () => {
    await runPrefetch();
    context.api.sendRequest.mockClear();
    await runPrefetch();
    expect(context.api.sendRequest).not.toHaveBeenCalled();
  });

  test('requests nothing of a module that the user lacks', async () => {
    await runPrefetch(memberAccess);
    expect(context.api.sendRequest).not.toHaveBeenCalled();
  });
});

describe('a whole list of over 3 MB', () => {
  beforeEach(async () => {
    serverRecords = serverRecords.map(({ rank }) =>
      createRecord(rank, { note: '漏漏漏😀"'.repeat(6_000) }),
    );
    await runPrefetch();
  });

  test('is restored', async () => {
    expect(await listRestoredRecords()).toEqual(serverRecords);
  });

  test('has no stored value over 1 MB', () => {
    const byteCounts = [...device.entries.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(byteCounts.length).toBeGreaterThan(3);
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('is dropped when its write was interrupted', async () => {
    device.entries.delete([...device.entries.keys()].at(-1));
    expect(await listRestoredRecords()).toEqual([]);
  });
});

test('a query whose first fetch predates an invalidation is fetched again', async () => {
  let serverValue = 'before';
  const observer = new QueryObserver(context.queryClient, {
    queryKey: [context.userId, context.siteId, {}],
    queryFn: async () => serverValue,
  });
  const unsubscribe = observer.subscribe(() => {});
  serverValue = 'after';
  await invalidateSite(context.queryClient, context.siteId);
  unsubscribe();

  expect(observer.getCurrentResult().data).toBe('after');
});
