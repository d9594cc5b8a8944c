import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildMessageParagraphs } from '../../services/sendList/buildMessage';
import { buildSendList } from '../../services/sendList/buildSendList';
import {
  resolveMessage,
  type MessageEdit,
} from '../../services/sendList/messageEdit';
import type { Recipient } from '../../services/sendList/recipients';
import { useLocalMarkups } from '../photos/useLocalMarkups';
import { useSite, useToday } from '../sites/useSite';
import { useAssignedTasks } from './useAssignedTasks';

/** The list and message for `recipient`. Edits are kept for each person while the screen is open. */
export function useSendList(recipient: Recipient) {
  const { i18n } = useTranslation();
  const siteName = useSite().name;
  const today = useToday();
  const query = useAssignedTasks(recipient.id);
  const addLocalMarkups = useLocalMarkups(query.ackSequence);
  const [editsByPersonId, setEditsByPersonId] = useState<
    Record<string, MessageEdit | undefined>
  >({});
  const [excludedPhotoIds, setExcludedPhotoIds] = useState<string[]>([]);

  const list = buildSendList(
    {
      recipientName: recipient.displayName,
      siteName,
      today,
      isPartial: !query.isComplete,
    },
    query.tasks.map(task => addLocalMarkups(task, task.photoIds)),
    excludedPhotoIds,
  );
  const message = resolveMessage(
    buildMessageParagraphs(i18n, list),
    editsByPersonId[recipient.id],
  );
  const editedIds = Object.keys(editsByPersonId).filter(
    personId => editsByPersonId[personId],
  );

  /** An undefined `edit` restores the generated text. */
  function saveEdit(edit: MessageEdit | undefined) {
    setEditsByPersonId(edits => ({ ...edits, [recipient.id]: edit }));
  }

  function setPhotosExcluded(photoIds: string[], isExcluded: boolean) {
    setExcludedPhotoIds(ids =>
      isExcluded
        ? [...ids, ...photoIds]
        : ids.filter(id => !photoIds.includes(id)),
    );
  }

  return { query, list, message, editedIds, saveEdit, setPhotosExcluded };
}
