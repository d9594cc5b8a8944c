import { billRoutes } from '@siteroll/core/contracts/bills';
import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { sopRoutes } from '@siteroll/core/contracts/sops';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import {
  defineListPrefetch,
  defineQueryPrefetch,
  type PrefetchEntry,
} from '../../services/cache/prefetch';
import { ledgerCollection } from '../../services/ledger/collections';
import { taskCollection } from '../../services/tasks/collections';
import { billCollection } from '../bills/billCollection';
import { billListOptions, getMonthListOptions } from '../bills/useBills';
import { contactCollection, contactListOptions } from '../contacts/useContacts';
import {
  documentCollection,
  documentListOptions,
} from '../documents/useDocuments';
import {
  inventoryCollection,
  inventoryListOptions,
} from '../inventory/useInventory';
import { issueCollection, issueListOptions } from '../issues/useIssues';
import { ledgerListOptions } from '../ledger/useLedgers';
import {
  scheduleCollection,
  scheduleListOptions,
  serviceCollection,
  getServiceLogOptions,
} from '../maintenance/useMaintenance';
import { sopCollection, sopListOptions } from '../sops/useSops';
import { sharedListOptions } from '../tasks/useTaskList';
import { todoCollection, todoListOptions } from '../todos/useTodoList';
import {
  walkthroughCollection,
  walkthroughListOptions,
} from '../walkthroughs/useWalkthroughs';

/** What each module's first screen reads, the most used first. Home itself fetches the photo log. */
export function listPrefetchEntries(month: CalendarMonth): PrefetchEntry[] {
  return [
    defineQueryPrefetch(siteRoutes.listPeople),
    ...Object.values(sharedListOptions).map(options =>
      defineListPrefetch(taskCollection, taskRoutes.list, options),
    ),
    defineQueryPrefetch(taskRoutes.listCounts, { query: {} }),
    ...Object.values(issueListOptions).map(options =>
      defineListPrefetch(issueCollection, issueRoutes.list, options),
    ),
    ...Object.values(todoListOptions).map(options =>
      defineListPrefetch(todoCollection, todoRoutes.list, options),
    ),
    defineListPrefetch(
      contactCollection,
      contactRoutes.list,
      contactListOptions,
    ),
    defineListPrefetch(
      walkthroughCollection,
      walkthroughRoutes.list,
      walkthroughListOptions,
    ),
    defineListPrefetch(sopCollection, sopRoutes.list, sopListOptions),
    defineListPrefetch(
      inventoryCollection,
      inventoryRoutes.list,
      inventoryListOptions,
    ),
    defineListPrefetch(
      scheduleCollection,
      scheduleRoutes.list,
      scheduleListOptions,
    ),
    defineListPrefetch(
      serviceCollection,
      serviceEntryRoutes.list,
      getServiceLogOptions(),
    ),
    defineListPrefetch(
      documentCollection,
      documentRoutes.list,
      documentListOptions,
    ),
    ...[...Object.values(billListOptions), getMonthListOptions(month)].map(
      options => defineListPrefetch(billCollection, billRoutes.list, options),
    ),
    defineListPrefetch(ledgerCollection, ledgerRoutes.list, ledgerListOptions),
  ];
}
