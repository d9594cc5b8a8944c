import type { Photo } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import type { DraftInput } from '../../services/drafts/draftItem';
import { useErrorToast } from '../app/useErrorToast';
import { useAddDrafts } from './useAddDrafts';

/** Starts drafts from another screen and opens them. Saving links a log photo and does not copy it. */
export function useStartDrafts() {
  const { t } = useTranslation('drafts');
  const navigation = useAppNavigation();
  const addDrafts = useAddDrafts();
  const showToast = useToast();
  const showError = useErrorToast();

  async function startDrafts(inputs: DraftInput[]): Promise<void> {
    if (inputs.length > limits.photosPerBatch) {
      showToast({
        message: t('tooManyPhotos', { limit: limits.photosPerBatch }),
        isError: true,
      });
      return;
    }
    await addDrafts(inputs).then(
      () => navigation.navigate('Drafts'),
      showError,
    );
  }

  return {
    startFromPhotos: (photos: readonly Photo[]) =>
      startDrafts(
        photos.map(({ id, unit }) => ({ photo: id, defaultUnit: unit })),
      ),
    /** With blank `text`, the draft is made from the photo. */
    startFromText: (
      text: string,
      photoId: string | null,
      defaultUnit: string | null,
    ) =>
      startDrafts([
        {
          text: text.trim() || undefined,
          photo: photoId ?? undefined,
          defaultUnit,
        },
      ]),
  };
}
