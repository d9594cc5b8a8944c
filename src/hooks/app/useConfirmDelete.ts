import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useErrorToast } from './useErrorToast';

export interface DeleteRequest {
  /** The record's name, which the confirmation quotes. */
  name: string;
  /** What else the deletion affects. */
  message?: string;
  onDelete(): Promise<unknown>;
}

/** The returned function asks, deletes, shows any error, and resolves to whether the record was deleted. */
export function useConfirmDelete(): (
  request: DeleteRequest,
) => Promise<boolean> {
  const { t } = useTranslation(['records', 'common']);
  const confirm = useConfirm();
  const showError = useErrorToast();
  return async ({ name, message, onDelete }) => {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: message ?? t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await onDelete();
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
