import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { addMinutes } from 'date-fns/addMinutes';
import { startTestServer } from '../helpers/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.resetTime());
afterAll(() => server.stop());

const refreshTokens = ({ refreshToken }) =>
  server.anonymous.callRoute(authRoutes.refresh, { body: { refreshToken } });

async function getAccessStatus({ accessToken }) {
  const response = await server.anonymous.sendRequest(siteRoutes.list, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.status;
}

test('a refresh rotates the refresh token', async () => {
  const { session } = await server.createUser();
  expect((await refreshTokens(session)).refreshToken).not.toBe(
    session.refreshToken,
  );
});

test('a refresh response omits the password hash', async () => {
  const { session } = await server.createUser({ passwordHash: 'hash' });
  expect((await refreshTokens(session)).user).toEqual(session.user);
});

test('a refresh whose response was lost can be repeated', async () => {
  const { session } = await server.createUser();
  const lostSession = await refreshTokens(session);
  expect((await refreshTokens(session)).refreshToken).toBe(
    lostSession.refreshToken,
  );
});

test('reusing a token after its successor revokes the session', async () => {
  const { session } = await server.createUser();
  const latestSession = await refreshTokens(await refreshTokens(session));
  await expect(refreshTokens(session)).rejects.toThrow('401');
  expect(await getAccessStatus(latestSession)).toBe(401);
});

test('sign-out revokes the access token at once', async () => {
  const { session } = await server.createUser();
  expect(await getAccessStatus(session)).toBe(200);
  await server.anonymous.callRoute(authRoutes.signOut, { body: session });
  expect(await getAccessStatus(session)).toBe(401);
});

test.each([
  [14, 200],
  [16, 401],
])(
  'an access token that is %i minutes old gets status %i',
  async (minuteCount, expectedStatus) => {
    const { session } = await server.createUser();
    server.clock.setTime(addMinutes(new Date(), minuteCount));
    expect(await getAccessStatus(session)).toBe(expectedStatus);
  },
);

test('a refresh token is not an access token', async () => {
  const { session } = await server.createUser();
  expect(await getAccessStatus({ accessToken: session.refreshToken })).toBe(
    401,
  );
});

test('an access token that was already used still expires', async () => {
  const { session } = await server.createUser();
  expect(await getAccessStatus(session)).toBe(200);
  server.clock.setTime(addMinutes(new Date(), 16));
  expect(await getAccessStatus(session)).toBe(401);
});
