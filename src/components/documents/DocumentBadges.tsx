import type { SiteDocument } from '@siteroll/core/contracts/documents';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { Badge, BadgeRow } from '../ui';

export function DocumentBadges({
  document,
}: {
  document: LocalRecord<SiteDocument>;
}) {
  const { t } = useTranslation('documents');
  return (
    <BadgeRow>
      {document.isOwnerOnly && (
        <Badge tone="violet" icon={Lock} label={t('ownerOnly')} />
      )}
      <SyncBadge syncState={document.syncState} />
    </BadgeRow>
  );
}
