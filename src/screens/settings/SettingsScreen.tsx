import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../components/settings/AccountSection';
import { DeviceSection } from '../../components/settings/DeviceSection';
import { HelpSection } from '../../components/settings/HelpSection';
import { SessionSection } from '../../components/settings/SessionSection';
import { SiteSection } from '../../components/settings/SiteSection';
import { SyncBanner } from '../../components/site/SiteBanner';
import { Screen } from '../../components/ui';
import { useSiteList } from '../../hooks/sites/useSite';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { currentSite } = useSiteList();
  return (
    <Screen title={t('title')} banner={<SyncBanner />}>
      <AccountSection />
      <DeviceSection />
      {currentSite?.role === 'owner' && <SiteSection site={currentSite} />}
      <HelpSection />
      <SessionSection />
    </Screen>
  );
}
