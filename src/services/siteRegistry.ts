import type { Account } from './account';

/** The returned function keeps one instance for each account and site, so that its work continues when a screen closes. */
export function createSiteRegistry<Instance>() {
  const instancesByAccount = new WeakMap<
    Account['state'],
    Map<string, Instance>
  >();

  return function getInstance(
    { state }: Pick<Account, 'state'>,
    siteId: string,
    createInstance: () => Instance,
  ): Instance {
    const instances =
      instancesByAccount.get(state) ?? new Map<string, Instance>();
    const instance = instances.get(siteId) ?? createInstance();
    instancesByAccount.set(state, instances.set(siteId, instance));
    return instance;
  };
}
