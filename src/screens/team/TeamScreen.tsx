import { teamRoutes } from '@siteroll/core/contracts/team';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { InviteForm } from '../../components/team/InviteForm';
import { TeamList } from '../../components/team/TeamList';
import { Text } from '../../components/ui';
import { useAccount } from '../../hooks/app/useAccount';
import { useApiQuery } from '../../hooks/data/useApiQuery';
import { usePermission } from '../../hooks/sites/usePermission';

/** An owner often waits on this screen while an invitee signs up. */
const REFETCH_INTERVAL_MS = 15_000;

export function TeamScreen() {
  const { t } = useTranslation('team');
  const canInvite = usePermission('site', 'manage');
  const isOnline = useStore(useAccount().sender.store, state => state.isOnline);
  const team = useApiQuery(teamRoutes.list, {
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  return (
    <SiteScreen title={t('title')}>
      {!isOnline && (
        <Text variant="caption" tone="secondary">
          {t('offline')}
        </Text>
      )}
      {canInvite && <InviteForm />}
      {team.data ? (
        <TeamList memberships={team.data.items} />
      ) : (
        <QueryFallback query={team} />
      )}
    </SiteScreen>
  );
}
