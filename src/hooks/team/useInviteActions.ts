import type { RouteBodyInput } from '@siteroll/core/api/route';
import {
  teamRoutes,
  type InviteResult,
  type Membership,
} from '@siteroll/core/contracts/team';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { invalidateSite } from '../../services/cache/queryClient';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';
import { useTeamMutation } from './useTeamMutation';

export function useInviteActions() {
  const { t } = useTranslation(['team', 'common']);
  const { api, queryClient, user } = useAccount();
  const { shareSheet } = useDevice();
  const site = useSite();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  function shareInvite({ invitedEmail, joinUrl }: Membership) {
    const values = {
      owner: user.displayName,
      site: site.name,
      email: invitedEmail,
      url: joinUrl,
    };
    shareSheet
      .shareContent({
        subject: t('invite.shareSubject', values),
        text: t('invite.shareText', values),
      })
      .catch(showError);
  }

  function announceInvites(invites: Membership[]) {
    const addressCount = new Set(invites.map(invite => invite.invitedEmail))
      .size;
    const [firstInvite] = invites;
    if (addressCount === 1 && firstInvite?.displayName) {
      showToast({
        message: t('invite.added', { name: firstInvite.displayName }),
      });
    } else if (firstInvite) {
      const shareAction = {
        label: t('common:actions.share'),
        onPress: () => shareInvite(firstInvite),
      };
      showToast({
        message: t('invite.invited', {
          count: addressCount,
          email: firstInvite.invitedEmail,
        }),
        action: addressCount === 1 ? shareAction : undefined,
      });
    }
  }

  async function sendInvites(
    body: RouteBodyInput<typeof teamRoutes.invite>,
  ): Promise<InviteResult> {
    const result = await api.callRoute(teamRoutes.invite, {
      params: { siteId: site.id },
      body,
    });
    await invalidateSite(queryClient, site.id);
    announceInvites(result.items);
    return result;
  }

  const resend = useTeamMutation(async ({ id, invitedEmail }: Membership) => {
    await api.callRoute(teamRoutes.resendInvite, { params: { inviteId: id } });
    showToast({ message: t('pending.resent', { email: invitedEmail }) });
  });

  const revocation = useTeamMutation((inviteId: string) =>
    api.callRoute(teamRoutes.revokeInvite, { params: { inviteId } }),
  );

  async function revokeInvite({ id, invitedEmail }: Membership) {
    const isConfirmed = await confirm({
      title: t('pending.revokeTitle', { email: invitedEmail }),
      message: t('pending.revokeMessage'),
      confirmLabel: t('pending.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(id);
    }
  }

  return {
    sendInvites,
    shareInvite,
    resendInvite: resend.mutate,
    isResending: resend.isPending,
    revokeInvite,
    isRevoking: revocation.isPending,
  };
}
