import { hash } from '@node-rs/argon2';
import { accountRoutes } from '@siteroll/core/contracts/account';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { deleteSiteFilesJob } from '../../server/src/modules/sites/deleteSite';
import { waitForCode } from '../helpers/mail';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { createSiteClient } from '../helpers/siteClient';
import {
  insertChatMessage,
  listFileKeys,
  listTablesContaining,
} from '../helpers/siteData';
import { waitUntil } from '../helpers/waitUntil';

const fixture = setUpSiteFixture('2027-03-10T15:00:00Z');

afterEach(() => jest.restoreAllMocks());

async function getPublicStatus(route, body) {
  return (await fixture.server.anonymous.sendRequest(route, { body })).status;
}

async function createUserWithTwoSessions() {
  const { server } = fixture;
  const user = await server.createUser({
    passwordHash: await hash('first-password'),
  });
  const otherSession = await server.anonymous.callRoute(authRoutes.signIn, {
    body: { email: user.email, password: 'first-password' },
  });
  return { user, otherSession };
}

function changePassword(user, currentPassword) {
  return user.sendRequest(accountRoutes.changePassword, {
    body: { currentPassword, newPassword: 'second-password' },
  });
}

function waitForFileDeletion() {
  return waitUntil(
    async () => (await listFileKeys(fixture.server, fixture.site)).length === 0,
  );
}

describe('profile', () => {
  test('an update changes only the given fields', async () => {
    await fixture.owner.callRoute(accountRoutes.update, {
      body: { accountType: 'member' },
    });
    await fixture.owner.callRoute(accountRoutes.update, {
      body: { displayName: ' Ana Ruiz ', email: 'other@example.com' },
    });
    expect(await fixture.owner.callRoute(accountRoutes.get)).toEqual({
      ...fixture.owner.session.user,
      displayName: 'Ana Ruiz',
      accountType: 'member',
      digestTimeZone: null,
    });
  });

  test('an owner account type gives no rights on the site of another owner', async () => {
    const member = await fixture.server.createMember(fixture.site);
    await member.callRoute(accountRoutes.update, {
      body: { accountType: 'owner' },
    });
    const response = await createSiteClient(member, fixture.site).sendRequest(
      siteRoutes.delete,
    );
    expect(response.body.code).toBe('owner_only');
  });
});

describe('password', () => {
  test('a change replaces the password', async () => {
    const { user } = await createUserWithTwoSessions();
    await changePassword(user, 'first-password');
    const signIn = password =>
      getPublicStatus(authRoutes.signIn, { email: user.email, password });
    expect([
      await signIn('first-password'),
      await signIn('second-password'),
    ]).toEqual([401, 200]);
  });

  test('a change revokes only the other sessions', async () => {
    const { user, otherSession } = await createUserWithTwoSessions();
    await changePassword(user, 'first-password');
    expect(await getPublicStatus(authRoutes.refresh, otherSession)).toBe(401);
    expect(await getPublicStatus(authRoutes.refresh, user.session)).toBe(200);
  });

  test('a wrong current password is a field error', async () => {
    const { user } = await createUserWithTwoSessions();
    const response = await changePassword(user, 'wrong-password');
    expect(response.status).toBe(400);
    expect((await response.json()).fields).toEqual({
      currentPassword: 'That isn’t your current password.',
    });
  });

  test('an account without a password needs a code to set one', async () => {
    const response = await changePassword(fixture.owner, 'any-password');
    expect((await response.json()).message).toContain('e-mailed code');
  });
});

test('signing out everywhere revokes every session of that user only', async () => {
  const { user, otherSession } = await createUserWithTwoSessions();
  await user.callRoute(accountRoutes.revokeSessions);
  expect(await getPublicStatus(authRoutes.refresh, otherSession)).toBe(401);
  expect((await user.sendRequest(accountRoutes.get)).status).toBe(401);
  expect((await fixture.owner.sendRequest(accountRoutes.get)).status).toBe(200);
});

describe('site deletion', () => {
  beforeEach(() =>
    createPhotoClient(fixture.owner, fixture.site).uploadPhoto(),
  );

  test('deletes the files after a storage failure', async () => {
    const deleteFile = jest
      .spyOn(fixture.server.services.storage, 'deleteFile')
      .mockRejectedValueOnce(new Error('Storage unavailable'));
    await fixture.ownerClient.callRoute(siteRoutes.delete);
    await waitForFileDeletion();
    expect(deleteFile).toHaveBeenCalledTimes(3);
  });

  test('the job keeps the files of a site that exists', async () => {
    await deleteSiteFilesJob.runJob(fixture.server.createContext(), {
      siteId: fixture.site.id,
    });
    expect(await listFileKeys(fixture.server, fixture.site)).toHaveLength(2);
  });
});

describe('account deletion', () => {
  test('deletes the rows and files of an owned lapsed site', async () => {
    const { server, owner, site } = fixture;
    await createPhotoClient(owner, site).uploadPhoto();
    await server.expireTrial(site);
    await owner.callRoute(accountRoutes.delete);
    await waitForFileDeletion();
    expect(await listTablesContaining(server, site.id)).toEqual([]);
  });

  test('leaves no row with the name, the address, a to-do or a chat message of the user', async () => {
    const { server, site } = fixture;
    const member = await server.createMember(site, {
      displayName: 'Ana quillfeather',
      email: 'quillfeather@example.com',
    });
    await createSiteClient(member, site).callRoute(todoRoutes.create, {
      body: { text: 'Call the quillfeather family' },
      headers: { 'idempotency-key': 'first-key' },
    });
    await server.anonymous.callRoute(authRoutes.requestCode, {
      body: { email: member.email },
    });
    await insertChatMessage(server, site, member, 'Who is quillfeather?');
    expect(await listTablesContaining(server, 'quillfeather')).toEqual([
      'assistant_messages',
      'idempotency_keys',
      'memberships',
      'one_time_codes',
      'todos',
      'users',
    ]);

    await member.callRoute(accountRoutes.delete);
    expect(await listTablesContaining(server, 'quillfeather')).toEqual([]);
    expect(await listTablesContaining(server, member.id)).toEqual([
      'former_members',
      'users',
    ]);
  });

  test('keeps and unassigns the work on the site of another owner', async () => {
    const member = await fixture.server.createMember(fixture.site);
    const task = await createSiteClient(member, fixture.site).callRoute(
      taskRoutes.create,
      { body: { title: 'Leak', assigneeId: member.id } },
    );
    await member.callRoute(accountRoutes.delete);
    const { callRoute } = fixture.ownerClient;
    expect(await callRoute(taskRoutes.get, { record: task })).toMatchObject({
      assigneeId: null,
    });
    expect(
      (await callRoute(taskRoutes.listEvents, { record: task })).items[0]
        .actorName,
    ).toBe('Deleted user');
  });

  test('records the unassignment in the history of each task', async () => {
    const { callRoute } = fixture.ownerClient;
    const member = await fixture.server.createMember(fixture.site);
    const record = await callRoute(taskRoutes.create, {
      body: { title: 'Leak', assigneeId: member.id },
    });
    await member.callRoute(accountRoutes.delete);
    const { items } = await callRoute(taskRoutes.listEvents, { record });
    expect(items[0]).toMatchObject({
      type: 'assigneeId',
      previousValue: 'Deleted user',
      value: null,
    });
  });

  test('frees the address for a new account', async () => {
    const { server, owner } = fixture;
    const { email } = owner;
    await owner.callRoute(accountRoutes.delete);
    await server.anonymous.callRoute(authRoutes.requestCode, {
      body: { email },
    });
    const session = await server.anonymous.callRoute(authRoutes.signIn, {
      body: { email, code: await waitForCode(server, email) },
    });
    expect(session.user.id).not.toBe(owner.id);
  });
});
