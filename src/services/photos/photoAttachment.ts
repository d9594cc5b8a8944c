import type { PreparedPhoto } from './preparePhoto';

/** The id of a stored or queued photo, or a photo that is uploaded when its form is saved. */
export type PhotoAttachment = string | PreparedPhoto;

export function getAttachmentKey(attachment: PhotoAttachment): string {
  return typeof attachment === 'string' ? attachment : attachment.file.path;
}
