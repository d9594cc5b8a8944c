import ImageUp from 'lucide-react-native/icons/image-up';
import { useTranslation } from 'react-i18next';
import { useStagedUpload } from '../../hooks/photos/useStagedUpload';
import { usePermission } from '../../hooks/sites/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../ui';

export function StagedUploadBanner({ isInline }: { isInline?: boolean }) {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const canUpload = usePermission('photos', 'write');
  const photoCount = useStagedUpload().photos.length;
  return canUpload && photoCount > 0 ? (
    <Banner
      tone="info"
      icon={ImageUp}
      isInline={isInline}
      message={t('upload.waiting', { count: photoCount })}
      onPress={() => navigation.navigate('PhotoUpload')}
    />
  ) : null;
}
