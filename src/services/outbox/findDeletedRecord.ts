import type { RouteContract } from '@siteroll/core/api/route';
import { billRoutes } from '@siteroll/core/contracts/bills';
import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { sopRoutes } from '@siteroll/core/contracts/sops';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import type { Change } from './change';
import type { SiteRecord } from './collection';

/** By collection name. Other records are absent because their files or history were deleted with them. */
const createRoutes = {
  tasks: taskRoutes.create,
  issues: issueRoutes.create,
  todos: todoRoutes.create,
  schedules: scheduleRoutes.create,
  serviceEntries: serviceEntryRoutes.create,
  inventory: inventoryRoutes.create,
  contacts: contactRoutes.create,
  sops: sopRoutes.create,
  bills: billRoutes.create,
};

type CollectionName = keyof typeof createRoutes;

/** The series of a deleted bill continues, so a recurring copy would double each later month. */
const fieldOverrides: Partial<Record<CollectionName, object>> = {
  bills: { recurring: false },
};

export interface DeletedRecord {
  collection: CollectionName;
  /** As it was before the rejected edit. */
  record: SiteRecord;
  createRoute: RouteContract;
  createBody: object;
}

function canRecreate(collection: string): collection is CollectionName {
  return collection in createRoutes;
}

/** The record whose deletion made the server reject the edit, if the phone can create it again. */
export function findDeletedRecord({
  rejection,
  effects: [effect],
}: Change): DeletedRecord | undefined {
  if (
    rejection?.code !== 'not_found' ||
    effect?.type !== 'update' ||
    !canRecreate(effect.collection)
  ) {
    return undefined;
  }
  const { collection } = effect;
  const record = { ...effect.record, ...fieldOverrides[collection] };
  const createRoute = createRoutes[collection];
  // Parsing strips the fields that only the server sets.
  const createBody = createRoute.body.safeParse(record).data;
  return createBody && { collection, record, createRoute, createBody };
}
