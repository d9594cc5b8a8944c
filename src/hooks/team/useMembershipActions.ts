import type { ModuleKey } from '@siteroll/core/access/modules';
import { teamRoutes, type Membership } from '@siteroll/core/contracts/team';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useAccount } from '../app/useAccount';
import { useSite } from '../sites/useSite';
import { useTeamMutation } from './useTeamMutation';

export function useMembershipActions(membership: Membership) {
  const { t } = useTranslation(['team', 'common']);
  const { api } = useAccount();
  const site = useSite();
  const confirm = useConfirm();
  const params = { siteId: site.id, membershipId: membership.id };
  const update = useTeamMutation((modules: ModuleKey[]) =>
    api.callRoute(teamRoutes.update, { params, body: { modules } }),
  );
  const removal = useTeamMutation<void>(() =>
    api.callRoute(teamRoutes.remove, { params }),
  );

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', {
        name: membership.displayName ?? membership.invitedEmail,
        site: site.name,
      }),
      message: t('members.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return {
    /** Includes the change being sent, and reverts if it fails. */
    modules: update.isPending ? update.variables : membership.modules,
    setModules: update.mutate,
    removeMember,
    isRemoving: removal.isPending,
  };
}
