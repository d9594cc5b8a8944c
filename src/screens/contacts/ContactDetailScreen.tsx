import type { Contact } from '@siteroll/core/contracts/contacts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContactAddresses } from '../../components/contacts/ContactAddresses';
import { NoteSection } from '../../components/site/NoteSection';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { SyncBadge } from '../../components/site/SyncBadge';
import { Avatar, Button, ButtonRow, Text } from '../../components/ui';
import { useChannelActions } from '../../hooks/contacts/useChannelActions';
import { useContactActions } from '../../hooks/contacts/useContactActions';
import { useContact } from '../../hooks/contacts/useContacts';
import { joinDetails } from '../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';

function ContactDetail({ contact }: { contact: LocalRecord<Contact> }) {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const { deleteContact } = useContactActions();
  const channelButtons = useChannelActions(contact).map(
    ({ channel, accessibleName, ...action }, index) => (
      <Button
        key={channel}
        {...action}
        aria-label={accessibleName}
        variant={index === 0 ? 'primary' : 'secondary'}
      />
    ),
  );

  return (
    <SiteScreen
      title={t('detailTitle')}
      headerRight={
        <RecordHeaderActions
          module="contacts"
          name={contact.name}
          onEdit={() => navigation.navigate('ContactEdit', { id: contact.id })}
          onDelete={() => deleteContact(contact)}
        />
      }
      footer={
        channelButtons.length > 0 && (
          <ButtonRow>{channelButtons.reverse()}</ButtonRow>
        )
      }
    >
      <View style={styles.heading}>
        <Avatar name={contact.name} size="lg" />
        <View>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            align="center"
            selectable
          >
            {contact.name}
          </Text>
          <Text tone="secondary" align="center">
            {joinDetails([contact.trade, t(`roles.${contact.role}`)])}
          </Text>
        </View>
        <SyncBadge syncState={contact.syncState} />
      </View>
      <ContactAddresses contact={contact} />
      <NoteSection title={t('fields.notes')} text={contact.notes} />
    </SiteScreen>
  );
}

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation('contacts');
  const query = useContact(route.params.id);
  return (
    <RecordLoader query={query} title={t('detailTitle')}>
      {contact => <ContactDetail contact={contact} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
