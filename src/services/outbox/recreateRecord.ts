import { buildPath } from '@siteroll/core/api/route';
import { createId } from '../createId';
import type { ChangeInput } from './change';
import type { DeletedRecord } from './findDeletedRecord';
import type { Outbox } from './outbox';

/** Queues a copy of the record under a new id, and redirects its unsent changes to the copy. */
export function recreateRecord(
  outbox: Outbox,
  { collection, record, createRoute, createBody }: DeletedRecord,
  { siteId, label }: Pick<ChangeInput, 'siteId' | 'label'>,
): Promise<void> {
  const id = createId();
  return outbox.redirectChanges(record.id, id, {
    siteId,
    label,
    request: {
      method: createRoute.method,
      path: buildPath(createRoute.path, { siteId }),
      body: { ...createBody, id },
    },
    effects: [{ collection, type: 'insert', record: { ...record, id } }],
  });
}
