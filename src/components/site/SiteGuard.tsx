import {
  hasPermission,
  type Permission,
} from '@siteroll/core/access/permissions';
import { useState, type ReactNode } from 'react';
import { getSiteAccess } from '../../hooks/sites/usePermission';
import { useSiteList } from '../../hooks/sites/useSite';
import { I18nProvider } from '../../i18n/I18nProvider';
import { NoAccessScreen } from './NoAccessScreen';

interface SiteGuardProps {
  permission: Permission;
  children: ReactNode;
}

/**
 * Unmounts a screen when its site is no longer the open one or its permission is withdrawn.
 * A lapse leaves it mounted, so that an open form keeps its input.
 */
export function SiteGuard({ permission, children }: SiteGuardProps) {
  const { currentSite } = useSiteList();
  const [initialSiteId] = useState(currentSite?.id);
  const isAllowed =
    currentSite !== null &&
    currentSite.id === initialSiteId &&
    hasPermission(getSiteAccess(currentSite), {
      ...permission,
      allowWhenLapsed: true,
    });
  return isAllowed ? (
    <I18nProvider siteKind={currentSite.kind}>{children}</I18nProvider>
  ) : (
    <NoAccessScreen />
  );
}
