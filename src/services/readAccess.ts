import {
  hasPermission,
  type Permission,
} from '@siteroll/core/access/permissions';
import {
  recordModules,
  type RecordLink,
} from '@siteroll/core/contracts/recordLink';
import type { Site } from '@siteroll/core/contracts/sites';

export function canRead(site: Site, module: Permission['module']): boolean {
  return hasPermission(
    { ...site, isLapsed: false },
    { module, action: 'read' },
  );
}

export function canOpenItem(
  site: Site,
  item: Pick<RecordLink, 'type'>,
): boolean {
  return canRead(site, recordModules[item.type]);
}
