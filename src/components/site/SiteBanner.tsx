import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/app/useAccount';
import { useSite } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import { isQueued } from '../../services/outbox/outbox';
import { Banner } from '../ui';

/** Hidden while changes are being sent normally. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { outbox, sender } = useAccount();
  const isOnline = useStore(sender.store, state => state.isOnline);
  const isRetrying = useStore(sender.store, state => state.isRetrying);
  const queuedCount = useStore(
    outbox.store,
    state => state.changes.filter(isQueued).length,
  );
  const rejectedCount = useStore(
    outbox.store,
    state => state.changes.filter(change => change.rejection).length,
  );
  const openOutbox = () => navigation.navigate('Outbox');

  if (rejectedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon={CloudAlert}
        message={t('banner.rejected', { count: rejectedCount })}
        onPress={openOutbox}
      />
    );
  }
  if (queuedCount > 0 && (isRetrying || !isOnline)) {
    const message = t(isOnline ? 'banner.retrying' : 'banner.offlineChanges', {
      count: queuedCount,
    });
    return (
      <Banner
        tone="caution"
        icon={CloudOff}
        message={message}
        onPress={openOutbox}
      />
    );
  }
  return isOnline ? null : (
    <Banner tone="caution" icon={CloudOff} message={t('banner.offline')} />
  );
}

function LapsedBanner() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const isOwner = useSite().role === 'owner';
  return (
    <Banner
      tone="caution"
      icon={Lock}
      message={t(isOwner ? 'banner.lapsedOwner' : 'banner.lapsedMember')}
      onPress={isOwner ? () => navigation.navigate('Subscription') : undefined}
    />
  );
}

export function SiteBanner() {
  const isLapsed = useSite().subStatus === 'lapsed';
  return (
    <>
      {isLapsed && <LapsedBanner />}
      <SyncBanner />
    </>
  );
}
