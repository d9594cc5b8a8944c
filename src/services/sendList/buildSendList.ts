import type { Task } from '@siteroll/core/contracts/tasks';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { compareByDueDate } from '@siteroll/core/tasks/taskOrder';
import { listDisplayPhotoIds } from '@siteroll/core/tasks/taskPhotos';

export interface ListPhoto {
  id: string;
  /** Of the first task that links to the photo. */
  title: string;
}

export interface Attachment extends ListPhoto {
  /** The one-based position among the shared files. */
  number: number;
}

export interface SendListEntry {
  number: number;
  task: Task;
  attachments: Attachment[];
}

interface SendListHeader {
  recipientName: string;
  siteName: string;
  today: CalendarDate;
  /** The phone may lack some of the tasks, so the message and the PDF say so. */
  isPartial: boolean;
}

export interface SendList extends SendListHeader {
  entries: SendListEntry[];
  /** Every photo of the listed tasks, including the excluded ones. */
  photos: ListPhoto[];
  attachments: Attachment[];
}

function listUniquePhotos(tasks: readonly Task[]): ListPhoto[] {
  const photosById = new Map<string, ListPhoto>();
  for (const task of tasks) {
    for (const id of listDisplayPhotoIds(task)) {
      if (!photosById.has(id)) {
        photosById.set(id, { id, title: task.title });
      }
    }
  }
  return [...photosById.values()];
}

/** Numbers the unfinished `tasks`, most overdue first, and their photos. A photo of two tasks is attached once. */
export function buildSendList(
  header: SendListHeader,
  tasks: readonly Task[],
  excludedPhotoIds: readonly string[],
): SendList {
  const listedTasks = tasks
    .filter(task => task.state !== 'complete')
    .sort(compareByDueDate);
  const photos = listUniquePhotos(listedTasks);
  const attachments = photos
    .filter(photo => !excludedPhotoIds.includes(photo.id))
    .map((photo, index) => ({ ...photo, number: index + 1 }));
  const attachmentsById = new Map(
    attachments.map(attachment => [attachment.id, attachment]),
  );
  const entries = listedTasks.map((task, index) => ({
    number: index + 1,
    task,
    attachments: listDisplayPhotoIds(task)
      .flatMap(id => attachmentsById.get(id) ?? [])
      .sort((left, right) => left.number - right.number),
  }));
  return { ...header, entries, photos, attachments };
}
