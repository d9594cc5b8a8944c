import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useSharePhotos } from '../../hooks/photos/useSharePhotos';
import { useAppNavigation } from '../../navigation/routes';
import type { PhotoPair } from '../../services/compare/photoPair';
import { ActionSheet, IconButton } from '../ui';

export function SharePairButton({ before, after }: PhotoPair) {
  const { t } = useTranslation(['compare', 'common']);
  const navigation = useAppNavigation();
  const sharePhotos = useSharePhotos();
  const showError = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        tone="brand"
        label={t('common:actions.share')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('share.title')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('share.photos'),
            description: t('share.photosDescription'),
            icon: Images,
            onPress: () => sharePhotos([before, after]).catch(showError),
          },
          {
            label: t('share.pdf'),
            description: t('share.pdfDescription'),
            icon: FileText,
            onPress: () =>
              navigation.navigate('PhotoReport', {
                selection: [before, after],
                isPair: true,
              }),
          },
        ]}
      />
    </>
  );
}
