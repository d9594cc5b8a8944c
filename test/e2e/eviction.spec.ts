import { documentRoutes } from '@siteroll/core/contracts/documents';
import { teamRoutes } from '@siteroll/core/contracts/team';
import { createSiteClient } from '../helpers/siteClient';
import { createPlainJpeg } from '../helpers/testImages';
import { openApp, openModule, openTile, pressButton } from './helpers/app';
import { readDeviceStorage } from './helpers/device';
import { expect } from './helpers/fixtures';
import { callMembershipRoute } from './helpers/memberships';
import { restartApp } from './helpers/restart';
import { test } from './helpers/tasks';

/** The keys of the files and entries whose name or content holds `id`. */
async function listKeysWithId(page, id) {
  const { files, values } = await readDeviceStorage(page);
  return [...files, ...values]
    .filter(({ key, bytes }) => key.includes(id) || bytes.includes(id))
    .map(({ key }) => key);
}

function waitForKey(page, id, keyPart) {
  return expect
    .poll(() => listKeysWithId(page, id))
    .toContainEqual(expect.stringContaining(keyPart));
}

test('eviction: losing the photo log leaves only the photos of tasks on the phone', async ({
  page,
  board,
}) => {
  const logPhoto = await board.uploadPhoto('kitchen');
  await openApp(page, board.theo);
  await waitForKey(page, logPhoto.id, '-thumbnail.jpg');
  await openTile(page, 'tasks');
  await waitForKey(page, board.dampPhoto.id, '/tasks');

  await callMembershipRoute(board.owner, board.site, teamRoutes.update, {
    modules: ['tasks'],
  });
  await restartApp(page);
  await expect.poll(() => listKeysWithId(page, logPhoto.id)).toEqual([]);
  await waitForKey(page, board.dampPhoto.id, '-thumbnail.jpg');
});

test('eviction: a deleted document leaves the phone although Documents stays closed', async ({
  page,
  server,
  owner,
  site,
}) => {
  const ownerClient = createSiteClient(owner, site);
  const record = await ownerClient.callRoute(documentRoutes.create, {
    body: { title: 'Boiler manual' },
    file: await createPlainJpeg(),
  });
  await page.clock.install();
  await openModule(page, await server.createMember(site), 'documents');
  await pressButton(page, /Boiler manual/);
  await waitForKey(page, record.id, 'persistent/');

  await ownerClient.callRoute(documentRoutes.delete, { record });
  await page.goto('/blank.html');
  await page.clock.fastForward('16:00');
  await page.goto('/app.html');
  await expect.poll(() => listKeysWithId(page, record.id)).toEqual([]);
});
