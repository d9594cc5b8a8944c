import type { Contact } from '@siteroll/core/contracts/contacts';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useChannelActions } from '../../hooks/contacts/useChannelActions';
import { IconButton, Row, RowGroup, Text, useToast } from '../ui';

const addressRows = [
  { field: 'phone', channel: 'call', icon: Phone, tone: 'brand' },
  { field: 'email', channel: 'email', icon: Mail, tone: 'info' },
] as const;

export function ContactAddresses({ contact }: { contact: Contact }) {
  const { t } = useTranslation('contacts');
  const { clipboard } = useDevice();
  const showToast = useToast();
  const showError = useErrorToast();
  const actions = useChannelActions(contact);
  const rows = addressRows.filter(({ field }) => contact[field] !== '');

  function copyText(text: string) {
    clipboard
      .writeText(text)
      .then(() => showToast({ message: t('copied') }), showError);
  }

  if (rows.length === 0) {
    return (
      <Text tone="secondary" align="center">
        {t('noAddress')}
      </Text>
    );
  }
  return (
    <RowGroup>
      {rows.map(({ field, channel, ...appearance }) => (
        <Row
          key={field}
          {...appearance}
          title={contact[field]}
          subtitle={t(`fields.${field}`)}
          onPress={actions.find(action => action.channel === channel)?.onPress}
          trailingControl={
            <IconButton
              icon={Copy}
              tone="neutral"
              label={t(`copy.${field}`)}
              onPress={() => copyText(contact[field])}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
