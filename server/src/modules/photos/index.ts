import { photoRoutes } from '@siteroll/core/contracts/photos';
import { eq } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import { requireRow } from '../../http/errors';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { deleteDerivedFiles, deletePhotos } from './deletePhotos';
import { getRelations } from './getRelations';
import { listBatches } from './listBatches';
import { listMonths } from './listMonths';
import { openImageStream, readThumbnail } from './photoFiles';
import { countLogPhotos, getPhoto, listPhotos } from './queries';
import { replacePhoto } from './replacePhoto';
import { setPhotosUnit, updatePhoto } from './updatePhotos';
import { uploadPhoto } from './uploadPhoto';

export const photosModule: ServerModule = {
  key: 'photos',
  routes: [
    handleRoute(photoRoutes.upload, uploadPhoto, { skipTransaction: true }),
    handleRoute(photoRoutes.list, context =>
      listPhotos(context, context.query),
    ),
    handleRoute(photoRoutes.listMonths, context =>
      listMonths(context, context.query),
    ),
    handleRoute(photoRoutes.listBatches, listBatches),
    handleRoute(photoRoutes.setUnit, setPhotosUnit),
    handleRoute(photoRoutes.get, context =>
      getPhoto(context, context.params.photoId),
    ),
    handleRoute(photoRoutes.getRelations, context =>
      getRelations(context, context.params.photoId),
    ),
    handleRoute(photoRoutes.getThumbnail, context => readThumbnail(context), {
      logLevel: 'warn',
    }),
    handleRoute(photoRoutes.getImage, openImageStream),
    handleRoute(photoRoutes.update, updatePhoto),
    handleRoute(photoRoutes.replace, replacePhoto),
    handleRoute(photoRoutes.delete, async context => {
      const { photoId } = context.params;
      await deleteDerivedFiles(context, photoId);
      for (const module of context.modules) {
        await module.recordPhotoDeletion?.(context, photoId);
      }
      requireRow(await deletePhotos(context, eq(photos.id, photoId)));
    }),
  ],
  getTileSummary: async context => ({ count: await countLogPhotos(context) }),
  unitTables: [photos],
  fileKeyColumns: [photos.fileKey, photos.thumbnailKey],
};
