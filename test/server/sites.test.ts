import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sites } from '../../server/src/db/schema/sites';
import { createPhotoClient } from '../helpers/photoClient';
import { startTestServer } from '../helpers/testServer';

let server;
let owner;
let site;
let params;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.createUser();
  site = await createSite({
    units: ['1C', '2A', '4B'],
    secretNotes: 'Gate code 4471',
  });
  params = { siteId: site.id };
});
afterAll(() => server.stop());

function createSite(fields, user = owner) {
  return user.callRoute(siteRoutes.create, {
    body: { name: 'Maple Court', ...fields },
  });
}

function updateSite(body) {
  return owner.callRoute(siteRoutes.update, { params, body });
}

function renameUnits(newNames) {
  return updateSite({
    unitRenames: Object.entries(newNames).map(([formerName, currentName]) => ({
      formerName,
      currentName,
    })),
  });
}

function createTask(unit) {
  return owner.callRoute(taskRoutes.create, {
    params,
    body: { title: 'Leak', unit },
  });
}

async function getTaskUnit(task) {
  return (
    await owner.callRoute(taskRoutes.get, {
      params: { ...params, taskId: task.id },
    })
  ).unit;
}

test('a new site starts a 30-day trial', () => {
  expect(site).toMatchObject({ subStatus: 'trial', role: 'owner' });
  expect(Date.parse(site.trialEndsAt) - Date.parse(site.createdAt)).toBe(
    30 * 86_400_000,
  );
});

test('a repeated create request makes one site', async () => {
  const id = randomUUID();
  await Promise.all([createSite({ id }), createSite({ id })]);
  expect(
    (await owner.callRoute(siteRoutes.list)).items.map(item => item.id),
  ).toEqual([site.id, id]);
});

test('creating a site with the id of another owner’s site grants nothing', async () => {
  const stranger = await server.createUser();
  await expect(createSite({ id: site.id }, stranger)).rejects.toThrow('404');
  expect((await stranger.callRoute(siteRoutes.list)).items).toEqual([]);
});

test('a team account cannot create a site', async () => {
  await expect(createSite({}, await server.createMember(site))).rejects.toThrow(
    '403',
  );
});

test.each([
  ['Enter a name', { name: ' ' }],
  ['time zone', { timeZone: 'Mars/Olympus' }],
  ['time zone', { timeZone: '+01:00' }],
  [
    'at most 2,000 units',
    { units: Array.from({ length: 2001 }, (_value, index) => `${index}`) },
  ],
])('invalid input is rejected with "%s"', async (expectedMessage, fields) => {
  await expect(createSite(fields)).rejects.toThrow(expectedMessage);
});

test('an edit changes only the given fields', async () => {
  expect(await updateSite({ name: 'Elm Street' })).toEqual({
    ...site,
    name: 'Elm Street',
  });
});

describe('units', () => {
  test('tasks and photos follow a rename', async () => {
    const task = await createTask('4B');
    const photo = await createPhotoClient(owner, site).uploadPhoto({
      unit: '4B',
    });
    expect((await renameUnits({ '4B': 'Loft' })).units).toEqual([
      '1C',
      '2A',
      'Loft',
    ]);
    expect(await getTaskUnit(task)).toBe('Loft');
    const { items } = await owner.callRoute(photoRoutes.list, {
      params,
      query: { unit: 'Loft' },
    });
    expect(items).toMatchObject([{ id: photo.id }]);
  });

  test('a rename leaves other sites unchanged', async () => {
    const task = await createTask('4B');
    const otherSite = await createSite({ units: ['4B'] });
    await owner.callRoute(siteRoutes.update, {
      params: { siteId: otherSite.id },
      body: { unitRenames: [{ formerName: '4B', currentName: 'Loft' }] },
    });
    expect(await getTaskUnit(task)).toBe('4B');
  });

  test('two units can swap names', async () => {
    const tasks = [await createTask('1C'), await createTask('2A')];
    await renameUnits({ '1C': '2A', '2A': '1C' });
    expect(await Promise.all(tasks.map(getTaskUnit))).toEqual(['2A', '1C']);
  });

  test('a write queued before two renames gets the latest name', async () => {
    await renameUnits({ '4B': 'Loft' });
    await renameUnits({ Loft: 'Penthouse' });
    expect((await createTask('4B')).unit).toBe('Penthouse');
  });

  test('a former name can be used for a new unit', async () => {
    await renameUnits({ '4B': 'Loft' });
    await updateSite({ units: ['Loft', '4B'] });
    expect((await createTask('4B')).unit).toBe('4B');
  });

  test.each(['2A', 'Unit 2a'])(
    'a rename to the existing unit %s is rejected',
    async name => {
      await expect(renameUnits({ '4B': name })).rejects.toThrow(
        'a name of its own',
      );
    },
  );

  test('the records of a removed unit keep its name', async () => {
    const task = await createTask('4B');
    await updateSite({ units: ['1C'] });
    expect(await getTaskUnit(task)).toBe('4B');
  });
});

describe('protected notes', () => {
  test('are encrypted at rest and absent from the site response', async () => {
    const rows = await server.services.db
      .select()
      .from(sites)
      .where(eq(sites.id, site.id));
    expect(JSON.stringify(rows)).not.toContain('Gate code');
    expect(Object.keys(site).join()).not.toMatch(/secret/i);
  });

  test('a member with the module reads the latest text', async () => {
    const member = await server.createMember(site, {
      modules: ['secretNotes'],
    });
    const body = { secretNotes: 'Lockbox 2098' };
    await owner.callRoute(siteRoutes.setSecretNotes, { params, body });
    expect(
      await member.callRoute(siteRoutes.getSecretNotes, { params }),
    ).toEqual(body);
  });
});
