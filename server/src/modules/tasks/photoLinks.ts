import { taskAfterPhotos, taskPhotos, tasks } from '../../db/schema/tasks';
import { createPhotoLinks } from '../photos/photoLinks';

export const photoLinks = createPhotoLinks('tasks', taskPhotos, tasks);

export const afterPhotoLinks = createPhotoLinks(
  'tasks',
  taskAfterPhotos,
  tasks,
);
