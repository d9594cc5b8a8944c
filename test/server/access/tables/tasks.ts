import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { createPhotoClient } from '../../../helpers/photoClient';
import type { AccessRow } from '../accessRow';

async function seedTask({ owner, params }) {
  const task = await owner.callRoute(taskRoutes.create, {
    params,
    body: { title: 'Leak under sink' },
  });
  return { params: { taskId: task.id } };
}

async function seedPhotoIds({ actor, site }) {
  const photo = await createPhotoClient(actor, site).uploadPhoto({
    module: 'tasks',
  });
  return [photo.id];
}

export const accessRows: AccessRow[] = [
  { route: taskRoutes.list, audience: ['tasks'] },
  { route: taskRoutes.listCounts, audience: ['tasks'] },
  { route: taskRoutes.get, audience: ['tasks'], buildRequest: seedTask },
  {
    route: taskRoutes.create,
    audience: ['tasks'],
    buildRequest: async context => ({
      body: {
        title: 'Leak under sink',
        assigneeId: context.owner.id,
        photoIds: await seedPhotoIds(context),
      },
    }),
  },
  {
    route: taskRoutes.update,
    audience: ['tasks'],
    buildRequest: async context => ({
      ...(await seedTask(context)),
      body: {
        assigneeId: context.owner.id,
        addPhotoIds: await seedPhotoIds(context),
        addAfterPhotoIds: await seedPhotoIds(context),
      },
    }),
  },
  { route: taskRoutes.delete, audience: 'owner', buildRequest: seedTask },
  { route: taskRoutes.listEvents, audience: ['tasks'], buildRequest: seedTask },
  {
    route: taskRoutes.createComment,
    audience: ['tasks'],
    buildRequest: async context => ({
      ...(await seedTask(context)),
      body: { text: 'Part ordered' },
    }),
  },
];
