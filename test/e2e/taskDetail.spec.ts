import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { renderScene } from '../../dev/demo/images/renderScene';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { pickDate, pickFiles } from './helpers/device';
import { expect } from './helpers/fixtures';
import { openTask, selectOption, test } from './helpers/tasks';

test('tasks: a member without the photo log completes a task with an after photo', async ({
  page,
  board,
  server,
}) => {
  const member = await server.createMember(board.site, {
    displayName: 'Sam Hill',
    modules: ['tasks'],
  });
  await openTask(page, member, board.leakTask);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await saveScreenshots(page, 'tasks-detail');
  await pressButton(page, 'Complete');
  await pressButton(page, '“After” photo');
  await pickFiles(getButton(page, 'Add from library'), {
    name: 'after.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderScene('bathroom', { width: 640 }),
  });
  await expect(getVisibleText(page, 'After')).toBeInViewport();
  await expect
    .poll(() => board.getTask(board.leakTask))
    .toMatchObject({ state: 'complete', afterPhotoIds: [expect.any(String)] });
  await saveScreenshots(page, 'tasks-detail-complete');
});

test('tasks: the history shows comments and who changed what', async ({
  page,
  board,
}) => {
  await openTask(page, board.theo, board.leakTask);
  await page
    .getByLabel('Comment', { exact: true })
    .fill('The trap is cracked.');
  await pressButton(page, 'Post comment');
  await expect(page.getByLabel('Comment', { exact: true })).toHaveValue('');
  await selectOption(page, 'Assigned to', 'Rosa Alvarez');
  await expect(
    getVisibleText(page, 'Theo Marsh assigned it to Rosa Alvarez'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'The trap is cracked.')).toBeVisible();
  await getVisibleText(
    page,
    'Jordan Lee added this task',
  ).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'tasks-history');
});

test('tasks: saving the form keeps another user’s edit to a different field', async ({
  page,
  board,
}) => {
  await openTask(page, board.owner, board.leakTask);
  await pressButton(page, 'Edit');
  await page.getByLabel('Title', { exact: true }).fill('Replace the sink trap');
  await board.theo.callRoute(taskRoutes.update, {
    params: { siteId: board.site.id, taskId: board.leakTask.id },
    body: { room: 'En suite' },
  });
  await saveScreenshots(page, 'tasks-edit');
  await pressButton(page, 'Save');
  await expect
    .poll(() => board.getTask(board.leakTask))
    .toMatchObject({ title: 'Replace the sink trap', room: 'En suite' });
});

test('tasks: unlinking a photo can be undone', async ({ page, board }) => {
  await openTask(page, board.owner, board.leakTask);
  await pressButton(page, 'Take photo 1 off this task');
  await expect(getButton(page, 'Photo 1')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Jordan Lee added a photo')).toBeVisible();
  expect((await board.getTask(board.leakTask)).photoIds).toEqual([
    board.leakPhoto.id,
  ]);
});

test('tasks: a member has no delete button', async ({ page, board }) => {
  await openTask(page, board.theo, board.leakTask);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('tasks: the owner deletes a task after a confirmation that names it', async ({
  page,
  board,
}) => {
  await openTask(page, board.owner, board.leakTask);
  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: 'Delete “Leak under bathroom sink”?' }),
    'Delete',
  );
  await expect
    .poll(() => board.listTasks({ unit: '4B' }))
    .toMatchObject([{ title: 'Damp patch above sofa' }]);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('tasks: a 1 March due date stays 1 March over repeated saves', async ({
      page,
      board,
    }) => {
      await openTask(page, board.owner, board.leakTask);
      await pickDate(getButton(page, /^Due date/), '2027-03-01');
      for (const room of ['Hall', 'Kitchen']) {
        await pressButton(page, 'Edit');
        await expect(getButton(page, 'Due date: Mon, Mar 1')).toBeVisible();
        await page.getByLabel('Room', { exact: true }).fill(room);
        await pressButton(page, 'Save');
        await expect
          .poll(() => board.getTask(board.leakTask))
          .toMatchObject({ room, dueDate: '2027-03-01' });
      }
    });
  });
}
