import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { renderScene } from '../../dev/demo/images/renderScene';
import { createPlainJpeg } from '../helpers/testImages';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { pickDate, pickFiles } from './helpers/device';
import { expect } from './helpers/fixtures';
import { pickFromLibrary } from './helpers/photos';
import { getRadio, openBoard, selectOption, test } from './helpers/tasks';

const MOVE_LEAK_LABEL = 'Move “Leak under bathroom sink”';

function getCards(page, columnName) {
  return page
    .getByRole('group', { name: columnName })
    .getByRole('button', { name: /^(?!Move)/ });
}

test('tasks: a column lists its tasks most overdue first', async ({
  page,
  board,
}) => {
  await openBoard(page, board.owner);
  await expect(getRadio(page, 'Open 3')).toBeChecked();
  await expect(getCards(page, 'Open')).toHaveText([
    /Leak.*3 days late/,
    /Damp.*Due tomorrow/,
    /Clean.*No due date/,
  ]);
  await saveScreenshots(page, 'tasks-board');
});

test('tasks: a chip pages to its column', async ({ page, board }) => {
  await openBoard(page, board.owner);
  await getRadio(page, 'Complete 1').click();
  await expect(getRadio(page, 'Complete 1')).toBeChecked();
  await expect(getCards(page, 'Complete')).toBeInViewport({ ratio: 1 });
  await saveScreenshots(page, 'tasks-board-complete');
});

test('tasks: a long column scrolls and keeps few cards mounted', async ({
  page,
  board,
}) => {
  await Promise.all(
    Array.from({ length: 60 }, (_item, index) =>
      board.createTask({ title: `Task ${index}`, dueDate: '2027-02-01' }),
    ),
  );
  await openBoard(page, board.owner);
  const cards = getCards(page, 'Open');
  await cards.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(cards.filter({ hasText: 'Clean entry steps' })).toBeInViewport(
      { timeout: 200 },
    );
  }).toPass();
  expect(await cards.count()).toBeLessThan(40);
});

test('tasks: a tablet shows all five columns', async ({ page, demo }) => {
  await page.setViewportSize({ width: 820, height: 1100 });
  await openBoard(page, demo.owner);
  for (const name of [
    'Requests',
    'Open',
    'In Progress',
    'On Hold',
    'Complete',
  ]) {
    await expect(getCards(page, name).first()).toBeInViewport({ ratio: 0.9 });
  }
  await saveScreenshots(page, 'tasks-board-tablet');
});

test('tasks: the board filters by assignee and unit', async ({
  page,
  board,
}) => {
  await openBoard(page, board.theo);
  await selectOption(page, 'Assigned to: Anyone', 'Mine');
  await expect(getCards(page, 'Open')).toHaveText([/Leak/, /Damp/]);
  await selectOption(page, 'Unit: All units', 'Unit 2A');
  await expect(getRadio(page, 'Open 0')).toBeVisible();
  await expect(getCards(page, 'On Hold')).toHaveText([/Garbage/]);
  await saveScreenshots(page, 'tasks-board-filtered');
});

test('tasks: a move takes two taps', async ({ page, board }) => {
  await openBoard(page, board.theo);
  await pressButton(page, MOVE_LEAK_LABEL);
  await saveScreenshots(page, 'tasks-move');
  await getRadio(page, 'Complete').click();
  await expect
    .poll(() => board.getTask(board.leakTask))
    .toMatchObject({ state: 'complete', completedAt: expect.any(String) });
});

test('tasks: a move can be undone', async ({ page, board }) => {
  const params = { siteId: board.site.id, taskId: board.leakTask.id };
  const listEvents = async () =>
    (await board.owner.callRoute(taskRoutes.listEvents, { params })).items;
  const initialEvents = await listEvents();
  await openBoard(page, board.theo);
  await selectOption(page, MOVE_LEAK_LABEL, 'Complete');
  await pressButton(page, 'Undo');

  await expect.poll(listEvents).toHaveLength(initialEvents.length + 2);
  expect(await board.getTask(board.leakTask)).toMatchObject({
    state: 'open',
    completedAt: null,
  });
});

for (const extraCount of [0, 110]) {
  test(`offline: counts follow a move on a board of ${extraCount + 5} tasks`, async ({
    page,
    board,
  }) => {
    await Promise.all(
      Array.from({ length: extraCount }, () =>
        board.createTask({ title: 'Check alarm' }),
      ),
    );
    await openBoard(page, board.theo);
    await expect(getRadio(page, `Open ${extraCount + 3}`)).toBeVisible();
    await expect(getButton(page, MOVE_LEAK_LABEL)).toBeVisible();
    await setOffline(page, true);
    await selectOption(page, MOVE_LEAK_LABEL, 'In Progress');
    await expect(getRadio(page, `Open ${extraCount + 2}`)).toBeVisible();
    await expect(getRadio(page, 'In Progress 1')).toBeVisible();
    await setOffline(page, false);
    await expect
      .poll(() => board.getTask(board.leakTask))
      .toMatchObject({ state: 'in_progress' });
    await expect(getRadio(page, 'In Progress 1')).toBeVisible();
  });
}

test('tasks: an owner adds the first task by hand, with a photo', async ({
  page,
  owner,
  site,
  server,
}) => {
  await server.createMember(site);
  await openBoard(page, owner);
  await expect(getVisibleText(page, 'No open tasks')).toBeInViewport();
  await saveScreenshots(page, 'tasks-board-empty');
  await pressButton(page.getByRole('group', { name: 'Open' }), 'Add task');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Say what needs doing.');

  await page.getByLabel('Title', { exact: true }).fill('Empty the fridge');
  await pressButton(page, 'Add photos');
  await pickFiles(getButton(page, 'Add from library'), {
    name: 'fridge.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderScene('fridge', { width: 640 }),
  });
  await expect(getButton(page, /^Remove photo/)).toBeVisible();
  await selectOption(page, 'Unit: No unit', 'Unit 1C');
  await selectOption(page, 'Assigned to: Unassigned', 'Theo Marsh');
  await pickDate(getButton(page, /^Due date/), '2099-03-01');
  await saveScreenshots(page, 'tasks-create');
  await pressButton(page, 'Save');

  await expect(getCards(page, 'Open')).toHaveText([
    /Empty the fridge.*Unit 1C.*Mar 1, 2099.*TM/,
  ]);
  await pressButton(page, 'View');
  await expect(getButton(page, 'Photo 1')).toBeVisible();
});

test('acceptance 11: on a lapsed site, tasks are visible and editing is disabled', async ({
  page,
  board,
  server,
}) => {
  await server.expireTrial(board.site);
  await openBoard(page, board.owner);
  await expect(getCards(page, 'Open')).toHaveCount(3);
  await expect(getButton(page, /^Read-only/)).toBeVisible();
  await expect(getButton(page, /^(Add task|From photos|Move)/)).toHaveCount(0);
  await saveScreenshots(page, 'tasks-board-lapsed');

  await getCards(page, 'Open').first().click();
  await expect(
    getVisibleText(page, 'Jordan Lee added this task'),
  ).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(3);
  await expect(getButton(page, /^(Back|Read-only|Photo 1)/)).toHaveCount(3);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await saveScreenshots(page, 'tasks-detail-lapsed');
  await expect(board.createTask({ title: 'New task' })).rejects.toThrow(
    'site_lapsed',
  );
});

test('completing a task on the board offers its "after" photo', async ({
  page,
  board,
}) => {
  await openBoard(page, board.theo);
  await selectOption(page, MOVE_LEAK_LABEL, 'Complete');
  await saveScreenshots(page, 'board-completed');
  await pressButton(page.getByRole('status'), '“After” photo');
  await pickFromLibrary(page, { 'after.jpg': await createPlainJpeg() });
  await expect
    .poll(async () => (await board.getTask(board.leakTask)).afterPhotoIds)
    .toHaveLength(1);
});

test('a toast hides no control of an open sheet', async ({ page, board }) => {
  await openBoard(page, board.theo);
  await selectOption(page, MOVE_LEAK_LABEL, 'In Progress');
  const toast = page.getByRole('status');
  await pressButton(page, 'Move “Damp patch above sofa”');
  const firstOption = page.getByRole('dialog').getByRole('radio').first();
  await firstOption.click({ trial: true });
  // On a slow machine the toast can have timed out, so this does not wait for it.
  const toastBottoms = await toast.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().bottom),
  );
  expect(Math.max(...toastBottoms)).toBeLessThan(
    (await firstOption.boundingBox()).y,
  );
});
