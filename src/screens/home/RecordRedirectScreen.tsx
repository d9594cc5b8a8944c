import { useEffect } from 'react';
import { NoAccessScreen } from '../../components/site/NoAccessScreen';
import { LoadingState, Screen } from '../../components/ui';
import { useSiteList } from '../../hooks/sites/useSite';
import type { ScreenProps } from '../../navigation/routes';
import { recordScreens } from '../../navigation/useOpenRecord';

/** The target of a deep link: opens the record once the site list has loaded. */
export function RecordRedirectScreen({
  navigation,
  route,
}: ScreenProps<'RecordRedirect'>) {
  const { siteId, type, id } = route.params;
  const { sites, currentSite, selectSite, isLoading } = useSiteList();
  const hasSite = sites.some(site => site.id === siteId);
  const isSiteOpen = currentSite?.id === siteId;

  useEffect(() => {
    if (isSiteOpen) {
      navigation.replace(recordScreens[type], { id });
    } else if (hasSite) {
      selectSite(siteId);
      navigation.reset({
        routes: [
          { name: 'Home' },
          { name: recordScreens[type], params: { id } },
        ],
      });
    }
  }, [isSiteOpen, hasSite, navigation, selectSite, siteId, type, id]);

  if (!hasSite && !isLoading) {
    return <NoAccessScreen />;
  }
  return (
    <Screen layout="fixed">
      <LoadingState />
    </Screen>
  );
}
