import { moduleKeys, type ModuleKey } from '@siteroll/core/access/modules';
import type { RouteContract } from '@siteroll/core/api/route';
import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { searchRoutes } from '@siteroll/core/contracts/search';
import type { Site } from '@siteroll/core/contracts/sites';
import { photoModules } from '@siteroll/core/photos/photoModules';
import type { Account } from '../account';
import { findModuleRoute } from '../api/findModuleRoute';
import { findIds } from '../findIds';
import { isQueued } from '../outbox/outbox';
import { canRead } from '../readAccess';
import { findQueryRoute } from './queryKeys';
import { evictRecordFiles } from './recordFiles';

/** Their responses quote the records of other modules. */
const crossModuleRoutes = new Set<RouteContract | undefined>([
  assistantRoutes.listMessages,
  searchRoutes.search,
]);

function isForbidden(site: Site, route: RouteContract | undefined): boolean {
  return (
    typeof route?.access === 'object' && !canRead(site, route.access.module)
  );
}

function removeResponses(
  { queryClient, userId }: Account,
  site: Site,
  shouldRemove: (route: RouteContract | undefined) => boolean,
): void {
  queryClient.removeQueries({
    queryKey: [userId, site.id],
    predicate: ({ queryKey, state }) =>
      state.data !== undefined && shouldRemove(findQueryRoute(queryKey)),
  });
}

/** Several modules can grant one photo, so a file stays if a remaining response refers to it. */
async function evictUnreferencedPhotos(account: Account, site: Site) {
  const { queryClient, userId, fileCache, outbox } = account;
  removeResponses(
    account,
    site,
    route => route === photoRoutes.get || route === photoRoutes.getRelations,
  );
  const referencedIds = new Set(
    queryClient
      .getQueriesData<object>({ queryKey: [userId, site.id] })
      .flatMap(([, data]) => (data ? findIds(data) : [])),
  );
  await evictRecordFiles(
    fileCache,
    site.id,
    'photos',
    id => !referencedIds.has(id) && !outbox.findUpload(id),
  );
}

async function evictModuleFiles(
  account: Account,
  site: Site,
  lostModules: readonly ModuleKey[],
): Promise<void> {
  for (const module of ['documents', 'walkthroughs'] as const) {
    if (lostModules.includes(module)) {
      await evictRecordFiles(account.fileCache, site.id, module, () => true);
    }
  }
  if (photoModules.some(module => lostModules.includes(module))) {
    await evictUnreferencedPhotos(account, site);
  }
}

/** Removes the responses, files and sent changes of the modules that a member lacks. Unsent work stays. */
export async function evictForbiddenData(
  account: Account,
  site: Site,
): Promise<void> {
  const { outbox, state } = account;
  removeResponses(account, site, route => isForbidden(site, route));
  await outbox.removeChanges(
    outbox.store
      .getState()
      .changes.filter(change => change.siteId === site.id && !isQueued(change))
      .filter(({ request: { method, path } }) =>
        isForbidden(site, findModuleRoute(method, path)),
      ),
  );

  const { values, saveValue } = state.getState();
  const stateKey = `${site.id}/cachedModules`;
  // With no stored value, the cache may hold files of any module.
  const cachedModules = (values[stateKey] ?? moduleKeys) as ModuleKey[];
  if (cachedModules.join() !== site.modules.join()) {
    const lostModules = cachedModules.filter(module => !canRead(site, module));
    if (lostModules.length > 0) {
      removeResponses(account, site, route => crossModuleRoutes.has(route));
    }
    await evictModuleFiles(account, site, lostModules);
    // Saved last, so that an interrupted eviction is repeated.
    await saveValue(stateKey, site.modules);
  }
}
