import { accountRoutes } from '@siteroll/core/contracts/account';
import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import {
  enqueueDigestsJob,
  sendDigestJob,
} from '../../server/src/modules/reminders/digestJobs';
import { createBill } from '../helpers/createBill';
import { createLedgerClient } from '../helpers/ledgerClient';
import { listMails, waitForMail } from '../helpers/mail';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

// Night in every time zone that the tests use, so a cron run cannot enqueue a digest first.
const fixture = setUpSiteFixture('2027-03-10T23:00:00Z');

function createTask(title, dueDate, fields = {}) {
  return fixture.ownerClient.callRoute(taskRoutes.create, {
    body: { title, dueDate, ...fields },
  });
}

async function listUpcomingTitles(user) {
  const { items } = await user.callRoute(reminderRoutes.listUpcomingItems);
  return items.map(item => item.title);
}

describe('upcoming items', () => {
  async function seedEveryType() {
    await createTask('Leak', '2027-03-12');
    await createBill(fixture.owner, fixture.site.id, {
      payee: 'Water',
      dueDate: '2027-03-15',
    });
    await createLedgerClient(fixture.owner, fixture.site);
    await fixture.ownerClient.callRoute(scheduleRoutes.create, {
      body: { title: 'Filters', intervalDays: 30, nextDue: '2027-03-10' },
    });
  }

  test('lists every type, earliest first', async () => {
    await seedEveryType();
    expect(await listUpcomingTitles(fixture.owner)).toEqual([
      'Filters',
      'Leak',
      'Water',
      'K. Osei',
    ]);
  });

  test('omits the modules that a member lacks', async () => {
    await seedEveryType();
    const member = await fixture.server.createMember(fixture.site, {
      modules: ['maintenance'],
    });
    expect(await listUpcomingTitles(member)).toEqual(['Filters']);
  });

  test('omits overdue, undated, distant and complete tasks', async () => {
    await createTask('Overdue', '2027-03-09');
    await createTask('Undated', null);
    await createTask('Distant', '2027-04-10');
    await createTask('Complete', '2027-03-12', { state: 'complete' });
    await createTask('Last day', '2027-04-09');
    expect(await listUpcomingTitles(fixture.owner)).toEqual(['Last day']);
  });

  test('omits the tasks of other people for a member', async () => {
    const member = await fixture.server.createMember(fixture.site);
    await createTask('Own', '2027-03-11', { assigneeId: member.id });
    await createTask('Unassigned', '2027-03-12');
    await createTask('Foreign', '2027-03-13', { assigneeId: fixture.owner.id });
    expect(await listUpcomingTitles(member)).toEqual(['Own', 'Unassigned']);
  });
});

describe('daily digest', () => {
  function setDigestZone(digestTimeZone, user = fixture.owner) {
    return user.sendRequest(accountRoutes.update, { body: { digestTimeZone } });
  }

  /** Runs the job on three connections at once, and returns how many digests the owner has had so far. */
  async function enqueueDigestsAt(instant) {
    const { server, owner } = fixture;
    server.clock.setTime(new Date(instant));
    await Promise.all(
      [1, 2, 3].map(() => enqueueDigestsJob.runJob(server.createContext(), {})),
    );
    const { rowCount } = await server.services.db.$client.query(
      "select from pgboss.job where name = $1 and data->>'userId' = $2",
      [sendDigestJob.name, owner.id],
    );
    return rowCount;
  }

  async function sendDigest(user) {
    await sendDigestJob.runJob(fixture.server.createContext(), {
      userId: user.id,
    });
    return listMails(fixture.server, user.email);
  }

  test('is enqueued once a day by concurrent and repeated runs', async () => {
    await setDigestZone('America/New_York');
    expect(await enqueueDigestsAt('2027-03-11T12:00:00Z')).toBe(1);
    expect(await enqueueDigestsAt('2027-03-11T12:15:00Z')).toBe(1);
    expect(await enqueueDigestsAt('2027-03-12T12:00:00Z')).toBe(2);
  });

  test('waits for 7:00 in the time zone of the user', async () => {
    await setDigestZone('Asia/Kathmandu');
    expect(await enqueueDigestsAt('2027-03-11T01:00:00Z')).toBe(0);
    expect(await enqueueDigestsAt('2027-03-11T01:15:00Z')).toBe(1);
  });

  test('is not repeated after a move to a later time zone', async () => {
    await setDigestZone('America/New_York');
    await enqueueDigestsAt('2027-03-11T12:00:00Z');
    await setDigestZone('America/Los_Angeles');
    expect(await enqueueDigestsAt('2027-03-11T15:00:00Z')).toBe(1);
  });

  test('mails the attention items as escaped text', async () => {
    await createTask('<b>Leak</b>', '2027-03-08', { unit: '4B' });
    await setDigestZone('America/New_York');
    await enqueueDigestsAt('2027-03-11T12:00:00Z');
    const mail = await waitForMail(
      fixture.server,
      fixture.owner.email,
      'What needs you on Thu, Mar 11',
    );
    expect(mail.text).toContain('<b>Leak</b>\nMaple Court · 4B · 3 days late');
    expect(mail.html).toContain('&lt;b&gt;Leak');
  });

  test('is not mailed to a user who may open none of the items', async () => {
    await createBill(fixture.owner, fixture.site.id);
    const member = await fixture.server.createMember(fixture.site);
    await setDigestZone('America/New_York', member);
    expect(await sendDigest(member)).toEqual([]);
  });

  test('is not mailed once it is turned off', async () => {
    await createTask('Leak', '2027-03-08');
    await setDigestZone('America/New_York');
    await setDigestZone(null);
    expect(await sendDigest(fixture.owner)).toEqual([]);
  });

  test('rejects an unknown time zone', async () => {
    expect((await setDigestZone('Mars/Olympus')).status).toBe(400);
  });
});
