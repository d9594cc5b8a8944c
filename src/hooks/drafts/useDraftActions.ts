import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import type { DraftItem, DraftValues } from '../../services/drafts/draftItem';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoActions } from '../photos/usePhotoActions';
import { useTaskActions } from '../tasks/useTaskActions';
import { useDraftQueue } from './useDraftQueue';

type ActionName = 'save' | 'discard' | 'retry';

export function useDraftActions(item: DraftItem, values: DraftValues) {
  const { t } = useTranslation('drafts');
  const navigation = useAppNavigation();
  const { store, retryItem } = useDraftQueue();
  const { uploadPhoto } = usePhotoActions();
  const { createTask } = useTaskActions();
  const showToast = useToast();
  const showError = useErrorToast();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);

  async function storePhoto(): Promise<string | undefined> {
    const { photo } = item;
    if (typeof photo !== 'object') {
      return photo;
    }
    const photoId = await uploadPhoto(photo, {
      module: 'tasks',
      unit: values.unit,
      caption: values.title,
      batchId: photo.batchId,
      redacted: photo.isRedacted,
    });
    // If the save is interrupted now, the next one links this photo and uploads no second copy.
    await store.updateItem(item.id, { photo: photoId });
    return photoId;
  }

  async function saveDraft(): Promise<void> {
    const { id, text } = item;
    const photoId = await storePhoto();
    await createTask({
      ...values,
      id,
      description: text,
      photoIds: photoId ? [photoId] : [],
    });
    await store.removeItems([item]);
    showToast({
      message: t('saved'),
      action: {
        label: t('openTask'),
        onPress: () => navigation.navigate('TaskDetail', { id }),
      },
    });
  }

  async function discardDraft(): Promise<void> {
    const restoreItem = await store.discardItem(item);
    showToast({
      message: t('discarded'),
      onUndo: () => restoreItem().catch(showError),
    });
  }

  async function runAction(
    name: ActionName,
    action: () => Promise<void>,
  ): Promise<void> {
    setPendingAction(name);
    await action().catch(showError);
    setPendingAction(null);
  }

  return {
    pendingAction,
    saveDraft: () => runAction('save', saveDraft),
    discardDraft: () => runAction('discard', discardDraft),
    retryDraft: () => runAction('retry', () => retryItem(item)),
    editDraft: (edits: Partial<DraftValues>) =>
      store.updateItem(item.id, { edits }).catch(showError),
  };
}
