import type { RouteBodyInput, RouteContract } from '@siteroll/core/api/route';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getChangedFields } from '../../components/form/getChangedFields';
import type {
  Collection,
  Effect,
  SiteRecord,
} from '../../services/outbox/collection';
import type { SiteRouteParams } from './useRouteQuery';
import { useSubmitChange } from './useSubmitChange';

type RouteWithBody = RouteContract & { body: z.ZodType };

interface RecordRoutes {
  create: RouteWithBody;
  update: RouteWithBody;
  delete: RouteContract;
}

interface RecordResource<Item extends SiteRecord, Routes extends RecordRoutes> {
  collection: Collection<Item>;
  routes: Routes;
  /** The path parameter that holds the record's id. */
  idParameter: keyof SiteRouteParams<Routes['delete']>;
  getName(record: Item): string;
}

/** Create, update and delete through the outbox. `relatedEffects` are those of the same request on other records. */
export function useRecordActions<
  Item extends SiteRecord,
  Routes extends RecordRoutes,
>(resource: RecordResource<Item, Routes>) {
  const { t } = useTranslation('records');
  const submitChange = useSubmitChange();
  const { collection, idParameter, getName } = resource;
  const routes: RecordRoutes = resource.routes;

  /** `record` is what the server will store for `body`. */
  function createRecord(
    record: Item,
    body: RouteBodyInput<Routes['create']> & object,
    relatedEffects: Effect[] = [],
  ) {
    return submitChange(routes.create, {
      body: { ...body, id: record.id },
      label: t('changes.create', { name: getName(record) }),
      effects: [collection.insert(record), ...relatedEffects],
    });
  }

  /** Sends only the `values` that differ from `record`, and nothing if none does. */
  async function updateRecord(
    record: Item,
    values: Partial<Item>,
    relatedEffects: Effect[] = [],
  ) {
    const fields = getChangedFields<Partial<Item>>(record, values);
    if (Object.keys(fields).length === 0) {
      return;
    }
    await submitChange(routes.update, {
      params: { [idParameter]: record.id },
      body: fields,
      label: t('changes.update', { name: getName(record) }),
      effects: [collection.update(record, fields), ...relatedEffects],
    });
  }

  function deleteRecord(record: Item, relatedEffects: Effect[] = []) {
    return submitChange(routes.delete, {
      params: { [idParameter]: record.id },
      label: t('changes.delete', { name: getName(record) }),
      effects: [collection.delete(record), ...relatedEffects],
    });
  }

  return { createRecord, updateRecord, deleteRecord };
}
