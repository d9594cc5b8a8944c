import {
  buildContactUrl,
  contactChannels,
  type ContactChannel,
} from '@siteroll/core/contacts/contactUrls';
import type { Contact } from '@siteroll/core/contracts/contacts';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';

const channelIcons = { call: Phone, text: MessageCircle, email: Mail };

/** One action for each channel for which `contact` has an address, the preferred one first. */
export function useChannelActions(contact: Contact) {
  const { t } = useTranslation('contacts');
  const { links } = useDevice();
  const showToast = useToast();

  async function openChannel(channel: ContactChannel, url: string) {
    if (!(await links.openUrl(url))) {
      showToast({ message: t(`channelErrors.${channel}`), isError: true });
    }
  }

  return contactChannels.flatMap(channel => {
    const url = buildContactUrl(contact, channel);
    if (!url) {
      return [];
    }
    return {
      channel,
      icon: channelIcons[channel],
      label: t(`channels.${channel}`),
      accessibleName: t(`channelLabels.${channel}`, { name: contact.name }),
      onPress: () => openChannel(channel, url),
    };
  });
}
