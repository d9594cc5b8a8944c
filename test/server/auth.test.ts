import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { oneTimeCodes } from '../../server/src/db/schema/accounts';
import { createLogger } from '../../server/src/http/logging';
import { createEmail, waitForCode } from '../helpers/mail';
import { startTestServer } from '../helpers/testServer';

const password = 'first-password';
const profile = { displayName: 'Ana Ruiz', accountType: 'member' };

let server;
let email;

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('silent') });
});
beforeEach(() => {
  email = createEmail('theo.marsh');
  server.clock.resetTime();
  server.mailbox.setAvailable(true);
});
afterAll(() => server.stop());

async function postBody(route, body) {
  const response = await server.anonymous.sendRequest(route, {
    body: { email, ...body },
  });
  return {
    status: response.status,
    ...JSON.parse((await response.text()) || '{}'),
  };
}

function signUp(fields = {}) {
  return postBody(authRoutes.signUp, { ...profile, password, ...fields });
}

function signIn(credentials) {
  return postBody(authRoutes.signIn, credentials);
}

async function requestCode() {
  await postBody(authRoutes.requestCode, {});
  return waitForCode(server, email);
}

async function createAccount(fields = {}) {
  await signUp(fields);
  return signUp({ ...fields, code: await waitForCode(server, email) });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-up', () => {
  test('returns no tokens until the address is verified', async () => {
    expect(await signUp()).toEqual({ status: 200, isCodeSent: true });
  });

  test('creates an account that signs in by password, in any letter case', async () => {
    await createAccount();
    const { user } = await signIn({
      email: ` ${email.toUpperCase()}`,
      password,
    });
    expect(user).toMatchObject({ ...profile, email });
  });

  test('stores neither the code nor the unverified password', async () => {
    await signUp();
    const [row] = await server.services.db
      .select()
      .from(oneTimeCodes)
      .where(eq(oneTimeCodes.email, email));
    expect(row.pendingProfile).toEqual(profile);
    expect(row.codeHash).not.toContain(await waitForCode(server, email));
  });

  test('an unverified password stays invalid after the address signs in by code', async () => {
    await signUp({ password: 'stranger-password' });
    expect(
      (await signIn({ code: await waitForCode(server, email) })).status,
    ).toBe(200);
    expect((await signIn({ password: 'stranger-password' })).status).toBe(401);
  });

  test('a second sign-up before verification cannot replace the password', async () => {
    await signUp();
    await signUp({ password: 'stranger-password', displayName: 'Stranger' });
    await signUp({ code: await waitForCode(server, email) });
    expect((await signIn({ password: 'stranger-password' })).status).toBe(401);
    expect((await signIn({ password })).user).toMatchObject(profile);
  });

  test('an unverified sign-up leaves an existing account unchanged', async () => {
    const { user } = await createAccount();
    await signUp({ password: 'stranger-password', displayName: 'Stranger' });
    expect((await signIn({ password })).user).toEqual(user);
  });

  test('a verified second sign-up opens the existing account', async () => {
    const { user } = await createAccount();
    expect((await createAccount({ displayName: 'Other' })).user).toEqual(user);
  });

  test('reports that the mail server is down', async () => {
    server.mailbox.setAvailable(false);
    expect(await signUp()).toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
  });

  test('a crew of 25 on one network meets no rate limit', async () => {
    const responses = await Promise.all(
      Array.from({ length: 25 }, () => signUp({ email: createEmail() })),
    );
    expect(responses.map(response => response.status)).toEqual(
      Array(25).fill(200),
    );
  });
});

describe('one-time codes', () => {
  test('a code works once, also for concurrent requests', async () => {
    const code = await requestCode();
    const responses = await Promise.all([signIn({ code }), signIn({ code })]);
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401,
    ]);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])(
    'after %i minutes the status is %i',
    async (minuteCount, expectedStatus) => {
      const code = await requestCode();
      server.clock.setTime(addMinutes(server.clock.getTime(), minuteCount));
      expect((await signIn({ code })).status).toBe(expectedStatus);
    },
  );

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts the status is %i',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          signIn({ code: getWrongCode(code) }),
        ),
      );
      expect((await signIn({ code })).status).toBe(expectedStatus);
    },
  );

  test('a new code replaces the previous one', async () => {
    const previousCode = await requestCode();
    await requestCode();
    expect((await signIn({ code: previousCode })).status).toBe(401);
  });

  test('a first sign-in keeps the profile of an unfinished sign-up', async () => {
    await signUp();
    expect((await signIn({ code: await requestCode() })).user).toMatchObject(
      profile,
    );
  });

  test('a first sign-in with no sign-up derives the name from the address', async () => {
    const { user } = await signIn({ code: await requestCode() });
    expect(user.displayName).toBe('Theo Marsh');
  });

  test('the seventh code for one address is rate limited', async () => {
    await Promise.all(Array.from({ length: 6 }, requestCode));
    expect((await postBody(authRoutes.requestCode, {})).status).toBe(429);
  });
});

describe('passwords', () => {
  const newPassword = 'second-password';

  test('a reset replaces the password', async () => {
    await createAccount();
    await postBody(authRoutes.resetPassword, {
      code: await requestCode(),
      password: newPassword,
    });
    expect((await signIn({ password })).status).toBe(401);
    expect((await signIn({ password: newPassword })).status).toBe(200);
  });

  test('a reset revokes earlier sessions', async () => {
    const user = await server.createUser({ email });
    await postBody(authRoutes.resetPassword, {
      code: await requestCode(),
      password: newPassword,
    });
    expect((await user.sendRequest(siteRoutes.list)).status).toBe(401);
  });

  test('a reset with a wrong code keeps the password', async () => {
    await createAccount();
    await postBody(authRoutes.resetPassword, {
      code: getWrongCode(await requestCode()),
      password: newPassword,
    });
    expect((await signIn({ password })).status).toBe(200);
  });

  test('ten wrong passwords block further attempts for 15 minutes', async () => {
    await createAccount();
    await Promise.all(
      Array.from({ length: 10 }, () => signIn({ password: 'wrong' })),
    );
    expect((await signIn({ password })).status).toBe(429);
    server.clock.setTime(addMinutes(server.clock.getTime(), 15));
    expect((await signIn({ password })).status).toBe(200);
  });
});

test.each([
  ['signUp', { ...profile, password }],
  ['signIn', { password: 'wrong' }],
  ['signIn', { code: '123456' }],
  ['requestCode', { purpose: 'passwordReset' }],
  ['resetPassword', { code: '123456', password }],
])(
  '%s with %j responds identically with and without an account',
  async (routeName, body) => {
    await createAccount();
    const route = authRoutes[routeName];
    expect(await postBody(route, body)).toEqual(
      await postBody(route, { ...body, email: createEmail() }),
    );
  },
);
