import { authRoutes } from '@siteroll/core/contracts/auth';
import { systemRoutes } from '@siteroll/core/contracts/system';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'drizzle-orm';
import { buildApp } from '../../server/src/app';
import { createLogger } from '../../server/src/http/logging';
import { enforceRateLimit } from '../../server/src/http/rateLimit';
import { serverModules } from '../../server/src/modules';
import { startTestServer } from '../helpers/testServer';

const logLines = [];
let server;
beforeAll(async () => {
  server = await startTestServer({
    logger: createLogger('info', { write: line => logLines.push(line) }),
  });
});
afterAll(() => server.stop());

test('a route with no access rule cannot be registered', async () => {
  const app = await buildApp(server.services);
  expect(() => app.get('/unprotected', () => '')).toThrow(
    'declares no access rule',
  );
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await server.anonymous.callRoute(systemRoutes.getOpenApi);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    serverModules.flatMap(module => module.routes).length,
  );
});

test('a validation error names the field', async () => {
  const response = await server.anonymous.sendRequest(authRoutes.refresh, {
    body: {},
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({
    code: 'invalid_input',
    fields: { refreshToken: expect.any(String) },
  });
});

test('a JSON body over 1 MB is rejected with the limit', async () => {
  const response = await server.anonymous.sendRequest(authRoutes.refresh, {
    body: { refreshToken: 'x'.repeat(1024 * 1024) },
  });
  expect(response.status).toBe(413);
  expect((await response.json()).message).toContain('1 MB');
});

test('the log omits query strings', async () => {
  await fetch(`${server.url}/health?text=private-marker`);
  expect(logLines.join()).toContain('/health');
  expect(logLines.join()).not.toContain('private-marker');
});

test('the log omits the parameters of a failed query', async () => {
  const { db, logger } = server.services;
  await db
    .execute(sql`select ${'private-marker'}::int`)
    .catch(error => logger.error({ err: error }, 'Query failed'));
  expect(logLines.join()).toContain('22P02');
  expect(logLines.join()).not.toContain('private-marker');
});

test('the log omits e-mail addresses in errors', () => {
  const error = new Error('550 <private-marker@example.com>: unknown user');
  server.services.logger.error({ err: error }, 'Job failed');
  expect(logLines.join()).toContain('unknown user');
  expect(logLines.join()).not.toContain('private-marker');
});

test('a rate limit rejects requests until its window ends', async () => {
  const countRequest = () =>
    enforceRateLimit(server.services, 'key', {
      maxRequests: 1,
      windowMinutes: 5,
    });
  await countRequest();
  await expect(countRequest()).rejects.toThrow('Try again in 5 minutes');
  server.clock.setTime(addMinutes(new Date(), 6));
  await expect(countRequest()).resolves.toBeUndefined();
});
