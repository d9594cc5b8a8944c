import { EmptyHome } from '../../components/home/EmptyHome';
import { SiteHome } from '../../components/home/SiteHome';
import { useAttentionList } from '../../hooks/home/useAttentionList';
import { useSiteList } from '../../hooks/sites/useSite';

export function HomeScreen() {
  const { currentSite } = useSiteList();
  // Requested here so that it loads in parallel with the site list.
  const attentionList = useAttentionList();
  // The key discards all component state of the previous site.
  return currentSite ? (
    <SiteHome key={currentSite.id} attentionList={attentionList} />
  ) : (
    <EmptyHome />
  );
}
