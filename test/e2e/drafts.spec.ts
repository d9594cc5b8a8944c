import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { readdir } from 'node:fs/promises';
import { renderScene } from '../../dev/demo/images/renderScene';
import { uploadScene } from '../../dev/demo/uploadScene';
import { formatProposal } from '../helpers/draftProposal';
import { startStubModelServer } from '../helpers/stubModelServer';
import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { pickFiles } from './helpers/device';
import { test as base, expect } from './helpers/fixtures';
import { confirmRedaction } from './helpers/redaction';
import { restartApp } from './helpers/restart';

const OCR_TIMEOUT = { timeout: 60_000 };
const TICKET =
  'Hi, the kitchen faucet in unit 4B is dripping. Could it be fixed by Friday?\nThanks,\nDana Whitfield';

const test = base.extend({
  modelServer: async ({ server }, provideFixture) => {
    const modelServer = await startStubModelServer(formatProposal());
    await server.restart({ model: modelServer.client });
    await provideFixture(modelServer);
    await server.restart();
    await modelServer.close();
  },
  listRecords: ({ owner, site }, provideFixture) =>
    provideFixture(
      async routes =>
        (await owner.callRoute(routes.list, { params: { siteId: site.id } }))
          .items,
    ),
});

function openDrafts(page) {
  return pressButton(page, 'Tasks from photos');
}

async function pickScenes(page, sceneNames) {
  const files = await Promise.all(
    sceneNames.map(async name => ({
      name: `${name}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await renderScene(name, { width: 320 }),
    })),
  );
  await pickFiles(getButton(page, 'Add from library'), files);
}

async function submitTicket(page, text) {
  await pressButton(page, /^Paste ticket text/);
  await page.getByLabel('Ticket text', { exact: true }).fill(text);
  await pressButton(page, 'Draft a task');
}

test.beforeEach(async ({ page, owner, site }) => {
  await openApp(page, owner);
  await openDrafts(page);
  await expect(getVisibleText(page, site.name)).toBeVisible();
});

async function verifyFridgeDraft({ page, listRecords }, title) {
  await pickScenes(page, ['fridge']);
  const card = page.getByRole('article', { name: title });
  await expect(getButton(card, 'Unit: Add')).toBeVisible(OCR_TIMEOUT);
  await expect(getButton(card, 'Room: Add')).toBeVisible();
  expect([
    await listRecords(taskRoutes),
    await listRecords(photoRoutes),
  ]).toEqual([[], []]);

  await pressButton(card, 'Save');
  await expect
    .poll(() => listRecords(taskRoutes))
    .toMatchObject([{ title, unit: null, photoIds: [expect.any(String)] }]);
}

test('acceptance 2: a fridge photo becomes a draft with no model', async ({
  page,
  listRecords,
}) => {
  await saveScreenshots(page, 'drafts-empty');
  await verifyFridgeDraft({ page, listRecords }, 'Follow up on this photo');
});

test('acceptance 2: a fridge photo becomes a draft through the model client', async ({
  page,
  listRecords,
  modelServer,
}) => {
  modelServer.setReply(formatProposal({ unit: '4B', room: 'Kitchen' }));
  await verifyFridgeDraft({ page, listRecords }, 'Clear out the full fridge');
  expect(modelServer.requests[0].images).toHaveLength(1);
});

test('acceptance 3: Stop after the first three of six photos leaves three cards', async ({
  page,
}) => {
  const heldRoutes = [];
  let requestCount = 0;
  await page.route('**/drafts', route =>
    ++requestCount <= 3 || requestCount > 6
      ? route.continue()
      : heldRoutes.push(route),
  );
  await pickScenes(page, [
    'fridge',
    'bathroom',
    'kitchen',
    'hallway',
    'bedroom',
    'stage',
  ]);
  await expect.poll(() => heldRoutes.length, OCR_TIMEOUT).toBe(3);
  await saveScreenshots(page, 'drafts-running');

  await pressButton(page, 'Stop');
  await expect
    .poll(() => heldRoutes.every(route => route.request().failure()))
    .toBe(true);
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(
    page.getByRole('progressbar', { name: 'Reading progress' }),
  ).toHaveAttribute('aria-valuenow', '3');
  expect(requestCount).toBe(6);
  await saveScreenshots(page, 'drafts-stopped');

  await pressButton(page, 'Resume');
  await expect(page.getByRole('article')).toHaveCount(6, OCR_TIMEOUT);
});

test('a photographed work order is stored only on Save, and survives a restart', async ({
  page,
  server,
  listRecords,
}) => {
  const listFiles = () => readdir(server.storageDirectory, { recursive: true });
  const initialFiles = await listFiles();
  await pickFiles(getButton(page, 'Add from library'), [
    'test/fixtures/reading/work-orders/wo-01.jpg',
  ]);
  const card = page.getByRole('article', {
    name: 'Sink leaking under cabinet',
  });
  for (const field of [
    'Unit: 4B',
    'Room: Kitchen',
    'Reporter: Dana Whitfield',
    /^Due: Tue, Jan 12/,
  ]) {
    await expect(getButton(card, field)).toBeVisible(OCR_TIMEOUT);
  }
  await saveScreenshots(page, 'drafts-card');
  await pressButton(card, 'Reporter: Dana Whitfield');
  await expect(
    page.getByText('Read from this part of the photo'),
  ).toBeVisible();
  await saveScreenshots(page, 'drafts-photo-source');
  await pressButton(page, 'Done');
  expect([
    await listRecords(taskRoutes),
    await listRecords(photoRoutes),
    await listFiles(),
  ]).toEqual([[], [], initialFiles]);

  await pressButton(card, 'Save');
  await expect.poll(() => listRecords(taskRoutes)).toHaveLength(1);
  await server.restart();
  await restartApp(page);

  await expect(
    getVisibleText(page, 'Sink leaking under cabinet'),
  ).toBeVisible();
  const [photo] = await listRecords(photoRoutes);
  expect(photo.unit).toBe('4B');
  expect(await listRecords(taskRoutes)).toMatchObject([
    { dueDate: '2027-01-12', photoIds: [photo.id] },
  ]);
});

test('an edited and assigned ticket draft survives a restart and is saved', async ({
  page,
  owner,
  listRecords,
}) => {
  await submitTicket(page, TICKET);
  await pressButton(page, 'Room: Kitchen');
  await saveScreenshots(page, 'drafts-text-source');
  await page.getByRole('textbox', { name: 'Room' }).fill('Pantry');
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: owner.displayName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await restartApp(page);
  await openDrafts(page);
  await pressButton(page, 'Save');
  await expect
    .poll(() => listRecords(taskRoutes))
    .toMatchObject([
      {
        room: 'Pantry',
        reporter: 'Dana Whitfield',
        assigneeId: owner.id,
        description: TICKET,
      },
    ]);
});

test('a full name is not cut off on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await submitTicket(page, TICKET);

  const isClipped = await getVisibleText(page, 'Dana Whitfield').evaluate(
    element =>
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight,
  );
  expect(isClipped).toBe(false);
  await saveScreenshots(page, 'drafts-narrow');
});

test('a card warns of a similar unfinished task in its unit', async ({
  page,
}) => {
  await submitTicket(page, 'Dripping faucet in 4B');
  await pressButton(page, 'Save');
  await submitTicket(page, TICKET);
  await expect(
    getButton(page, 'May already be a task: “Dripping faucet”'),
  ).toBeVisible();
  await saveScreenshots(page, 'drafts-duplicate');
  await pressButton(page, 'Add more');
  await saveScreenshots(page, 'drafts-add');
});

test('empty ticket text is rejected with a message', async ({ page }) => {
  await pressButton(page, /^Paste ticket text/);
  await pressButton(page, 'Draft a task');
  await expect(
    getVisibleText(page, 'Paste the text of a ticket first.'),
  ).toBeVisible();
  await saveScreenshots(page, 'drafts-ticket');
});

test('Retry repeats a request whose model failed', async ({
  page,
  modelServer,
}) => {
  modelServer.setReply(response => response.writeHead(500).end());
  await submitTicket(page, TICKET);
  await expect(page.getByRole('alert')).toContainText(
    'Assistant unavailable, try again',
  );
  await expect(getButton(page, 'Unit: 4B')).toBeVisible();
  await saveScreenshots(page, 'drafts-model-failed');

  modelServer.setReply(formatProposal());
  await pressButton(page, 'Retry');
  await expect.poll(() => modelServer.requests.length).toBe(2);
  await expect(
    page.getByText(/Assistant unavailable|Reading again/),
  ).toBeHidden();
});

test('offline: a submitted ticket waits for the connection', async ({
  page,
}) => {
  await setOffline(page, true);
  await submitTicket(page, TICKET);
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await saveScreenshots(page, 'drafts-waiting');
  await setOffline(page, false);
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('offline: a waiting ticket is drafted on Home, which links to its card', async ({
  page,
}) => {
  await setOffline(page, true);
  await submitTicket(page, TICKET);
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await restartApp(page);
  await expect(
    getButton(page, '1 draft task is still to be read'),
  ).toBeVisible();
  await setOffline(page, false);
  const banner = getButton(page, '1 draft task isn’t saved yet · Review');
  await expect(banner).toBeVisible();
  await saveScreenshots(page, 'home-drafts');
  await banner.click();
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('a payment photo is redacted before it is sent for drafting', async ({
  page,
  listRecords,
}) => {
  let requestCount = 0;
  page.on(
    'request',
    request => (requestCount += Number(request.url().endsWith('/drafts'))),
  );
  await page.getByRole('switch', { name: /Payment photos/ }).click();
  await pickFiles(getButton(page, 'Add from library'), [
    'test/fixtures/reading/payments/pay-08.jpg',
  ]);
  await expect(
    page.getByRole('heading', { name: 'Cover numbers' }),
  ).toBeVisible();
  expect(requestCount).toBe(0);

  await confirmRedaction(page);
  await getButton(page, 'Save').click(OCR_TIMEOUT);
  await expect
    .poll(() => listRecords(photoRoutes))
    .toMatchObject([{ redacted: true }]);
});

test('a draft from a photo in the log links that photo and adds no copy', async ({
  page,
  owner,
  site,
  listRecords,
}) => {
  const { id } = await uploadScene(owner, site, 'kitchen', { width: 320 });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, owner, buildRecordLink(site.id, { type: 'photo', id }));
  await pressButton(page, 'Make a task');
  await getButton(page, /^Edit title/).click(OCR_TIMEOUT);
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Descale the kitchen tap and replace its worn washer');
  await saveScreenshots(page, 'drafts-title');
  await pressButton(page, 'Done');
  await saveScreenshots(page, 'drafts-narrow');
  await pressButton(page, 'Save');

  await expect
    .poll(() => listRecords(taskRoutes))
    .toMatchObject([{ photoIds: [id] }]);
  expect(await listRecords(photoRoutes)).toHaveLength(1);
});
