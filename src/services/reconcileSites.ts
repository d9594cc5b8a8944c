import type { Site } from '@siteroll/core/contracts/sites';
import type { Account } from './account';
import { evictForbiddenData } from './cache/evictForbiddenData';
import { evictForbiddenItems } from './cache/evictForbiddenItems';
import { ACCOUNT_SCOPE } from './cache/queryKeys';
import { removeDirectory, type StorageDevice } from './storage/storageDevice';

function listStoredScopes({
  queryClient,
  outbox,
  state,
}: Account): Set<string> {
  return new Set([
    ...queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => String(queryKey[1])),
    ...outbox.store.getState().changes.map(change => change.siteId),
    ...Object.keys(state.getState().values).map(key =>
      key.slice(0, key.indexOf('/')),
    ),
  ]);
}

/** Unsent uploads stay, so that the user can still share or discard them. */
async function removeSiteData(
  device: StorageDevice,
  account: Account,
  siteId: string,
): Promise<void> {
  const { queryClient, outbox, state } = account;
  queryClient.removeQueries({ queryKey: [account.userId, siteId] });
  state.setState(({ values }) => ({
    values: Object.fromEntries(
      Object.entries(values).filter(([key]) => !key.startsWith(`${siteId}/`)),
    ),
  }));
  await outbox.removeChanges(
    outbox.store
      .getState()
      .changes.filter(
        change => change.siteId === siteId && !change.request.upload,
      ),
  );
  await removeDirectory(device, `${account.cacheDirectory}/${siteId}`);
  await removeDirectory(device, `${account.stateDirectory}/${siteId}`);
}

/** Applies a freshly fetched site list: removes the data of the sites and modules that it lacks, and requeues the changes of renewed sites. */
export async function reconcileSites(
  device: StorageDevice,
  account: Account,
  sites: readonly Site[],
): Promise<void> {
  evictForbiddenItems(account, sites);
  const sitesById = new Map(sites.map(site => [site.id, site]));
  for (const scope of listStoredScopes(account)) {
    if (scope !== ACCOUNT_SCOPE && !sitesById.has(scope)) {
      await removeSiteData(device, account, scope);
    }
  }
  for (const site of sites.filter(({ role }) => role === 'member')) {
    // A storage failure must not keep the new access from the screens. The next fetch tries again.
    await evictForbiddenData(account, site).catch((error: unknown) =>
      console.warn(`Failed to evict the data of site ${site.id}`, error),
    );
  }
  for (const change of account.outbox.listQueuedChanges()) {
    const site = sitesById.get(change.siteId);
    if (
      change.rejection?.code === 'site_lapsed' &&
      site &&
      site.subStatus !== 'lapsed'
    ) {
      await account.outbox.retryChange(change);
    }
  }
}
