import { useSitePrefetch } from '../../hooks/data/useSitePrefetch';
import { useDraftRunner } from '../../hooks/drafts/useDraftRunner';

/** What runs for the open site, whichever screen is shown. */
export function SiteBackgroundJobs() {
  useSitePrefetch();
  useDraftRunner();
  return null;
}
