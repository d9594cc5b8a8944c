import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { Row, RowGroup, useToast } from '../ui';

const managementUrls = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

export function ManageInStoreRow({ store }: { store: string }) {
  const { t } = useTranslation('subscription');
  const { links } = useDevice();
  const showToast = useToast();

  async function openStore(url: string) {
    if (!(await links.openUrl(url))) {
      showToast({ message: t('outcomes.storeUnavailable'), isError: true });
    }
  }

  if (store !== 'app_store' && store !== 'google_play') {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={ExternalLink}
        tone="info"
        title={t(`manage.${store}`)}
        subtitle={t('manage.hint')}
        onPress={() => openStore(managementUrls[store])}
      />
    </RowGroup>
  );
}
