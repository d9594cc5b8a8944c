import { sanitizeFileName } from '@siteroll/core/files/fileName';
import type { i18n as I18n } from 'i18next';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import type { ShareOutcome } from '../../device/shareSheet';
import { embedPhoto } from '../pdf/embedPhoto';
import { sharePdf } from '../pdf/sharePdf';
import { loadAttachments, type LoadOptions } from '../photos/loadAttachments';
import { buildListHtml } from './buildListHtml';
import type { SendList } from './buildSendList';
import { extractEditedLines, type Message } from './messageEdit';

interface ShareRequest extends LoadOptions {
  device: DeviceServices;
  i18n: I18n;
  list: SendList;
  message: Message;
  loadPhotoFile(photoId: string): Promise<LocalFile>;
}

function formatSubject({ i18n, list }: ShareRequest): string {
  return i18n.t('sendList:subject', {
    name: list.recipientName,
    siteName: list.siteName,
  });
}

export async function shareAsMessage(
  request: ShareRequest,
): Promise<ShareOutcome> {
  const { device, i18n, list, message, loadPhotoFile } = request;
  const photos = await loadAttachments(
    list.attachments,
    loadPhotoFile,
    request,
  );
  return device.shareSheet.shareContent({
    subject: formatSubject(request),
    text: message.text,
    files: photos.map(({ number, title, content }) => ({
      file: content,
      name: sanitizeFileName(
        i18n.t('sendList:photoFileName', { number, title }),
      ),
      mimeType: 'image/jpeg',
    })),
  });
}

export async function shareAsPdf(request: ShareRequest): Promise<ShareOutcome> {
  const { device, i18n, list, message, loadPhotoFile, signal } = request;
  const photos = await loadAttachments(
    list.attachments,
    async photoId => embedPhoto(device, await loadPhotoFile(photoId)),
    request,
  );
  const photosById = new Map(photos.map(({ id, content }) => [id, content]));
  const html = buildListHtml(
    i18n,
    list,
    photosById,
    extractEditedLines(message),
  );
  return sharePdf(device, { name: formatSubject(request), html }, signal);
}
