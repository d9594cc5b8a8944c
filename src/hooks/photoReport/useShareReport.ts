import { photoRoutes, type Photo } from '@siteroll/core/contracts/photos';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { embedPhoto } from '../../services/pdf/embedPhoto';
import { sharePdf } from '../../services/pdf/sharePdf';
import {
  buildReportHtml,
  type ReportItem,
} from '../../services/photoReport/reportHtml';
import { loadAttachments } from '../../services/photos/loadAttachments';
import { useAccount } from '../app/useAccount';
import { useAttachmentShare } from '../photos/useAttachmentShare';
import { useSite, useToday } from '../sites/useSite';

export function useShareReport(photos: readonly Photo[], isPair: boolean) {
  const { t, i18n } = useTranslation('photoReport');
  const device = useDevice();
  const { user, api, outbox } = useAccount();
  const site = useSite();
  const today = useToday();
  const contentKey = photos
    .map(photo => photo.id)
    .sort()
    .join();
  const { progress, failedIds, loadPhotoFile, runShare, abortShare } =
    useAttachmentShare(contentKey);

  /** The local record of a photo that has just been uploaded lacks the server's upload time and hash. */
  async function fetchStoredRecord(photo: Photo): Promise<Photo> {
    const isOutdated = photo.sha256 === '' && !outbox.findUpload(photo.id);
    return isOutdated
      ? api.callRoute(photoRoutes.get, {
          params: { siteId: site.id, photoId: photo.id },
        })
      : photo;
  }

  async function loadItem(photo: Photo): Promise<ReportItem> {
    const image = await embedPhoto(device, await loadPhotoFile(photo.id));
    return { image, photo: await fetchStoredRecord(photo) };
  }

  /** The photos `omittedIds` are listed without their images. */
  function shareReport(omittedIds: readonly string[] = []) {
    return runShare(async options => {
      const attachments = await loadAttachments(
        photos,
        async (photoId, photo) =>
          omittedIds.includes(photoId)
            ? { photo, image: null }
            : loadItem(photo),
        options,
      );
      const html = buildReportHtml(i18n, {
        site,
        today,
        isPair,
        authorName: user.displayName,
        items: attachments.map(({ content }) => content),
      });
      const name = t('fileName', { date: today, siteName: site.name });
      return sharePdf(device, { name, html }, options.signal);
    });
  }

  const failedPhotos = photos.filter(({ id }) => failedIds.includes(id));
  return { progress, failedPhotos, shareReport, abortShare };
}
