import { homeRoutes, type TileSummaries } from '@siteroll/core/contracts/home';
import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import { isLogModule } from '@siteroll/core/photos/photoModules';
import { useStore } from 'zustand';
import {
  listLocalEffects,
  listRecordDeltas,
} from '../../services/outbox/applyEffects';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { photoCollection } from '../../services/photos/photoCollection';
import { useAccount } from '../app/useAccount';
import { billCollection } from '../bills/billCollection';
import { contactCollection } from '../contacts/useContacts';
import { useApiQuery } from '../data/useApiQuery';
import { documentCollection } from '../documents/useDocuments';
import { inventoryCollection } from '../inventory/useInventory';
import { issueCollection } from '../issues/useIssues';
import { useSite } from '../sites/useSite';
import { sopCollection } from '../sops/useSops';
import { taskCollection } from '../tasks/collections';
import { todoCollection } from '../todos/useTodoList';

/** The server's summaries, with queued changes applied to those that count records. */
export function useTileSummaries(): TileSummaries {
  const siteId = useSite().id;
  const { data, ackSequence } = useApiQuery(homeRoutes.getTileSummaries);
  const changes = useStore(
    useAccount().outbox.store,
    state => state.changes,
  ).filter(change => change.siteId === siteId);

  function adjustCount<Item extends SiteRecord>(
    key: keyof TileSummaries,
    collection: Collection<Item>,
    isCounted: (record: Item) => boolean = () => true,
  ): TileSummaries {
    const summary = data?.[key];
    if (!summary) {
      return {};
    }
    const count = listRecordDeltas(
      listLocalEffects(changes, collection, ackSequence),
    )
      .filter(({ record }) => isCounted(record))
      .reduce((total, { delta }) => total + delta, summary.count);
    return { [key]: { count: Math.max(0, count) } };
  }

  return {
    ...data,
    ...adjustCount('photos', photoCollection, photo =>
      isLogModule(photo.module),
    ),
    ...adjustCount('tasks', taskCollection, task => task.state !== 'complete'),
    ...adjustCount('issues', issueCollection, issue => issue.status === 'open'),
    ...adjustCount('todos', todoCollection, todo => !todo.done),
    ...adjustCount('inventory', inventoryCollection, isOnShoppingList),
    ...adjustCount('bills', billCollection, bill => bill.paidAt === null),
    ...adjustCount('documents', documentCollection),
    ...adjustCount('sops', sopCollection),
    ...adjustCount('contacts', contactCollection),
  };
}
