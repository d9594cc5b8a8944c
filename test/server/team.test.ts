import { defaultModuleKeys } from '@siteroll/core/access/modules';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { systemRoutes } from '@siteroll/core/contracts/system';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { teamRoutes } from '@siteroll/core/contracts/team';
import sharp from 'sharp';
import { createHttpClient } from '../../dev/server/httpClient';
import { createLogger } from '../../server/src/http/logging';
import { inviteMailJob } from '../../server/src/modules/team/inviteMail';
import {
  createEmail,
  listMails,
  waitForCode,
  waitForMail,
} from '../helpers/mail';
import { createPhotoClient } from '../helpers/photoClient';
import { startTestServer } from '../helpers/testServer';
import { waitForBlockedQuery } from '../helpers/waitForBlockedQuery';
import { waitUntil } from '../helpers/waitUntil';

const signUpFields = { displayName: 'Ana Ruiz', password: 'first-password' };

let server;
let owner;
let site;
let params;
let email;

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('silent') });
});
beforeEach(async () => {
  owner = await server.createUser();
  site = await server.createSite(owner);
  params = { siteId: site.id };
  email = createEmail();
  server.mailbox.setAvailable(true);
});
afterAll(() => server.stop());

function sendInvites(body = {}) {
  return owner.callRoute(teamRoutes.invite, {
    params,
    body: { email, ...body },
  });
}

async function createInvite(body = {}) {
  return (await sendInvites(body)).items[0];
}

function revokeInvite(invite) {
  return owner.callRoute(teamRoutes.revokeInvite, {
    params: { inviteId: invite.id },
  });
}

async function listTeam() {
  return (await owner.callRoute(teamRoutes.list, { params })).items;
}

async function getMemberParams(member) {
  const membership = (await listTeam()).find(
    ({ userId }) => userId === member.id,
  );
  return { ...params, membershipId: membership.id };
}

async function removeMember(member) {
  await owner.callRoute(teamRoutes.remove, {
    params: await getMemberParams(member),
  });
}

async function signUp(address = email) {
  const body = { ...signUpFields, email: address };
  await server.anonymous.callRoute(authRoutes.signUp, { body });
  const code = await waitForCode(server, address);
  const session = await server.anonymous.callRoute(authRoutes.signUp, {
    body: { ...body, code },
  });
  return createHttpClient(server.url, async () => session.accessToken);
}

async function listSiteIds(user) {
  return (await user.callRoute(siteRoutes.list)).items.map(item => item.id);
}

describe('invites', () => {
  test('an address invited in mixed case joins when it signs up in lower case', async () => {
    await createInvite({ email: 'Ana@Example.com ' });
    expect(await listSiteIds(await signUp('ana@example.com'))).toEqual([
      site.id,
    ]);
    expect(await listTeam()).toMatchObject([
      { role: 'owner' },
      { displayName: 'Ana Ruiz', status: 'active', modules: defaultModuleKeys },
    ]);
  });

  test('a sign-up that skips the code gets no site', async () => {
    await createInvite();
    const body = { ...signUpFields, email };
    await server.anonymous.callRoute(authRoutes.signUp, { body });
    await expect(
      server.anonymous.callRoute(authRoutes.signIn, { body }),
    ).rejects.toThrow('401');
    expect((await listTeam())[1].status).toBe('pending');
  });

  test('a first sign-in by code activates the invite', async () => {
    await createInvite();
    await server.anonymous.callRoute(authRoutes.requestCode, {
      body: { email },
    });
    const { user } = await server.anonymous.callRoute(authRoutes.signIn, {
      body: { email, code: await waitForCode(server, email) },
    });
    expect(user.accountType).toBe('member');
    expect((await listTeam())[1].userId).toBe(user.id);
  });

  test('an address with an account is active at once', async () => {
    const user = await server.createUser({ email });
    expect((await createInvite()).status).toBe('active');
    expect(await listSiteIds(user)).toEqual([site.id]);
  });

  test('a revoked invite grants nothing', async () => {
    await revokeInvite(await createInvite());
    expect(await listSiteIds(await signUp())).toEqual([]);
  });

  test('a revoked address can be invited again', async () => {
    await revokeInvite(await createInvite());
    await createInvite();
    expect(await listSiteIds(await signUp())).toEqual([site.id]);
  });

  test('an accepted invite cannot be revoked', async () => {
    const invite = await createInvite();
    await signUp();
    await expect(revokeInvite(invite)).rejects.toThrow('has already joined');
  });

  test('inviting yourself is rejected with a reason', async () => {
    await expect(sendInvites({ email: owner.email })).rejects.toThrow(
      'is your own address',
    );
  });

  test('a list skips a member and invites the others', async () => {
    const member = await server.createMember(site);
    expect(
      await sendInvites({ email: `${member.email}\n${email}` }),
    ).toMatchObject({
      items: [{ invitedEmail: email }],
      skipped: [{ message: 'Theo Marsh is already on this team.' }],
    });
  });

  test('a list with a malformed address invites nobody', async () => {
    await expect(sendInvites({ email: `${email}, theo@` })).rejects.toThrow(
      '“theo@”',
    );
    expect(await listTeam()).toHaveLength(1);
  });

  test('one request invites to several sites with the chosen modules', async () => {
    const otherSite = await server.createSite(owner, { name: 'Harbor Lofts' });
    await sendInvites({
      otherSiteIds: [otherSite.id, site.id],
      modules: ['tasks'],
    });
    const { subject } = await waitForMail(server, email, 'invited');
    const { items } = await (await signUp()).callRoute(siteRoutes.list);
    expect(subject).toContain('Harbor Lofts and Maple Court');
    expect(items).toMatchObject([
      { modules: ['tasks'] },
      { modules: ['tasks'] },
    ]);
  });

  test('a site of which the caller is only a member cannot be included', async () => {
    const otherSite = await server.createSite(await server.createUser());
    await server.addMembership(otherSite, owner);
    await expect(sendInvites({ otherSiteIds: [otherSite.id] })).rejects.toThrow(
      'owner_only',
    );
  });

  test('a lapsed site cannot be included', async () => {
    const otherSite = await server.createSite(owner);
    await server.expireTrial(otherSite);
    await expect(sendInvites({ otherSiteIds: [otherSite.id] })).rejects.toThrow(
      'site_lapsed',
    );
  });
});

describe('invite mail over SMTP', () => {
  test('names the owner and the site, and links to sign-up with the address', async () => {
    await createInvite();
    const mail = await waitForMail(server, email, 'invited');
    const { pathname, search } = new URL(mail.text.match(/http\S+/)[0]);
    const page = await (await fetch(server.url + pathname + search)).text();
    expect(mail.subject).toBe(
      'Jordan Lee invited you to Maple Court on Siteroll',
    );
    expect(page).toContain(
      `href="siteroll://signup?email=${encodeURIComponent(email)}"`,
    );
  });

  test('escapes markup in a site name', async () => {
    await owner.callRoute(siteRoutes.update, {
      params,
      body: { name: '<b>Elm & Oak</b>' },
    });
    await createInvite();
    const { html } = await waitForMail(server, email, 'invited');
    expect(html).toContain('&lt;b&gt;Elm &amp; Oak');
    expect(html).not.toContain('<b>');
  });

  test('has a PNG logo', async () => {
    const response = await server.anonymous.sendRequest(
      systemRoutes.getBrandMark,
    );
    expect(
      await sharp(Buffer.from(await response.arrayBuffer())).metadata(),
    ).toMatchObject({ format: 'png', width: 120 });
  });

  test('is retried after an outage, and the invite is kept meanwhile', async () => {
    server.mailbox.setAvailable(false);
    const invite = await createInvite();
    await waitUntil(async () => {
      const { rowCount } = await server.services.db.$client.query(
        `select from pgboss.job where state = 'retry' and data -> 'membershipIds' ? $1`,
        [invite.id],
      );
      return rowCount === 1;
    });
    expect(await listTeam()).toContainEqual(invite);
    server.mailbox.setAvailable(true);
    expect((await waitForMail(server, email, 'invited')).text).toContain(
      invite.joinUrl,
    );
  });

  test('can be resent', async () => {
    const invite = await createInvite();
    await owner.callRoute(teamRoutes.resendInvite, {
      params: { inviteId: invite.id },
    });
    const secondMail = await waitUntil(() => listMails(server, email)[1]);
    expect(secondMail.text).toContain(invite.joinUrl);
  });

  test('is not sent for an invite revoked during an outage', async () => {
    server.mailbox.setAvailable(false);
    const invite = await createInvite();
    await revokeInvite(invite);
    // With the mailbox still unavailable, an attempt to send would reject.
    await expect(
      inviteMailJob.runJob(server.createContext(), {
        membershipIds: [invite.id],
      }),
    ).resolves.toBeUndefined();
  });
});

describe('members', () => {
  let member;

  beforeEach(async () => {
    member = await server.createMember(site, { email });
  });

  test('a module change applies to the next request', async () => {
    await owner.callRoute(teamRoutes.update, {
      params: await getMemberParams(member),
      body: { modules: ['photos'] },
    });
    await expect(member.callRoute(taskRoutes.list, { params })).rejects.toThrow(
      'module_disabled',
    );
  });

  test('removal ends access on the next request', async () => {
    await removeMember(member);
    await expect(member.callRoute(taskRoutes.list, { params })).rejects.toThrow(
      '404',
    );
  });

  test('removal unassigns their tasks', async () => {
    const task = await owner.callRoute(taskRoutes.create, {
      params,
      body: { title: 'Leak', assigneeId: member.id },
    });
    await removeMember(member);
    expect(
      await owner.callRoute(taskRoutes.get, {
        params: { ...params, taskId: task.id },
      }),
    ).toMatchObject({ assigneeId: null });
  });

  describe('the history of a task', () => {
    const unassignmentEvent = {
      type: 'assigneeId',
      actorName: 'Jordan Lee',
      previousValue: 'Theo Marsh',
      value: null,
    };

    function createTask(fields) {
      return owner.callRoute(taskRoutes.create, {
        params,
        body: { title: 'Leak', ...fields },
      });
    }

    async function listEvents(task) {
      const { items } = await owner.callRoute(taskRoutes.listEvents, {
        params: { siteId: task.siteId, taskId: task.id },
      });
      return items;
    }

    test.each(['open', 'complete'])(
      'records the removal of its assignee when it is %s',
      async state => {
        const task = await createTask({ assigneeId: member.id, state });
        await removeMember(member);
        expect(await listEvents(task)).toMatchObject([
          unassignmentEvent,
          { type: 'created' },
        ]);
      },
    );

    test('records a removal that starts during the assignment', async () => {
      const task = await createTask();
      const pool = server.services.db.$client;
      const client = await pool.connect();
      await client.query('begin');
      await client.query('update tasks set assignee_id = $1 where id = $2', [
        member.id,
        task.id,
      ]);
      const removal = removeMember(member);
      await waitForBlockedQuery(pool);
      await client.query('commit');
      client.release();
      await removal;
      expect((await listEvents(task))[0]).toMatchObject(unassignmentEvent);
    });

    test('is unchanged when its assignee is removed from another site', async () => {
      const otherSite = await server.createSite(owner);
      await server.addMembership(otherSite, member);
      const task = await owner.callRoute(taskRoutes.create, {
        params: { siteId: otherSite.id },
        body: { title: 'Leak', assigneeId: member.id },
      });
      await removeMember(member);
      expect(await listEvents(task)).toMatchObject([{ type: 'created' }]);
    });
  });

  test('removal keeps their name on their photos', async () => {
    await createPhotoClient(member, site).uploadPhoto();
    await removeMember(member);
    expect(
      JSON.stringify(await createPhotoClient(owner, site).listPhotos()),
    ).toContain('Theo Marsh');
  });

  test('a removed member can be invited again', async () => {
    await removeMember(member);
    await createInvite();
    expect(await listSiteIds(member)).toEqual([site.id]);
  });

  test('the owner cannot be removed', async () => {
    await expect(removeMember(owner)).rejects.toThrow('409');
  });
});
