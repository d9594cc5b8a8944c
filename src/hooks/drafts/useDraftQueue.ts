import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { useDevice } from '../../device/DeviceContext';
import type { DraftItem } from '../../services/drafts/draftItem';
import {
  createDraftQueue,
  type DraftQueue,
} from '../../services/drafts/draftQueue';
import { createDraftStore } from '../../services/drafts/draftStore';
import { createSiteRegistry } from '../../services/siteRegistry';
import { useAccount } from '../app/useAccount';
import { useDescribeError } from '../app/useErrorToast';
import { usePhotoLoader } from '../photos/usePhotoLoader';
import { createJpegUpload } from '../photos/useUploadPhoto';
import { useSite } from '../sites/useSite';

/** Longer than OCR and the server's default model timeout together. */
const DRAFT_TIMEOUT_MS = 150_000;

const getQueue = createSiteRegistry<DraftQueue>();

export function useDraftQueue(): DraftQueue {
  const account = useAccount();
  const siteId = useSite().id;
  const { files } = useDevice();
  const photoLoader = usePhotoLoader();
  const describeError = useDescribeError();

  async function requestDraft(
    { text, photo }: DraftItem,
    signal?: AbortSignal,
  ) {
    const options = { params: { siteId }, signal, timeoutMs: DRAFT_TIMEOUT_MS };
    if (text !== undefined || photo === undefined) {
      return account.api.callRoute(draftRoutes.create, {
        ...options,
        body: { text },
      });
    }
    const { file } =
      typeof photo === 'string'
        ? await photoLoader.loadPhoto({
            siteId,
            photoId: photo,
            variant: 'image',
          })
        : photo;
    return account.api.callRoute(draftRoutes.create, {
      ...options,
      file: createJpegUpload(file),
    });
  }

  return getQueue(account, siteId, () =>
    createDraftQueue({
      store: createDraftStore(account, files, siteId),
      requestDraft,
      describeError,
    }),
  );
}
