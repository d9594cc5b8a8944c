import type { RouteBody } from '@siteroll/core/api/route';
import type {
  Task,
  TaskPatch,
  taskRoutes,
} from '@siteroll/core/contracts/tasks';
import { resolveFieldChanges } from '@siteroll/core/tasks/taskPatch';
import { randomUUID } from 'node:crypto';
import { tasks } from '../../db/schema/tasks';
import { lockSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import type { SiteContext } from '../../http/routeHandler';
import { resolveUnit } from '../sites/resolveUnit';
import { insertEvents, listChangeEvents } from './events';
import { afterPhotoLinks, photoLinks } from './photoLinks';
import { getTask } from './queries';
import { resolveAssigneeId } from './resolveAssigneeId';
import { resolveIssueId } from './resolveIssueId';

export async function createTask(
  context: SiteContext,
  {
    id = randomUUID(),
    photoIds,
    ...fields
  }: RouteBody<typeof taskRoutes.create>,
): Promise<Task> {
  const { db, site, userId, now } = context;
  await db.insert(tasks).values({
    ...fields,
    id,
    siteId: site.id,
    unit: await resolveUnit(context, fields.unit),
    assigneeId: await resolveAssigneeId(context, fields.assigneeId),
    issueId: await resolveIssueId(context, fields.issueId),
    createdBy: userId,
    createdAt: now,
    updatedAt: now,
    completedAt: fields.state === 'complete' ? now : null,
  });
  await photoLinks.addPhotos(context, id, photoIds);
  await insertEvents(context, id, [{ type: 'created' }]);
  return getTask(context, id);
}

export async function updateTask(
  context: SiteContext,
  taskId: string,
  patch: TaskPatch,
): Promise<Task> {
  // The site and the membership are locked before the task, in the order of a unit rename and a member removal.
  const unit = await resolveUnit(context, patch.unit);
  const assigneeId = await resolveAssigneeId(context, patch.assigneeId);
  await lockSiteRecord(context, tasks, taskId);
  const previousTask = await getTask(context, taskId);

  await updateSiteRecord(context, tasks, taskId, {
    ...resolveFieldChanges(previousTask, patch, context.now),
    unit,
    assigneeId,
  });
  const { addPhotoIds = [], addAfterPhotoIds = [], removePhotoIds } = patch;
  await photoLinks.addPhotos(context, taskId, [
    ...addPhotoIds,
    ...addAfterPhotoIds,
  ]);
  await afterPhotoLinks.addPhotos(context, taskId, addAfterPhotoIds);
  if (removePhotoIds) {
    await photoLinks.removePhotos(context, taskId, removePhotoIds);
    await afterPhotoLinks.removePhotos(context, taskId, removePhotoIds);
  }

  const task = await getTask(context, taskId);
  await insertEvents(context, taskId, listChangeEvents(previousTask, task));
  return task;
}
