import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/app/useAccount';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { Badge } from '../ui';

/** Hidden while changes are being sent normally, so that a row does not flicker on each edit. */
export function SyncBadge({ syncState }: LocalRecord<unknown>) {
  const { t } = useTranslation('records');
  const isDelayed = useStore(
    useAccount().sender.store,
    state => !state.isOnline || state.isRetrying,
  );
  if (syncState === 'rejected') {
    return <Badge tone="danger" icon={CloudAlert} label={t('rejected')} />;
  }
  return syncState === 'pending' && isDelayed ? (
    <Badge icon={CloudUpload} label={t('pending')} />
  ) : null;
}
