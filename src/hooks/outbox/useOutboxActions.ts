import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import {
  hasUpload,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoLoader } from '../photos/usePhotoLoader';

type Entries = readonly OutboxEntry[];

/** Each action shows its own errors. */
export function useOutboxActions() {
  const { t } = useTranslation(['outbox', 'common']);
  const { shareSheet } = useDevice();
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
    return shareSheet.shareContent({ files });
  }

  function confirmDiscard(entries: Entries) {
    const count = entries.length;
    const warning = t(
      entries.some(hasUpload) ? 'discard.uploadMessage' : 'discard.message',
      { count },
    );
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
    discardEntries: (entries: Entries) =>
      discardEntries(entries).catch(showError),
  };
}
