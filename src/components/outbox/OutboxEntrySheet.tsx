import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import { findDeletedRecord } from '../../services/outbox/findDeletedRecord';
import {
  hasTypedFields,
  hasUpload,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { ActionSheet } from '../ui';
import { TypedFields } from './TypedFields';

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
  const { sendEntries, shareEntries, copyText, saveAsNew, discardEntries } =
    useOutboxActions();
  const deletedRecord = findDeletedRecord(entry.change);
  return (
    <ActionSheet
      isOpen
      title={entry.change.label}
      onClose={onClose}
      actions={[
        deletedRecord !== undefined && {
          label: t('saveAsNew', {
            recordType: t(`recordTypes.${deletedRecord.collection}`),
          }),
          description: t('saveAsNewDescription'),
          icon: Plus,
          onPress: () => saveAsNew(entry),
        },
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
        hasTypedFields(entry) && {
          label: t('copyText'),
          icon: Copy,
          onPress: () => copyText([entry]),
        },
        (hasUpload(entry) || hasTypedFields(entry)) && {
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
    >
      {hasTypedFields(entry) && <TypedFields fields={entry.typedFields} />}
    </ActionSheet>
  );
}
