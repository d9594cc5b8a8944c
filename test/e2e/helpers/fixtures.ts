import { test as base, expect } from '@playwright/test';
import { seedDemo } from '../../../dev/demo/seedDemo';
import { serveBuiltPreview } from '../../../dev/preview/previewServer';
import { startTestServer } from '../../helpers/testServer';

export { expect };

/** Each worker has its own server. Each test creates its own users and sites on it. */
export const test = base.extend({
  server: [
    // Playwright requires a destructuring pattern here.

    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({ server }, provideFixture) => {
      const preview = await serveBuiltPreview(
        process.env.PREVIEW_BUILD_DIRECTORY,
        server.url,
      );
      await provideFixture(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  /** Shared by the tests of a worker, so they must not change its records. */
  demo: [
    async ({ server }, provideFixture) =>
      provideFixture(await seedDemo(server)),
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provideFixture) => provideFixture(previewUrl),
  owner: async ({ server }, provideFixture) =>
    provideFixture(await server.createUser()),
  site: async ({ server, owner }, provideFixture) =>
    provideFixture(await server.createSite(owner)),
  /** A test fails if this is not empty when it ends. */
  uncaughtErrors: ({}, provideFixture) => provideFixture([]),
  page: async ({ page, server, uncaughtErrors }, provideFixture) => {
    page.on('pageerror', error =>
      uncaughtErrors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        uncaughtErrors.push(message.text());
      }
    });
    await provideFixture(page);
    server.clock.resetTime();
    expect(uncaughtErrors).toEqual([]);
  },
});
