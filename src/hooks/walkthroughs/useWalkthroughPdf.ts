import { sanitizeFileName } from '@siteroll/core/files/fileName';
import {
  walkthroughRoutes,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { NamedFile } from '../../device/files';
import { embedPhoto } from '../../services/pdf/embedPhoto';
import { sharePdf } from '../../services/pdf/sharePdf';
import { loadAttachments } from '../../services/photos/loadAttachments';
import { listDisplayedSegments } from '../../services/walkthroughs/listDisplayedSegments';
import { buildWalkthroughHtml } from '../../services/walkthroughs/walkthroughHtml';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { useAttachmentShare } from '../photos/useAttachmentShare';
import { usePermission } from '../sites/usePermission';
import { useSite } from '../sites/useSite';
import { useWalkthroughActions } from './useWalkthroughActions';

function usePdfName({ title, startedAt }: Walkthrough): string {
  const { t } = useTranslation('walkthroughs');
  const site = useSite();
  const date = getCalendarDate(startedAt, site.timeZone);
  return t('pdf.fileName', { title, date, siteName: site.name });
}

/** Renders and shares the PDF. It is also stored, unless the site is read-only. */
export function useExportPdf(walkthrough: Walkthrough) {
  const { i18n } = useTranslation();
  const device = useDevice();
  const site = useSite();
  const name = usePdfName(walkthrough);
  const canStore = usePermission('walkthroughs', 'write');
  const { storePdf } = useWalkthroughActions();
  const { title, unit, summary } = walkthrough;
  const segments = listDisplayedSegments(walkthrough);
  const photoIds = listPhotoIds(segments);
  const texts = segments.map(segment => segment.text);
  const { loadPhotoFile, runShare, ...share } = useAttachmentShare(
    JSON.stringify([title, unit, summary, photoIds, texts]),
  );

  async function handleRendered(pdf: NamedFile) {
    if (canStore) {
      await storePdf(walkthrough, pdf, photoIds);
    }
  }

  function exportPdf(omittedIds: readonly string[] = []) {
    return runShare(async options => {
      const attachments = await loadAttachments(
        photoIds.filter(id => !omittedIds.includes(id)).map(id => ({ id })),
        async photoId => embedPhoto(device, await loadPhotoFile(photoId)),
        options,
      );
      const imagesByPhotoId = new Map(
        attachments.map(({ id, content }) => [id, content]),
      );
      const html = buildWalkthroughHtml(i18n, {
        site,
        walkthrough: { ...walkthrough, segments },
        imagesByPhotoId,
      });
      return sharePdf(device, { name, html }, options.signal, handleRendered);
    });
  }

  return { ...share, exportPdf };
}

/** Shares the PDF of the latest export, from the outbox if it is still queued. */
export function useShareStoredPdf(walkthrough: Walkthrough, storedAt: string) {
  const { shareSheet } = useDevice();
  const { api, outbox, fileCache } = useAccount();
  const name = usePdfName(walkthrough);
  const { siteId, id: walkthroughId } = walkthrough;

  async function downloadPdf(): Promise<NamedFile> {
    const { file } = await fileCache.loadFile(
      { siteId, name: `${walkthroughId}-${Date.parse(storedAt)}.pdf` },
      destination =>
        api.downloadFile(
          walkthroughRoutes.getPdf,
          { params: { siteId, walkthroughId } },
          destination,
        ),
    );
    return {
      file,
      name: sanitizeFileName(`${name}.pdf`),
      mimeType: 'application/pdf',
    };
  }

  return useMutation({
    async mutationFn() {
      const pdf = outbox.findUpload(walkthroughId) ?? (await downloadPdf());
      await shareSheet.shareContent({ subject: name, files: [pdf] });
    },
    onError: useErrorToast(),
  });
}
