import type { HttpMethod, RouteContract } from '@siteroll/core/api/route';
import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { billRoutes } from '@siteroll/core/contracts/bills';
import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { sopRoutes } from '@siteroll/core/contracts/sops';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';

const routePatterns = [
  assistantRoutes,
  billRoutes,
  contactRoutes,
  documentRoutes,
  draftRoutes,
  inventoryRoutes,
  issueRoutes,
  ledgerRoutes,
  photoRoutes,
  scheduleRoutes,
  searchRoutes,
  serviceEntryRoutes,
  siteRoutes,
  sopRoutes,
  taskRoutes,
  todoRoutes,
  walkthroughRoutes,
]
  .flatMap(routes => Object.values<RouteContract>(routes))
  .map(route => ({
    route,
    pattern: new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`),
  }));

/** The contract of a stored request. It finds every route that a module guards. */
export function findModuleRoute(
  method: HttpMethod,
  path: string,
): RouteContract | undefined {
  return routePatterns.find(
    ({ route, pattern }) => route.method === method && pattern.test(path),
  )?.route;
}
