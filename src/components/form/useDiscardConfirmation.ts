import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ui';

/** The returned function asks whether to discard unsaved edits, as before closing a sheet. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `isDirty`. After a successful save, call
 * `allowLeave` and then navigate.
 */
export function useDiscardConfirmation(isDirty: boolean): {
  allowLeave(): void;
} {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isLeaveAllowed = useRef(false);

  useEffect(() => {
    // A form that was saved and reset in place is guarded again on its next edit.
    if (!isDirty) {
      isLeaveAllowed.current = false;
    }
  }, [isDirty]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  return { allowLeave };
}
