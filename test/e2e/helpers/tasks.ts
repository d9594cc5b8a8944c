import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { uploadScene } from '../../../dev/demo/uploadScene';
import { openApp, openTile } from './app';
import { test as base } from './fixtures';

const START_TIME = new Date('2027-01-07T15:00:00Z');

/** Adds the `board` fixture: a site on 7 January 2027 with two members and five tasks. */
export const test = base.extend({
  board: async ({ page, server }, provideFixture) => {
    server.clock.setTime(START_TIME);
    await page.clock.setSystemTime(START_TIME);
    const owner = await server.createUser();
    const site = await server.createSite(owner);
    const theo = await server.createMember(site);
    const rosa = await server.createMember(site, {
      displayName: 'Rosa Alvarez',
    });
    const params = { siteId: site.id };

    const createTask = body =>
      owner.callRoute(taskRoutes.create, { params, body });
    const listTasks = async (query = {}) =>
      (await owner.callRoute(taskRoutes.list, { params, query })).items;
    const getTask = task =>
      owner.callRoute(taskRoutes.get, {
        params: { ...params, taskId: task.id },
      });
    const uploadPhoto = (scene, options = {}) =>
      uploadScene(owner, site, scene, { width: 640, extent: 0.8, ...options });

    const leakPhoto = await uploadPhoto('bathroom');
    const dampPhoto = await uploadPhoto('livingRoom');
    await createTask({
      title: 'Garbage disposal jammed',
      category: 'appliance',
      unit: '2A',
      state: 'on_hold',
      assigneeId: theo.id,
    });
    await createTask({
      title: 'Damp patch above sofa',
      category: 'repair',
      unit: '4B',
      room: 'Living room',
      dueDate: '2027-01-08',
      assigneeId: theo.id,
      photoIds: [dampPhoto.id],
    });
    const leakTask = await createTask({
      title: 'Leak under bathroom sink',
      description: 'Drips from the trap when the tap runs.',
      category: 'plumbing',
      unit: '4B',
      room: 'Bathroom',
      dueDate: '2027-01-04',
      assigneeId: theo.id,
      photoIds: [leakPhoto.id],
    });
    await createTask({
      title: 'Clean entry steps',
      category: 'cleaning',
      assigneeId: rosa.id,
    });
    await createTask({
      title: 'Reseal the basin',
      state: 'complete',
      assigneeId: theo.id,
    });

    await provideFixture({
      owner,
      site,
      theo,
      rosa,
      leakTask,
      leakPhoto,
      dampPhoto,
      createTask,
      listTasks,
      getTask,
      uploadPhoto,
    });
  },
});

export async function openBoard(page, user) {
  await openApp(page, user);
  await openTile(page, 'tasks');
}

export function openTask(page, user, task) {
  return openApp(
    page,
    user,
    buildRecordLink(task.siteId, { type: 'task', id: task.id }),
  );
}

export function getRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true });
}

/** Presses the button `buttonName`, then picks `optionName` in the sheet that it opens. */
export async function selectOption(page, buttonName, optionName) {
  await page.getByRole('button', { name: buttonName }).click();
  await getRadio(page.getByRole('dialog'), optionName).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
