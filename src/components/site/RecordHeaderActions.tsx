import type { ModuleKey } from '@siteroll/core/access/modules';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  useConfirmDelete,
  type DeleteRequest,
} from '../../hooks/app/useConfirmDelete';
import { usePermission } from '../../hooks/sites/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../ui';

interface RecordHeaderActionsProps extends DeleteRequest {
  module: ModuleKey;
  onEdit(): void;
}

/** The Edit and Delete buttons of a detail screen, each shown only with its permission. A deletion leaves the screen. */
export function RecordHeaderActions({
  module,
  onEdit,
  ...deleteRequest
}: RecordHeaderActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmDelete();
  const canEdit = usePermission(module, 'write');
  const canDelete = usePermission(module, 'delete');

  async function handleDelete() {
    if (await confirmDelete(deleteRequest)) {
      navigation.goBack();
    }
  }

  return (
    <>
      {canDelete && (
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t('actions.delete')}
          onPress={handleDelete}
        />
      )}
      {canEdit && (
        <IconButton
          icon={Pencil}
          tone="brand"
          label={t('actions.edit')}
          onPress={onEdit}
        />
      )}
    </>
  );
}
