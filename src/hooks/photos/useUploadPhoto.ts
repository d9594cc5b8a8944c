import { hasPermission } from '@siteroll/core/access/permissions';
import { buildPath } from '@siteroll/core/api/route';
import { photoRoutes, type Photo } from '@siteroll/core/contracts/photos';
import {
  isLogModule,
  logPhotoModules,
} from '@siteroll/core/photos/photoModules';
import { useTranslation } from 'react-i18next';
import type { LocalFile, NamedFile } from '../../device/files';
import type { JpegFile } from '../../device/imageCodec';
import { createId } from '../../services/createId';
import { photoCollection } from '../../services/photos/photoCollection';
import { useAccount } from '../app/useAccount';
import { useSubmitChange } from '../data/useSubmitChange';
import { useFormatUnit } from '../sites/useFormatUnit';
import { getSiteAccess } from '../sites/usePermission';
import { useSite } from '../sites/useSite';

export interface UploadDetails extends Partial<
  Pick<
    Photo,
    'id' | 'module' | 'unit' | 'caption' | 'batchId' | 'redacted' | 'retakeOfId'
  >
> {
  /** Makes the upload a markup copy of this photo. */
  original?: Photo;
}

export function createJpegUpload(file: LocalFile): NamedFile {
  return { file, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** The returned function queues one upload and resolves with the photo's id. The outbox keeps its own copy of the file. */
export function useUploadPhoto() {
  const { t } = useTranslation('photos');
  const { user } = useAccount();
  const site = useSite();
  const formatUnit = useFormatUnit();
  const submitChange = useSubmitChange();

  function getModule({ module, original }: UploadDetails) {
    if (original && !isLogModule(original.module)) {
      return original.module;
    }
    const writableModule = logPhotoModules.find(key =>
      hasPermission(getSiteAccess(site), { module: key, action: 'write' }),
    );
    return module ?? writableModule ?? 'photos';
  }

  function getChangeLabel({ isMarkup, caption, unit }: Photo): string {
    if (isMarkup) {
      return t('changes.uploadMarkup');
    }
    const name = caption || (unit && formatUnit(unit));
    return name ? t('changes.uploadNamed', { name }) : t('changes.upload');
  }

  return async function uploadPhoto(
    { file, width, height, takenAt }: JpegFile & { takenAt?: string | null },
    details: UploadDetails = {},
  ): Promise<string> {
    const { id = createId(), batchId = createId(), original } = details;
    const now = new Date().toISOString();
    const photo: Photo = {
      id,
      batchId,
      width,
      height,
      siteId: site.id,
      url: buildPath(photoRoutes.getImage.path, {
        siteId: site.id,
        photoId: id,
      }),
      module: getModule(details),
      unit: details.unit ?? original?.unit ?? null,
      caption: details.caption?.trim() ?? original?.caption ?? '',
      redacted: details.redacted ?? original?.redacted ?? false,
      uploadedBy: user.id,
      uploaderName: user.displayName,
      uploadedAt: now,
      takenAt: original?.takenAt ?? takenAt ?? now,
      hasCaptureTime: original?.hasCaptureTime ?? Boolean(takenAt),
      isMarkup: original !== undefined,
      originalId: original?.id ?? null,
      retakeOfId: details.retakeOfId ?? null,
      sha256: '',
      thumbhash: '',
    };
    await submitChange(photoRoutes.upload, {
      body: {
        id,
        batchId,
        module: photo.module,
        unit: photo.unit ?? undefined,
        caption: photo.caption,
        redacted: String(photo.redacted),
        takenAt: takenAt ?? undefined,
        originalId: original?.id,
        retakeOfId: photo.retakeOfId ?? undefined,
      },
      file: createJpegUpload(file),
      label: getChangeLabel(photo),
      effects: [photoCollection.insert(photo)],
    });
    return id;
  };
}
