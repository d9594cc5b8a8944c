import { defaultModuleKeys } from '@siteroll/core/access/modules';
import type { SiteAccess } from '@siteroll/core/access/permissions';
import { useAccount } from '../app/useAccount';
import { getSiteAccess } from '../sites/usePermission';
import { useSiteList } from '../sites/useSite';

/** The access to the open site or, with no site, the access that the user can expect on their first one. */
export function useGuideAccess(): SiteAccess {
  const { currentSite } = useSiteList();
  const { accountType } = useAccount().user;
  return currentSite
    ? getSiteAccess(currentSite)
    : { role: accountType, modules: defaultModuleKeys, isLapsed: false };
}
