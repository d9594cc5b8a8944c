import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { Recipient } from '../../services/sendList/recipients';
import { Banner } from '../ui';

interface NextRecipientBannerProps {
  recipient: Recipient;
  nextRecipient: Recipient | undefined;
  onSelect(personId: string): void;
}

export function NextRecipientBanner({
  recipient,
  nextRecipient,
  onSelect,
}: NextRecipientBannerProps) {
  const { t } = useTranslation('sendList');
  return (
    <Banner
      isInline
      tone="brand"
      icon={CircleCheck}
      message={t(nextRecipient ? 'shared' : 'sharedWithAll', {
        name: recipient.shortName,
      })}
      action={
        nextRecipient && {
          label: t('next', { name: nextRecipient.shortName }),
          onPress: () => onSelect(nextRecipient.id),
        }
      }
    />
  );
}
