import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { findDeletedRecord } from '../../services/outbox/findDeletedRecord';
import { formatTypedText } from '../../services/outbox/formatTypedText';
import {
  hasTypedFields,
  hasUpload,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { recreateRecord } from '../../services/outbox/recreateRecord';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoLoader } from '../photos/usePhotoLoader';

type Entries = readonly OutboxEntry[];

/** Each action shows its own errors. */
export function useOutboxActions() {
  const { t, i18n } = useTranslation(['outbox', 'common']);
  const { clipboard, shareSheet } = useDevice();
  const { outbox, sender } = useAccount();
  const photoLoader = usePhotoLoader();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  /** The entry's change in its current form, unless it has been sent or is being sent. */
  function findIdleChange({ id }: OutboxEntry) {
    const { sendingChanges } = sender.store.getState();
    const change = outbox.listQueuedChanges().find(queued => queued.id === id);
    // The sender still lists a rejected change while it stores the rejection.
    const isSending =
      !change?.rejection && sendingChanges.some(sending => sending.id === id);
    return isSending ? undefined : change;
  }

  async function sendEntries(entries: Entries) {
    sender.sendWithoutDelay();
    for (const entry of entries) {
      const change = findIdleChange(entry);
      if (change && entry.state === 'rejected') {
        await outbox.retryChange(change);
      }
    }
  }

  function shareEntries(entries: Entries) {
    const files = entries.flatMap(({ change, photoId }, index) => {
      const { upload } = change.request;
      const photoName = t('photoFileName', { number: index + 1 });
      return upload
        ? { ...upload, name: photoId ? photoName : upload.name }
        : [];
    });
    // Given both, some apps keep the text and drop the files.
    return shareSheet.shareContent(
      files.length > 0 ? { files } : { text: formatTypedText(i18n, entries) },
    );
  }

  async function copyText(entries: Entries) {
    await clipboard.writeText(formatTypedText(i18n, entries));
    showToast({ message: t('copied') });
  }

  async function saveAsNew(entry: OutboxEntry) {
    const change = findIdleChange(entry);
    const deletedRecord = change && findDeletedRecord(change);
    if (deletedRecord) {
      const recordType = t(`recordTypes.${deletedRecord.collection}`);
      await recreateRecord(outbox, deletedRecord, {
        siteId: change.siteId,
        label: t('saveAsNew', { recordType }),
      });
      showToast({ message: t('savedAsNew', { recordType }) });
    }
  }

  function getDiscardWarning(entries: Entries): string {
    const count = entries.length;
    if (entries.some(hasUpload)) {
      return t('discard.uploadMessage', { count });
    }
    return entries.some(hasTypedFields)
      ? t('discard.textMessage')
      : t('discard.message', { count });
  }

  function confirmDiscard(entries: Entries) {
    const count = entries.length;
    const warning = getDiscardWarning(entries);
    return confirm({
      title: t('discard.title', { count }),
      message:
        count === 1 ? `${entries[0]?.change.label}\n\n${warning}` : warning,
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
  }

  async function discardEntries(entries: Entries) {
    if (!(await confirmDiscard(entries))) {
      return;
    }
    // Latest first, because discarding a change also discards the later edits of its record.
    for (const entry of [...entries].reverse()) {
      const change = findIdleChange(entry);
      if (!change) {
        showToast({ message: t('discard.alreadySent') });
        continue;
      }
      await outbox.discardChange(change);
      if (entry.photoId && hasUpload(entry)) {
        await photoLoader.evictPhoto(change.siteId, entry.photoId);
      }
    }
  }

  return {
    sendEntries: (entries: Entries) => sendEntries(entries).catch(showError),
    shareEntries: (entries: Entries) => shareEntries(entries).catch(showError),
    copyText: (entries: Entries) => copyText(entries).catch(showError),
    saveAsNew: (entry: OutboxEntry) => saveAsNew(entry).catch(showError),
    discardEntries: (entries: Entries) =>
      discardEntries(entries).catch(showError),
  };
}
