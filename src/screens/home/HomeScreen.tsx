import { ModuleTiles } from '../../components/home/ModuleTiles';
import { SiteBanner } from '../../components/site/SiteBanner';
import { LoadingState, Screen } from '../../components/ui';
import { useSiteList } from '../../hooks/sites/useSite';

export function HomeScreen() {
  const { currentSite } = useSiteList();
  return (
    <Screen
      title={currentSite?.name}
      headerLeft={null}
      banner={currentSite && <SiteBanner />}
    >
      {currentSite ? <ModuleTiles key={currentSite.id} /> : <LoadingState />}
    </Screen>
  );
}
