import { hasCorruptPdfHeader } from '@siteroll/core/documents/documentFile';
import { ImageError } from '@siteroll/core/images/imageError';
import { limits } from '@siteroll/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { formatByteSize } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import {
  MAX_PHOTOGRAPHED_PAGES,
  preparePhotographedPages,
  preparePickedFile,
} from '../../services/documents/documentSource';
import { describeImageError } from '../../services/photos/describeImageError';
import { useErrorToast } from '../app/useErrorToast';
import { usePickPhotos, type PhotoPicking } from '../photos/usePickPhotos';
import { useSite } from '../sites/useSite';

/** Each function obtains a file and opens the form for it, or tells the user why it is rejected. */
export function useAddDocument() {
  const { t, i18n } = useTranslation(['documents', 'common']);
  const device = useDevice();
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const { takePhotos, pickFromLibrary } = usePickPhotos();

  function showRejection(message: string) {
    void confirm({
      title: t('rejections.title'),
      message,
      confirmLabel: t('common:actions.continue'),
      cancelLabel: null,
    });
  }

  async function pickFile() {
    const result = await device.documentPicker.pickDocument(
      limits.documentBytes,
    );
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status === 'tooLarge') {
      return showRejection(
        t('rejections.tooLarge', {
          name: result.name,
          size: formatByteSize(result.byteCount),
          limit: formatByteSize(limits.documentBytes),
        }),
      );
    }
    const { name } = result.document;
    if (result.byteCount === 0) {
      return showRejection(t('rejections.empty', { name }));
    }
    const source = await preparePickedFile(device, result.document, timeZone);
    if (hasCorruptPdfHeader(name, source.mime)) {
      return showRejection(t('rejections.damaged', { name }));
    }
    navigation.navigate('DocumentCreate', { source });
  }

  async function pickPages(getPhotos: PhotoPicking['pickFromLibrary']) {
    const pages = await getPhotos({ maxCount: MAX_PHOTOGRAPHED_PAGES });
    if (pages.length > 0) {
      const source = await preparePhotographedPages(device, pages);
      navigation.navigate('DocumentCreate', { source });
    }
  }

  const preparation = useMutation({
    mutationFn: (pickSource: () => Promise<void>) => pickSource(),
    onError: error =>
      error instanceof ImageError
        ? showRejection(describeImageError(error, i18n))
        : showError(error),
  });

  return {
    isPreparing: preparation.isPending,
    addFile: () => preparation.mutate(pickFile),
    addFromCamera: () => preparation.mutate(() => pickPages(takePhotos)),
    addFromLibrary: () => preparation.mutate(() => pickPages(pickFromLibrary)),
  };
}
