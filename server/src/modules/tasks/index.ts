import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { eq } from 'drizzle-orm';
import {
  taskAfterPhotos,
  taskCounts,
  taskPhotos,
  tasks,
} from '../../db/schema/tasks';
import { deleteSiteRecord } from '../../db/siteRecords';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { listTaskAttentionItems } from './attention';
import { countUnfinishedTasks, listTaskCounts } from './counts';
import { createComment, listEvents } from './events';
import { createTask, updateTask } from './mutations';
import { getTask, listTasks } from './queries';
import { recordPhotoDeletion } from './recordPhotoDeletion';

export const tasksModule: ServerModule = {
  key: 'tasks',
  routes: [
    handleRoute(taskRoutes.list, context => listTasks(context, context.query)),
    handleRoute(taskRoutes.listCounts, async context => ({
      items: await listTaskCounts(context, context.query.unit),
    })),
    handleRoute(taskRoutes.get, context =>
      getTask(context, context.params.taskId),
    ),
    handleRoute(taskRoutes.create, context =>
      createTask(context, context.body),
    ),
    handleRoute(taskRoutes.update, context =>
      updateTask(context, context.params.taskId, context.body),
    ),
    handleRoute(taskRoutes.delete, context =>
      deleteSiteRecord(context, tasks, context.params.taskId),
    ),
    handleRoute(taskRoutes.listEvents, context =>
      listEvents(context, context.params.taskId, context.query),
    ),
    handleRoute(taskRoutes.createComment, context =>
      createComment(context, context.params.taskId, context.body),
    ),
  ],
  getTileSummary: async ({ db, site }) => ({
    count: await countUnfinishedTasks(db, eq(taskCounts.siteId, site.id)),
  }),
  listAttentionItems: listTaskAttentionItems,
  photoLinkTables: [taskPhotos, taskAfterPhotos],
  photoRecordSource: [
    { type: 'task', table: tasks, linkTable: taskPhotos },
    { type: 'task', table: tasks, linkTable: taskAfterPhotos },
  ],
  recordPhotoDeletion,
  unitTables: [tasks],
};
