import { sanitizeFileName } from '@siteroll/core/files/fileName';
import type { Photo } from '@siteroll/core/contracts/photos';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useDevice } from '../../device/DeviceContext';
import type { NamedFile } from '../../device/files';
import { useFormatUnit } from '../sites/useFormatUnit';
import { useSite } from '../sites/useSite';
import { usePhotoLoader } from './usePhotoLoader';

/** The returned function opens the share sheet with the full images, named by date and unit. */
export function useSharePhotos(): (photos: readonly Photo[]) => Promise<void> {
  const { shareSheet } = useDevice();
  const site = useSite();
  const loader = usePhotoLoader();
  const formatUnit = useFormatUnit();

  async function loadNamedFile(
    { id, takenAt, unit }: Photo,
    index: number,
  ): Promise<NamedFile> {
    const { file } = await loader.loadExactPhoto({
      siteId: site.id,
      photoId: id,
      variant: 'image',
    });
    const location = unit === null ? site.name : formatUnit(unit);
    const name = `${getCalendarDate(takenAt, site.timeZone)} (${index + 1}) ${location}.jpg`;
    return { file, name: sanitizeFileName(name), mimeType: 'image/jpeg' };
  }

  return async photos => {
    await shareSheet.shareContent({
      subject: site.name,
      files: await Promise.all(photos.map(loadNamedFile)),
    });
  };
}
