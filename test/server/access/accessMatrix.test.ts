import { moduleKeys } from '@siteroll/core/access/modules';
import { eq } from 'drizzle-orm';
import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { memberships } from '../../../server/src/db/schema/sites';
import { serverModules } from '../../../server/src/modules';
import { stubJobQueue } from '../../helpers/stubJobQueue';
import { startTestServer } from '../../helpers/testServer';
import type { AccessRow } from './accessRow';
import { listIds, substituteForeignIds } from './foreignIds';
import { takeSnapshot } from './snapshot';

const tableDirectory = path.join(__dirname, 'tables');
const rows: AccessRow[] = readdirSync(tableDirectory).flatMap(
  fileName => require(path.join(tableDirectory, fileName)).accessRows,
);

let server;

beforeAll(async () => {
  server = await startTestServer({ jobs: stubJobQueue });
});

// Each test starts with no rows and no files, which also keeps the snapshots small.
afterEach(async () => {
  const pool = server.services.db.$client;
  const { rows: sites } = await pool.query('delete from sites returning id');
  await pool.query(
    'delete from sessions; delete from users; delete from rate_limits',
  );
  for (const { id } of sites) {
    await rm(path.join(server.storageDirectory, id), {
      recursive: true,
      force: true,
    });
  }
});

afterAll(() => server.stop());

function formatRoute(route) {
  return `${route.method} ${route.path}`;
}

function listCases(isIncluded) {
  return rows
    .filter(row => isIncluded(row.audience))
    .map(row => [formatRoute(row.route), row]);
}

/** Seeds a new site. With `memberModules`, the actor is a member; otherwise it is the owner. */
async function seedRequest(row, memberModules?) {
  const owner = await server.createUser();
  const site = await server.createSite(owner);
  const actor = memberModules
    ? await server.createMember(site, { modules: memberModules })
    : owner;
  const params = { siteId: site.id };
  const input = await row.buildRequest?.({
    server,
    site,
    owner,
    actor,
    params,
  });
  const request = { ...input, params: { ...params, ...input?.params } };
  return { site, actor, request };
}

async function createOutsiders(site) {
  const { db } = server.services;
  const otherOwner = await server.createUser();
  await server.createSite(otherOwner);
  const pendingInvitee = await server.createMember(site, {
    modules: moduleKeys,
  });
  await db
    .update(memberships)
    .set({ userId: null })
    .where(eq(memberships.userId, pendingInvitee.id));
  const removedMember = await server.createMember(site, {
    modules: moduleKeys,
  });
  await db.delete(memberships).where(eq(memberships.userId, removedMember.id));
  return { otherOwner, pendingInvitee, removedMember };
}

/** Each entry is [description, caller, expected status]. */
async function listDeniedCallers({ audience }, site) {
  const callers = [
    ['signedOut', server.anonymous, 401],
    ...Object.entries(await createOutsiders(site)).map(entry => [
      ...entry,
      404,
    ]),
  ];
  if (audience === 'everyMember') {
    return callers;
  }
  const modules = moduleKeys.filter(
    key => audience === 'owner' || !audience.includes(key),
  );
  return [
    ...callers,
    ['member', await server.createMember(site, { modules }), 403],
  ];
}

/** `accepted`, or the status and code of an error whose body holds no id that the caller did not send. */
async function getOutcome(caller, route, request) {
  const response = await caller.sendRequest(route, request);
  const text = await response.text();
  if (response.ok) {
    return 'accepted';
  }
  const { missingIds = [], ...body } = JSON.parse(text);
  expect(listIds(request.body)).toEqual(expect.arrayContaining(missingIds));
  expect(listIds(body)).toEqual([]);
  expect(['code', 'message', 'fields']).toEqual(
    expect.arrayContaining(Object.keys(body)),
  );
  return `${response.status} ${body.code}`;
}

test('every route has a row in an access table', () => {
  const listedRoutes = new Set(rows.map(row => row.route));
  const unlistedRoutes = serverModules
    .flatMap(module => module.routes)
    .filter(({ route }) => !listedRoutes.has(route));
  expect(unlistedRoutes.map(({ route }) => formatRoute(route))).toEqual([]);
});

test.each(listCases(audience => audience === 'public'))(
  '%s is public',
  (_name, row) => {
    expect(row.route.access).toBe('public');
  },
);

describe.each(listCases(audience => audience === 'signedIn'))(
  '%s',
  (_name, row) => {
    test('accepts a signed-in user', async () => {
      const { actor, request } = await seedRequest(row);
      expect(await getOutcome(actor, row.route, request)).toBe('accepted');
    });

    test('rejects a signed-out caller and changes nothing', async () => {
      const { request } = await seedRequest(row);
      const snapshot = await takeSnapshot(server);
      expect(await getOutcome(server.anonymous, row.route, request)).toBe(
        '401 unauthorized',
      );
      expect(await takeSnapshot(server)).toEqual(snapshot);
    });

    test('reveals no site to a user who is not its member', async () => {
      const { site, request } = await seedRequest(row);
      for (const outsider of Object.values(await createOutsiders(site))) {
        const response = await outsider.sendRequest(row.route, request);
        expect(await response.text()).not.toContain(site.id);
      }
    });
  },
);

describe.each(
  listCases(audience => audience !== 'public' && audience !== 'signedIn'),
)('%s', (_name, row) => {
  const { route, audience, isAllowedWhenLapsed = route.method === 'GET' } = row;

  test('accepts the owner', async () => {
    const { actor, request } = await seedRequest(row);
    expect(await getOutcome(actor, route, request)).toBe('accepted');
  });

  if (audience !== 'owner') {
    test('accepts a member in the audience', async () => {
      const modules = audience === 'everyMember' ? [] : audience;
      const { actor, request } = await seedRequest(row, modules);
      expect(await getOutcome(actor, route, request)).toBe('accepted');
    });
  }

  test('rejects every other caller and changes nothing', async () => {
    const { site, request } = await seedRequest(row);
    const callers = await listDeniedCallers(row, site);
    const snapshot = await takeSnapshot(server);
    for (const [description, caller, expectedStatus] of callers) {
      const outcome = await getOutcome(caller, route, request);
      expect(`${description}: ${outcome}`).toContain(
        `${description}: ${expectedStatus}`,
      );
    }
    expect(await takeSnapshot(server)).toEqual(snapshot);
  });

  if (isAllowedWhenLapsed) {
    test('accepts the owner of a lapsed site', async () => {
      const { site, actor, request } = await seedRequest(row);
      await server.expireTrial(site);
      expect(await getOutcome(actor, route, request)).toBe('accepted');
    });
  } else {
    test('rejects the owner of a lapsed site and changes nothing', async () => {
      const { site, actor, request } = await seedRequest(row);
      await server.expireTrial(site);
      const snapshot = await takeSnapshot(server);
      expect(await getOutcome(actor, route, request)).toBe('403 site_lapsed');
      expect(await takeSnapshot(server)).toEqual(snapshot);
    });
  }

  if (row.buildRequest) {
    test('gives no access through the ids of another site', async () => {
      const { request: foreignRequest } = await seedRequest(row);
      const foreignIds = new Set(listIds(await takeSnapshot(server)));
      const { actor, request } = await seedRequest(row);
      const snapshot = await takeSnapshot(server);
      const listRequests = part =>
        substituteForeignIds(request, foreignRequest, part, foreignIds);

      for (const mixedRequest of listRequests('params')) {
        expect(await getOutcome(actor, route, mixedRequest)).toBe(
          '404 not_found',
        );
      }
      for (const mixedRequest of listRequests('body')) {
        expect(await getOutcome(actor, route, mixedRequest)).toMatch(
          /^40[04] /,
        );
      }
      // An id in the query is a filter, which may also match nothing.
      for (const mixedRequest of listRequests('query')) {
        const response = await actor.sendRequest(route, mixedRequest);
        const responseIds = listIds(await response.text());
        expect(responseIds.filter(id => foreignIds.has(id))).toEqual([]);
      }
      expect(await takeSnapshot(server)).toEqual(snapshot);
    });
  }
});
