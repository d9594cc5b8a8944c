import {
  hasPermission,
  type AccessAction,
  type Permission,
  type SiteAccess,
} from '@siteroll/core/access/permissions';
import type { Site } from '@siteroll/core/contracts/sites';
import { useSite } from './useSite';

export function getSiteAccess({ role, modules, subStatus }: Site): SiteAccess {
  return { role, modules, isLapsed: subStatus === 'lapsed' };
}

export function usePermission(
  module: Permission['module'],
  action: AccessAction,
): boolean {
  return hasPermission(getSiteAccess(useSite()), { module, action });
}
