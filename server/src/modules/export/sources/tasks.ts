import {
  buildDueSortKey,
  taskAfterPhotos,
  taskEvents,
  taskPhotos,
  tasks,
} from '../../../db/schema/tasks';
import { afterPhotoLinks, photoLinks } from '../../tasks/photoLinks';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportContext, ExportSource } from '../exportContext';
import { iterateTable, selectParentTitle } from '../iteratePages';

function createTasksEntry(context: ExportContext) {
  const { formatTime, getUserName } = context;
  const pages = iterateTable(context, tasks, {
    sortKeys: [buildDueSortKey(tasks.dueDate), tasks.createdAt, tasks.id],
    extraFields: {
      photoIds: photoLinks.photoIdsColumn,
      afterPhotoIds: afterPhotoLinks.photoIdsColumn,
    },
  });
  return createCsvEntry(context, 'tasks.csv', pages, {
    Title: task => task.title,
    State: task => formatEnumValue(task.state),
    Category: task => formatEnumValue(task.category),
    Unit: task => task.unit,
    Room: task => task.room,
    Reporter: task => task.reporter,
    Due: task => task.dueDate,
    'Assigned to': task => getUserName(task.assigneeId),
    Description: task => task.description,
    'Created by': task => getUserName(task.createdBy),
    Created: task => formatTime(task.createdAt),
    Completed: task => formatTime(task.completedAt),
    'Photo IDs': task => task.photoIds.join(' '),
    'After photo IDs': task => task.afterPhotoIds.join(' '),
    ID: task => task.id,
  });
}

function createHistoryEntry(context: ExportContext) {
  const { formatTime, getUserName } = context;
  const pages = iterateTable(context, taskEvents, {
    sortKeys: [taskEvents.taskId, taskEvents.sequence],
    extraFields: {
      taskTitle: selectParentTitle(context, tasks, taskEvents.taskId),
    },
  });
  return createCsvEntry(context, 'task-history.csv', pages, {
    Task: event => event.taskTitle,
    When: event => formatTime(event.createdAt),
    Who: event => getUserName(event.actorId),
    What: ({ type }) =>
      type === 'assigneeId' ? 'Assigned to' : formatEnumValue(type),
    Value: ({ type, value }) =>
      type === 'assigneeId' ? getUserName(value) : value,
    'Previous value': ({ type, previousValue }) =>
      type === 'assigneeId' ? getUserName(previousValue) : previousValue,
    'Task ID': event => event.taskId,
  });
}

export const taskSource: ExportSource = {
  module: 'tasks',
  tables: [tasks, taskPhotos, taskAfterPhotos, taskEvents],
  async *generateEntries(context) {
    yield createTasksEntry(context);
    yield createHistoryEntry(context);
  },
};
