import { homeRoutes, type TileSummaries } from '@siteroll/core/contracts/home';
import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import { isLogModule } from '@siteroll/core/photos/photoModules';
import { useStore } from 'zustand';
import { listCachedRecords } from '../../services/cache/cachedRecords';
import {
  adjustLedgerSummary,
  adjustSummary,
  adjustWalkthroughSummary,
} from '../../services/home/tileSummaries';
import {
  ledgerCollection,
  paymentCollection,
} from '../../services/ledger/collections';
import {
  listLocalEffects,
  listRecordDeltas,
} from '../../services/outbox/applyEffects';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { photoCollection } from '../../services/photos/photoCollection';
import { taskCollection } from '../../services/tasks/collections';
import { billCollection } from '../bills/billCollection';
import { contactCollection } from '../contacts/useContacts';
import { useApiQuery } from '../data/useApiQuery';
import { useCacheContext } from '../data/useRouteQuery';
import { documentCollection } from '../documents/useDocuments';
import { inventoryCollection } from '../inventory/useInventory';
import { issueCollection } from '../issues/useIssues';
import { scheduleCollection } from '../maintenance/useMaintenance';
import { useSite, useToday } from '../sites/useSite';
import { sopCollection } from '../sops/useSops';
import { todoCollection } from '../todos/useTodoList';
import { walkthroughCollection } from '../walkthroughs/useWalkthroughs';

/** The server's summaries, with the changes that they lack applied. */
export function useTileSummaries(): TileSummaries {
  const { id: siteId, timeZone } = useSite();
  const today = useToday();
  const context = useCacheContext();
  const { data = {}, ackSequence } = useApiQuery(homeRoutes.getTileSummaries);
  const changes = useStore(context.outbox.store, state => state.changes).filter(
    change => change.siteId === siteId,
  );

  function listEffects<Item extends SiteRecord>(collection: Collection<Item>) {
    return listLocalEffects(changes, collection, ackSequence);
  }

  function adjustCount<Item extends SiteRecord>(
    key: keyof TileSummaries,
    collection: Collection<Item>,
    isCounted?: (record: Item) => boolean,
  ): TileSummaries {
    const deltas = listRecordDeltas(listEffects(collection));
    return { [key]: data[key] && adjustSummary(data[key], deltas, isCounted) };
  }

  return {
    ...data,
    ...adjustCount('photos', photoCollection, photo =>
      isLogModule(photo.module),
    ),
    ...adjustCount('tasks', taskCollection, task => task.state !== 'complete'),
    ...adjustCount('issues', issueCollection, issue => issue.status === 'open'),
    ...adjustCount(
      'maintenance',
      scheduleCollection,
      schedule => schedule.nextDue <= today,
    ),
    ...adjustCount('todos', todoCollection, todo => !todo.done),
    ...adjustCount('inventory', inventoryCollection, isOnShoppingList),
    ...adjustCount('bills', billCollection, bill => bill.paidAt === null),
    ...adjustCount('documents', documentCollection),
    ...adjustCount('sops', sopCollection),
    ...adjustCount('contacts', contactCollection),
    ledger:
      data.ledger &&
      adjustLedgerSummary(
        data.ledger,
        listEffects(ledgerCollection),
        listEffects(paymentCollection),
        today,
      ),
    walkthroughs:
      data.walkthroughs &&
      adjustWalkthroughSummary(
        data.walkthroughs,
        listEffects(walkthroughCollection),
        listCachedRecords(context, walkthroughCollection).body,
        timeZone,
      ),
  };
}
