import type { Contact } from '@siteroll/core/contracts/contacts';
import { useChannelActions } from '../../hooks/contacts/useChannelActions';
import { joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { Avatar, BadgeRow, IconButton, Row } from '../ui';

export function ContactRow({ contact }: { contact: LocalRecord<Contact> }) {
  const navigation = useAppNavigation();
  const [action] = useChannelActions(contact);
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={joinDetails([contact.trade, contact.phone || contact.email])}
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
      trailingControl={
        action && (
          <IconButton
            variant="secondary"
            tone="brand"
            icon={action.icon}
            label={action.accessibleName}
            onPress={action.onPress}
          />
        )
      }
    >
      <BadgeRow>
        <SyncBadge syncState={contact.syncState} />
      </BadgeRow>
    </Row>
  );
}
