import type { Photo } from '@siteroll/core/contracts/photos';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/app/useErrorToast';
import { useUploadState } from '../../../hooks/photos/useUploadState';
import { useViewerActions } from '../../../hooks/photos/useViewerActions';
import { usePermission } from '../../../hooks/sites/usePermission';
import { ActionSheet, IconButton } from '../../ui';

interface ViewerMenuProps {
  photo: Photo;
  onReplace(photoId: string): void;
}

export function ViewerMenu({ photo, onReplace }: ViewerMenuProps) {
  const { t } = useTranslation(['photos', 'common']);
  const showError = useErrorToast();
  const canManage = usePermission(photo.module, 'manage');
  const isUnsent = useUploadState(photo.id) !== undefined;
  const { redactPhoto, deletePhoto, discardUpload } = useViewerActions(
    photo,
    onReplace,
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!canManage && !isUnsent) {
    return null;
  }

  const removal = isUnsent
    ? {
        label: t('viewer.discard'),
        onPress: () => discardUpload().catch(showError),
      }
    : { label: t('common:actions.delete'), onPress: deletePhoto };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('photo')}
        actions={[
          // A replacement is sent after the upload, so the unredacted photo would still leave the phone.
          canManage &&
            !isUnsent && {
              label: t('redact'),
              description: t('viewer.redactDescription'),
              icon: CreditCard,
              onPress: () => redactPhoto().catch(showError),
            },
          { ...removal, icon: Trash, isDestructive: true },
        ]}
      />
    </>
  );
}
