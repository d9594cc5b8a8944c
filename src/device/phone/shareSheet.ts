import { sanitizeFileName } from '@siteroll/core/files/fileName';
import Share from 'react-native-share';
import { createTemporaryPath } from '../fileNames';
import type { NamedFile } from '../files';
import type { ShareSheet } from '../shareSheet';
import { files } from './files';
import { getFileUri } from './paths';

/** The receiving app shows the name on disk. It may read the copy late, so that stays until the next launch. */
async function copyForSharing({ file, name }: NamedFile): Promise<string> {
  const copy = createTemporaryPath(`/${sanitizeFileName(name)}`);
  await files.copyFile(file, copy);
  return getFileUri(copy);
}

async function buildFileOptions(attachments: NamedFile[]) {
  const urls = await Promise.all(attachments.map(copyForSharing));
  if (urls.length > 1) {
    return { urls };
  }
  // `urls` sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
  return attachments[0] ? { url: urls[0], type: attachments[0].mimeType } : {};
}

export const shareSheet: ShareSheet = {
  async shareContent({ subject, text, files: attachments = [] }) {
    const { success } = await Share.open({
      subject,
      message: text,
      failOnCancel: false,
      ...(await buildFileOptions(attachments)),
    });
    return success ? 'shared' : 'dismissed';
  },
};
