import type { Membership } from '@siteroll/core/contracts/team';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { useInviteActions } from '../../hooks/team/useInviteActions';
import { useMembershipActions } from '../../hooks/team/useMembershipActions';
import { formatShortDay } from '../../i18n/formatters';
import { Button, ButtonRow, Row, TextButton } from '../ui';
import { AccessSheet } from './AccessSheet';

export function InviteRow({ invite }: { invite: Membership }) {
  const { t } = useTranslation('team');
  const today = useToday();
  const invitedDate = getCalendarDate(invite.invitedAt, useSite().timeZone);
  const canResend = usePermission('site', 'manage');
  const { shareInvite, resendInvite, isResending, revokeInvite, isRevoking } =
    useInviteActions();
  const { modules, setModules } = useMembershipActions(invite);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const email = invite.invitedEmail;

  const footer = (
    <ButtonRow>
      {canResend && (
        <Button
          variant="secondary"
          icon={Mail}
          label={t('pending.resend')}
          isLoading={isResending}
          onPress={() => resendInvite(invite)}
        />
      )}
      <Button
        icon={Share}
        label={t('pending.share')}
        onPress={() => shareInvite(invite)}
      />
    </ButtonRow>
  );

  return (
    <>
      <Row
        icon={Mail}
        tone="caution"
        title={email}
        subtitle={t('pending.invitedOn', {
          date: formatShortDay(invitedDate, today),
        })}
        onPress={() => setIsSheetOpen(true)}
        trailingControl={
          <TextButton
            isCompact
            tone="danger"
            label={t('pending.revoke')}
            aria-label={t('pending.revokeLabel', { email })}
            isDisabled={isRevoking}
            onPress={() => revokeInvite(invite)}
          />
        }
      />
      <AccessSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('access.title', { name: email })}
        modules={modules}
        onChange={setModules}
        footer={footer}
      />
    </>
  );
}
