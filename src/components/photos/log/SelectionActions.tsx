import type { Photo } from '@siteroll/core/contracts/photos';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../hooks/app/useErrorToast';
import { useStartDrafts } from '../../../hooks/drafts/useStartDrafts';
import { usePhotoActions } from '../../../hooks/photos/usePhotoActions';
import { useShareAction } from '../../../hooks/photos/useShareAction';
import { useFormatUnit } from '../../../hooks/sites/useFormatUnit';
import { usePermission } from '../../../hooks/sites/usePermission';
import { useUnitOptions } from '../../../hooks/sites/useUnitOptions';
import { useAppNavigation } from '../../../navigation/routes';
import { OptionSheet, useToast } from '../../ui';
import { ActionBar } from '../ActionBar';

export function SelectionActions({
  photos,
  onDone,
}: {
  photos: Photo[];
  onDone(): void;
}) {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const formatUnit = useFormatUnit();
  const unitOptions = useUnitOptions();
  const canSetUnit = usePermission('photos', 'write') && unitOptions.length > 1;
  const canDraftTasks = usePermission('tasks', 'write');
  const shareAction = useShareAction(photos);
  const { setPhotosUnit } = usePhotoActions();
  const { startFromPhotos } = useStartDrafts();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);

  async function applyUnit(unit: string | null) {
    await setPhotosUnit(photos, unit);
    onDone();
    showToast({
      message: t('selection.unitSet', {
        count: photos.length,
        unit: formatUnit(unit),
      }),
    });
  }

  function draftTasks() {
    onDone();
    void startFromPhotos(photos);
  }

  return (
    <>
      <ActionBar
        isDisabled={photos.length === 0}
        actions={[
          shareAction,
          canSetUnit && {
            label: t('selection.setUnit'),
            icon: DoorOpen,
            onPress: () => setIsUnitSheetOpen(true),
          },
          canDraftTasks && {
            label: t('selection.draftTasks'),
            icon: ScanText,
            onPress: draftTasks,
          },
          {
            label: t('selection.report'),
            icon: FileText,
            onPress: () =>
              navigation.navigate('PhotoReport', { selection: photos }),
          },
        ]}
      />
      <OptionSheet
        isOpen={isUnitSheetOpen}
        onClose={() => setIsUnitSheetOpen(false)}
        title={t('selection.setUnit')}
        options={unitOptions}
        onSelect={unit => applyUnit(unit).catch(showError)}
      />
    </>
  );
}
