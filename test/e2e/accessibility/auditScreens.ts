import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';
import path from 'node:path';
import { expect, test } from '../helpers/fixtures';
import { runStep, type Visit } from './steps';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const ANIMATION_DURATION_MS = 400;
const EXTRA_VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
];
const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', request => {
    if (request.url().includes('/api/')) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return requests;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode runs in the page instead of opening another one for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Runs axe on each screen in both themes. With SCREENSHOT_DIRECTORY set, also saves its screenshots there. */
export async function auditScreens(page: Page, visits: Visit[]) {
  const pendingRequests = trackPendingRequests(page);
  const phoneViewport = page.viewportSize();

  async function waitForContent() {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await expect.poll(() => pendingRequests.size).toBe(0);
  }

  async function saveScreenshot(fileName: string) {
    if (screenshotDirectory) {
      await waitForContent();
      // Sheets and images animate in from JavaScript, which Playwright cannot await.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.waitForFunction(() =>
        [...document.images].every(image => image.complete),
      );
      await page.screenshot({
        path: path.join(screenshotDirectory, `${fileName}.png`),
      });
    }
  }

  async function auditScreen([name, heading, ...steps]: Visit) {
    for (const step of steps) {
      await runStep(page, step);
    }
    await expect(
      page.getByRole('heading', { name: heading, exact: true }).first(),
    ).toBeVisible();
    await waitForContent();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      expect
        .soft(await listSeriousViolations(page), `${name}, ${colorScheme}`)
        .toEqual([]);
      await saveScreenshot(`${name}-${colorScheme}`);
    }
    if (screenshotDirectory) {
      for (const viewport of EXTRA_VIEWPORTS) {
        await page.setViewportSize(viewport);
        await saveScreenshot(`${name}-${viewport.width}`);
      }
      await page.setViewportSize(phoneViewport);
    }
  }

  for (const visit of visits) {
    await test.step(visit[0], () => auditScreen(visit));
  }
}
