import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '../../hooks/sites/useSite';
import { SyncBanner } from '../site/SiteBanner';
import { Screen } from '../ui';

interface SubscriptionLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Not a `SiteScreen`, whose read-only banner links to this screen. */
export function SubscriptionLayout(props: SubscriptionLayoutProps) {
  const { t } = useTranslation('subscription');
  const site = useSite();
  return (
    <Screen
      title={t('title')}
      subtitle={site.name}
      banner={<SyncBanner />}
      {...props}
    />
  );
}
