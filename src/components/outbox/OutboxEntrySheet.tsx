import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import {
  hasUpload,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { ActionSheet } from '../ui';

interface OutboxEntrySheetProps {
  entry: OutboxEntry;
  isOnline: boolean;
  onClose(): void;
}

export function OutboxEntrySheet({
  entry,
  isOnline,
  onClose,
}: OutboxEntrySheetProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const { sendEntries, shareEntries, discardEntries } = useOutboxActions();
  return (
    <ActionSheet
      isOpen
      title={entry.change.label}
      onClose={onClose}
      actions={[
        entry.state === 'rejected' && {
          label: t('common:actions.retry'),
          icon: RotateCw,
          onPress: () => sendEntries([entry]),
        },
        entry.state === 'waiting' &&
          isOnline && {
            label: t('sendNow'),
            icon: Send,
            onPress: () => sendEntries([entry]),
          },
        hasUpload(entry) && {
          label: t('common:actions.share'),
          description: t('shareDescription'),
          icon: Share,
          onPress: () => shareEntries([entry]),
        },
        {
          label: t('common:actions.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => discardEntries([entry]),
        },
      ]}
    />
  );
}
