import type { Membership } from '@siteroll/core/contracts/team';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { Avatar, Badge, Row, RowGroup, Section, Text } from '../ui';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';

export function TeamList({ memberships }: { memberships: Membership[] }) {
  const { t } = useTranslation('team');
  const ownerName = useAccount().user.displayName;
  const others = memberships.filter(({ role }) => role === 'member');
  const invites = others.filter(({ status }) => status === 'pending');

  function renderMember(membership: Membership) {
    const { id, userId, displayName } = membership;
    return userId && displayName ? (
      <MemberRow
        key={id}
        membership={membership}
        userId={userId}
        name={displayName}
      />
    ) : null;
  }

  return (
    <>
      {invites.length > 0 && (
        <Section title={t('pending.section')}>
          <RowGroup>
            {invites.map(invite => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('members.section')}>
        <RowGroup>
          <Row
            leading={<Avatar name={ownerName} />}
            title={t('members.self', { name: ownerName })}
            subtitle={t('access.everything')}
            trailing={<Badge tone="brand" label={t('members.owner')} />}
          />
          {others.map(renderMember)}
        </RowGroup>
        {others.length === 0 && (
          <Text variant="caption" tone="secondary">
            {t('members.hint')}
          </Text>
        )}
      </Section>
    </>
  );
}
