import type { Photo } from '@siteroll/core/contracts/photos';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../app/useErrorToast';
import { useSharePhotos } from './useSharePhotos';

/** The Share entry of an action bar, which shows a spinner while the images download. */
export function useShareAction(photos: readonly Photo[]) {
  const { t } = useTranslation();
  const sharing = useMutation({
    mutationFn: useSharePhotos(),
    onError: useErrorToast(),
  });
  return {
    label: t('actions.share'),
    icon: Share,
    isLoading: sharing.isPending,
    onPress: () => sharing.mutate(photos),
  };
}
