import { billRoutes } from '@siteroll/core/contracts/bills';
import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { sopRoutes } from '@siteroll/core/contracts/sops';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { randomUUID } from 'node:crypto';
import { createI18n } from '../../src/i18n/createI18n';
import { defineCollection } from '../../src/services/outbox/collection';
import { findDeletedRecord } from '../../src/services/outbox/findDeletedRecord';
import { formatTypedText } from '../../src/services/outbox/formatTypedText';
import { listOutboxEntries } from '../../src/services/outbox/outboxEntries';
import { recreateRecord } from '../../src/services/outbox/recreateRecord';
import { startHeadlessApp } from '../helpers/headlessApp';
import { createPhotoClient } from '../helpers/photoClient';
import { createSiteClient } from '../helpers/siteClient';
import { startTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';

const billFields = {
  kind: 'utility',
  payee: 'Water',
  amount: '40',
  dueDate: '2099-01-01',
};
const scheduleFields = {
  title: 'Test alarms',
  intervalMonths: 1,
  nextDue: '2027-01-30',
};

let server, owner, site, client, app;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.createUser();
  site = await server.createSite(owner);
  client = createSiteClient(owner, site);
  app = await startHeadlessApp(server.url, owner, site);
});
afterEach(() => app.stop());
afterAll(() => server.stop());

async function createDeletedRecord(routes, body) {
  const record = await client.callRoute(routes.create, { body });
  await client.callRoute(routes.delete, { record });
  return record;
}

function queueChange({ method, path }, record, body, effects) {
  return app.account.outbox.addChange({
    siteId: site.id,
    label: 'Change',
    request: {
      method,
      path: path.replace(':siteId', site.id).replace(/:\w+/, record.id),
      body,
    },
    effects,
  });
}

function queueEdit(collectionName, routes, record, fields) {
  return queueChange(routes.update, record, fields, [
    defineCollection(collectionName).update(record, fields),
  ]);
}

async function saveAsNew() {
  await waitUntil(
    () => app.account.sender.store.getState().sendingChanges.length === 0,
  );
  const [change] = app.listQueuedChanges();
  await recreateRecord(app.account.outbox, findDeletedRecord(change), change);
}

async function listSentRecords(routes) {
  await app.waitUntilSent();
  return client.listAllItems(routes.list);
}

describe('save as new', () => {
  test.each([
    [
      'tasks',
      taskRoutes,
      { title: 'Leak', room: 'Hall' },
      { description: 'Trap' },
    ],
    [
      'issues',
      issueRoutes,
      { title: 'Leak' },
      { status: 'resolved', actionTaken: 'New trap' },
    ],
    ['todos', todoRoutes, { text: 'Call Ines' }, { text: 'Call Rosa' }],
    ['schedules', scheduleRoutes, scheduleFields, { notes: 'All floors' }],
    [
      'serviceEntries',
      serviceEntryRoutes,
      { title: 'Boiler' },
      { notes: 'New seal' },
    ],
    [
      'inventory',
      inventoryRoutes,
      { name: 'Bulbs', qty: 4 },
      { location: 'Shed' },
    ],
    ['contacts', contactRoutes, { name: 'Ines' }, { notes: 'Mornings' }],
    [
      'sops',
      sopRoutes,
      { title: 'Close', steps: [{ text: 'Lock' }] },
      { title: 'Closing' },
    ],
    ['bills', billRoutes, billFields, { amount: '45.00' }],
  ])(
    'an edit in %s arrives on a copy of the record',
    async (collectionName, routes, body, fields) => {
      const record = await createDeletedRecord(routes, body);
      await queueEdit(collectionName, routes, record, fields);
      await saveAsNew();
      expect(await listSentRecords(routes)).toMatchObject([
        { ...body, ...fields, id: expect.not.stringMatching(record.id) },
      ]);
    },
  );

  test('later edits arrive in order after a restart', async () => {
    const task = await createDeletedRecord(taskRoutes, { title: 'Leak' });
    await queueEdit('tasks', taskRoutes, task, { title: 'Drip', room: 'Hall' });
    await queueEdit('tasks', taskRoutes, task, { title: 'Flood' });
    await waitUntil(() => app.listQueuedChanges()[0].rejection);
    app.device.setOnline(false);
    await saveAsNew();
    await app.restart();
    app.device.setOnline(true);
    expect(await listSentRecords(taskRoutes)).toMatchObject([
      { title: 'Flood', room: 'Hall' },
    ]);
  });

  test('a rejected comment moves to the copy', async () => {
    const task = await createDeletedRecord(taskRoutes, { title: 'Leak' });
    await queueEdit('tasks', taskRoutes, task, { room: 'Hall' });
    await queueChange(
      taskRoutes.createComment,
      task,
      { text: 'Part ordered' },
      [],
    );
    await saveAsNew();
    const [record] = await listSentRecords(taskRoutes);
    const { items } = await client.callRoute(taskRoutes.listEvents, { record });
    expect(items.map(event => event.value)).toContain('Part ordered');
  });

  test('a second attempt after a storage failure creates one record', async () => {
    const task = await createDeletedRecord(taskRoutes, { title: 'Leak' });
    await queueEdit('tasks', taskRoutes, task, { room: 'Hall' });
    await waitUntil(() => app.listQueuedChanges()[0].rejection);
    const { setItem } = app.device.keyValueStore;
    jest
      .spyOn(app.device.keyValueStore, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(saveAsNew()).rejects.toThrow('Disk full');
    await app.restart();
    await saveAsNew();
    expect(await listSentRecords(taskRoutes)).toMatchObject([{ room: 'Hall' }]);
  });

  test('an SOP is copied without the photos that were deleted with it', async () => {
    const photo = await createPhotoClient(owner, site).uploadPhoto({
      module: 'sops',
    });
    const steps = [{ text: 'Lock', photoId: photo.id }];
    const sop = await createDeletedRecord(sopRoutes, { title: 'Close', steps });
    await queueEdit('sops', sopRoutes, sop, { title: 'Closing' });
    await saveAsNew();
    expect(await listSentRecords(sopRoutes)).toMatchObject([
      { steps: [{ text: 'Lock', photoId: null }] },
    ]);
  });

  test('the copy of a recurring bill starts no second series', async () => {
    const bill = await createDeletedRecord(billRoutes, {
      ...billFields,
      recurring: true,
    });
    await queueEdit('bills', billRoutes, bill, { amount: '45.00' });
    await saveAsNew();
    expect(await listSentRecords(billRoutes)).toMatchObject([
      { recurring: false },
    ]);
  });

  test('an edit with another rejection has no deleted record', async () => {
    const task = await client.callRoute(taskRoutes.create, {
      body: { title: 'Leak' },
    });
    await server.expireTrial(site);
    await queueEdit('tasks', taskRoutes, task, { room: 'Hall' });
    await waitUntil(() => app.listQueuedChanges()[0].rejection);
    expect(findDeletedRecord(app.listQueuedChanges()[0])).toBeUndefined();
  });
});

test('a service of a deleted schedule is logged without it', async () => {
  const schedule = await createDeletedRecord(scheduleRoutes, scheduleFields);
  const body = {
    id: randomUUID(),
    scheduleId: schedule.id,
    title: schedule.title,
    notes: 'New battery',
  };
  await queueChange(serviceEntryRoutes.create, body, body, [
    defineCollection('serviceEntries').insert(body),
    defineCollection('schedules').update(schedule, {}),
  ]);
  expect(await listSentRecords(serviceEntryRoutes)).toMatchObject([
    { notes: 'New battery', scheduleId: null },
  ]);
});

test.each([
  [
    { description: 'Trap & <seal>', title: 'Leak' },
    'Edit\nTitle: Leak\nDescription: Trap & <seal>',
  ],
  [
    { steps: [{ text: 'Lock' }, { text: 'Leave' }] },
    'Edit\nSteps: 1. Lock\n2. Leave',
  ],
  [{ qty: 0 }, 'Edit\nOn hand: 0'],
  [{ state: 'complete', room: null, notes: '' }, ''],
  [undefined, ''],
])('the typed text of the body %j', (body, expectedText) => {
  const change = {
    label: 'Edit',
    request: { body },
    effects: [],
    referencedIds: [],
  };
  expect(
    formatTypedText(createI18n(), listOutboxEntries([change], [], [])),
  ).toBe(expectedText);
});
