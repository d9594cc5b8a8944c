import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { createPhotoClient } from '../helpers/photoClient';
import { createCameraJpeg, createPlainJpeg } from '../helpers/testImages';
import {
  getButton,
  getVisibleText,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage, waitForStoredKey } from './helpers/device';
import { expect } from './helpers/fixtures';
import { getPhotoTiles, pickFromLibrary } from './helpers/photos';
import { restartApp } from './helpers/restart';
import { openBoard, selectOption, test } from './helpers/tasks';

const PHOTO_COUNT = 20;
const LEAK_TITLE = 'Leak under bathroom sink';

/** Each has its own taken time, which identifies it on the server. */
async function createDistinctJpegs() {
  const buffersByName = {};
  for (let index = 0; index < PHOTO_COUNT; index++) {
    buffersByName[`${index}.jpg`] = await createCameraJpeg({
      originalTime: `2027:01:05 10:${10 + index}:00`,
    });
  }
  return buffersByName;
}

/** Drops the first response to every second change, after the server has committed it. */
async function dropResponses(page) {
  const attemptCountsByKey = new Map();
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    const key = new Headers(request.headers).get('Idempotency-Key');
    const isDropped =
      key && !attemptCountsByKey.has(key) && attemptCountsByKey.size % 2 === 0;
    if (key) {
      attemptCountsByKey.set(key, (attemptCountsByKey.get(key) ?? 0) + 1);
    }
    const command = isDropped
      ? session.send('Fetch.failRequest', {
          requestId,
          errorReason: 'ConnectionReset',
        })
      : session.send('Fetch.continueRequest', { requestId });
    // The command fails for a request that the app has already aborted.
    await command.catch(() => undefined);
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/*', requestStage: 'Response' }],
  });
  return attemptCountsByKey;
}

async function waitForCachedTask(page, title) {
  await expect
    .poll(async () =>
      (await readDeviceStorage(page)).values.some(
        ({ key, bytes }) => key.includes('/tasks') && bytes.includes(title),
      ),
    )
    .toBe(true);
}

function openLeakTask(page) {
  return getVisibleText(page, LEAK_TITLE).click();
}

test('offline: 20 photos and task edits survive a reload and dropped responses, and each arrives exactly once', async ({
  page,
  board,
}) => {
  test.slow();
  await openBoard(page, board.theo);
  await waitForCachedTask(page, LEAK_TITLE);
  await waitForStoredKey(page, '/people');
  await setOffline(page, true);
  await openLeakTask(page);
  await selectOption(page, 'Assigned to', 'Rosa Alvarez');
  await page
    .getByLabel('Comment', { exact: true })
    .fill('The trap is cracked.');
  await pressButton(page, 'Post comment');
  await pressButton(page, 'Edit');
  await page.getByLabel('Title', { exact: true }).fill('Replace the sink trap');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTile(page, 'photos');
  await pickFromLibrary(page, await createDistinctJpegs());
  await pressButton(page, `Upload ${PHOTO_COUNT} photos`);
  await expect(getPhotoTiles(page).first()).toBeVisible();

  await restartApp(page);
  await pressButton(page, 'Offline · 23 changes will send when you reconnect');
  const attemptCountsByKey = await dropResponses(page);
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible({
    timeout: 180_000,
  });

  const repeatedCounts = [...attemptCountsByKey.values()].filter(
    attemptCount => attemptCount > 1,
  );
  expect(repeatedCounts).toHaveLength(12);
  const photos = await createPhotoClient(board.owner, board.site).listPhotos({
    endDate: '2027-01-05',
  });
  expect(photos).toHaveLength(PHOTO_COUNT);
  expect(new Set(photos.map(photo => photo.takenAt)).size).toBe(PHOTO_COUNT);
  expect(await board.getTask(board.leakTask)).toMatchObject({
    title: 'Replace the sink trap',
    assigneeId: board.rosa.id,
  });
  const events = await board.owner.callRoute(taskRoutes.listEvents, {
    params: { siteId: board.site.id, taskId: board.leakTask.id },
  });
  expect(events.items.filter(event => event.type === 'comment')).toHaveLength(
    1,
  );
});

test('offline: a task with a pending photo arrives with that photo', async ({
  page,
  board,
}) => {
  await openBoard(page, board.theo);
  await expect(getVisibleText(page, LEAK_TITLE)).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Add task').first().click();
  await page.getByLabel('Title', { exact: true }).fill('Empty the fridge');
  await pressButton(page, 'Add photos');
  await pickFromLibrary(page, { 'fridge.jpg': await createPlainJpeg() });
  await expect(getButton(page, /^Remove photo/)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await pressButton(page, 'Offline · 2 changes will send when you reconnect');
  await expect(page.getByTestId('outbox-row')).toHaveText([
    /Upload.*Waiting$/,
    /Empty the fridge.*Waiting for another change$/,
  ]);
  await saveScreenshots(page, 'outbox-offline');
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();

  const task = (await board.listTasks()).find(
    ({ title }) => title === 'Empty the fridge',
  );
  const photos = await createPhotoClient(board.owner, board.site).listPhotos();
  const photo = photos.find(({ uploadedBy }) => uploadedBy === board.theo.id);
  expect(task.photoIds).toEqual([photo.id]);
});

test('offline: recently seen sites, tasks and thumbnails open after a restart', async ({
  page,
  board,
}) => {
  // The blurred placeholders are data URIs.
  const thumbnails = getPhotoTiles(page).locator('img[src^="blob:"]');
  await openBoard(page, board.theo);
  await waitForCachedTask(page, LEAK_TITLE);
  await pressButton(page, 'Back');
  await openTile(page, 'photos');
  await expect(thumbnails).toHaveCount(2);
  await setOffline(page, true);
  await restartApp(page);

  await expect(
    getVisibleText(page, 'Offline · showing what’s saved on this phone'),
  ).toBeVisible();
  await openTile(page, 'photos');
  await expect(getVisibleText(page, board.site.name)).toBeVisible();
  await expect(thumbnails).toHaveCount(2);
  await pressButton(page, 'Back');
  await openTile(page, 'tasks');
  await openLeakTask(page);
  await expect(
    getVisibleText(page, 'Drips from the trap when the tap runs.'),
  ).toBeVisible();
});
