import { homeRoutes } from '@siteroll/core/contracts/home';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { createSiteClient } from '../helpers/siteClient';

// It is 1 March in New York and 2 March in Auckland.
const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');
const monthlyFields = { intervalMonths: 1, nextDue: '2027-01-30' };
const dayIntervalFields = { intervalDays: 30, nextDue: '2027-02-01' };

function createSchedule(fields, client = fixture.ownerClient) {
  return client.callRoute(scheduleRoutes.create, {
    body: { title: 'Change filters', ...fields },
  });
}

function updateSchedule(record, body) {
  return fixture.ownerClient.callRoute(scheduleRoutes.update, { record, body });
}

function logService(schedule, servicedAt, fields = {}) {
  return fixture.memberClient.callRoute(serviceEntryRoutes.create, {
    body: { scheduleId: schedule?.id, servicedAt, ...fields },
  });
}

function getSchedule(record) {
  return fixture.ownerClient.callRoute(scheduleRoutes.get, { record });
}

function listEntries(query) {
  return fixture.ownerClient.listAllItems(serviceEntryRoutes.list, query);
}

describe('logging a service', () => {
  test('advances a monthly schedule from 30 January to 28 February, then 30 March', async () => {
    const schedule = await createSchedule(monthlyFields);
    await logService(schedule, '2027-01-30');
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-02-28',
    });
    await logService(schedule, '2027-02-28');
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-03-30',
    });
  });

  test('on Wednesday keeps a weekly schedule on Monday', async () => {
    const schedule = await createSchedule({
      intervalWeeks: 1,
      nextDue: '2027-02-22',
    });
    await logService(schedule, '2027-02-24');
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-03-01',
    });
  });

  test.each([monthlyFields, dayIntervalFields])(
    'with an earlier date leaves the schedule %j unchanged',
    async fields => {
      const schedule = await createSchedule(fields);
      await logService(schedule, '2027-03-01');
      const expected = await getSchedule(schedule);
      await logService(schedule, '2027-01-10');
      expect(await getSchedule(schedule)).toEqual(expected);
    },
  );

  test('twice at once for the same due date advances the schedule once', async () => {
    const schedule = await createSchedule(monthlyFields);
    await Promise.all(
      ['2027-01-12', '2027-01-29'].map(date =>
        logService(schedule, date, { fulfilledDueDate: '2027-01-30' }),
      ),
    );
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-02-28',
      lastServicedAt: '2027-01-29',
    });
  });

  test('cannot fulfill a date after the next due date', async () => {
    const schedule = await createSchedule(monthlyFields);
    await logService(schedule, '2027-01-29', {
      fulfilledDueDate: '2027-12-30',
    });
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-02-28',
    });
  });

  test('needs no schedule', async () => {
    expect(
      await logService(null, undefined, { title: 'Bled radiators' }),
    ).toMatchObject({
      scheduleId: null,
      servicedAt: '2027-03-01',
      servicedByName: 'Theo Marsh',
    });
  });

  test.each([
    [{}, { title: 'Say what was done.' }],
    [
      { title: 'Bled radiators', servicedAt: '2028-03-01' },
      { servicedAt: 'Choose today or an earlier day.' },
    ],
  ])('rejects %j with a field error', async (body, fields) => {
    const response = await fixture.memberClient.sendRequest(
      serviceEntryRoutes.create,
      { body },
    );
    expect(response).toMatchObject({ status: 400, body: { fields } });
  });
});

describe('the service log', () => {
  test("lists one schedule's entries, latest first", async () => {
    const schedule = await createSchedule(dayIntervalFields);
    await logService(null, '2027-02-20', { title: 'Bled radiators' });
    await Promise.all(
      ['2027-01-05', '2027-02-05', '2026-12-05'].map(date =>
        logService(schedule, date),
      ),
    );
    const entries = await listEntries({ scheduleId: schedule.id });
    expect(entries.map(entry => entry.servicedAt)).toEqual([
      '2027-02-05',
      '2027-01-05',
      '2026-12-05',
    ]);
  });

  test('keeps the entries of a deleted schedule', async () => {
    const record = await createSchedule({ ...monthlyFields, unit: '4b' });
    await logService(record, '2027-01-30');
    await fixture.ownerClient.callRoute(scheduleRoutes.delete, { record });
    expect(await listEntries()).toMatchObject([
      { scheduleId: null, title: 'Change filters', unit: '4B' },
    ]);
  });

  test('deleting an entry restores its schedule', async () => {
    const schedule = await createSchedule(monthlyFields);
    const record = await logService(schedule, '2027-03-01');
    await fixture.ownerClient.callRoute(serviceEntryRoutes.delete, { record });
    expect(await getSchedule(schedule)).toEqual(schedule);
  });

  test("correcting an entry's date recalculates its schedule", async () => {
    const schedule = await createSchedule(dayIntervalFields);
    const record = await logService(schedule, '2027-03-01');
    await fixture.memberClient.callRoute(serviceEntryRoutes.update, {
      record,
      body: { servicedAt: '2027-02-20' },
    });
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-03-22',
    });
  });
});

describe('a schedule', () => {
  test.each([{}, { intervalDays: 0 }, { intervalDays: 7, intervalMonths: 1 }])(
    'with the interval %j is rejected',
    async fields => {
      const response = await fixture.ownerClient.sendRequest(
        scheduleRoutes.create,
        {
          body: { title: 'Change filters', nextDue: '2027-03-01', ...fields },
        },
      );
      expect(response.status).toBe(400);
    },
  );

  test('keeps its day of the month after a rename in February', async () => {
    const schedule = await createSchedule(monthlyFields);
    await logService(schedule, '2027-01-30');
    await updateSchedule(schedule, { title: 'Replace filters' });
    await logService(schedule, '2027-02-28');
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-03-30',
    });
  });

  test('keeps an edited due date after a back-dated service', async () => {
    const schedule = await createSchedule(dayIntervalFields);
    await logService(schedule, '2027-03-01');
    await updateSchedule(schedule, { nextDue: '2027-03-10' });
    await logService(schedule, '2027-01-01');
    expect(await getSchedule(schedule)).toMatchObject({
      nextDue: '2027-03-10',
    });
  });

  test('replaces its interval with one of another unit', async () => {
    const schedule = await createSchedule(dayIntervalFields);
    expect(await updateSchedule(schedule, { intervalWeeks: 2 })).toMatchObject({
      intervalDays: null,
      intervalWeeks: 2,
    });
  });
});

describe('Home', () => {
  test('counts the schedules that are due today or late', async () => {
    await Promise.all(
      ['2027-02-28', '2027-03-01', '2027-03-02'].map(nextDue =>
        createSchedule({ intervalDays: 30, nextDue }),
      ),
    );
    const summaries = await fixture.ownerClient.callRoute(
      homeRoutes.getTileSummaries,
    );
    expect(summaries.maintenance).toEqual({ count: 2 });
  });

  test("lists due schedules by each site's time zone", async () => {
    const aucklandSite = await fixture.server.createSite(fixture.owner, {
      timeZone: 'Pacific/Auckland',
    });
    const fields = { intervalDays: 30, nextDue: '2027-03-02' };
    await createSchedule(fields);
    const { id } = await createSchedule(
      fields,
      createSiteClient(fixture.owner, aucklandSite),
    );
    expect(
      await fixture.owner.callRoute(homeRoutes.listAttentionItems),
    ).toMatchObject({
      items: [{ type: 'schedule', id, daysLate: 0 }],
      totalCount: 1,
    });
  });
});

test('editing a service of a deleted schedule keeps the due date that it was for', async () => {
  const schedule = await createSchedule(monthlyFields);
  const record = await logService(schedule, '2027-01-30');
  await fixture.ownerClient.callRoute(scheduleRoutes.delete, {
    record: schedule,
  });
  expect(
    await fixture.ownerClient.callRoute(serviceEntryRoutes.update, {
      record,
      body: { notes: 'Both filters' },
    }),
  ).toMatchObject({ fulfilledDueDate: '2027-01-30' });
});
