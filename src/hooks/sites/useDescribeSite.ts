import type { Site } from '@siteroll/core/contracts/sites';
import { useTranslation } from 'react-i18next';

/** "Property · 12 units", or "Event" for a site with no units. */
export function useDescribeSite(): (site: Site) => string {
  const { t } = useTranslation('sites');
  return ({ kind, units }) =>
    units.length === 0
      ? t(`kinds.${kind}`)
      : `${t(`kinds.${kind}`)} · ${t(kind === 'event' ? 'areaCount' : 'unitCount', { count: units.length })}`;
}
