import { photoRoutes } from '@siteroll/core/contracts/photos';
import { photoCollection } from '../../services/photos/photoCollection';
import { useRecord } from '../data/useRecord';

export function usePhoto(photoId: string) {
  return useRecord(photoCollection, photoRoutes.get, { photoId });
}
