import { photoRoutes } from '@siteroll/core/contracts/photos';
import { createPlainJpeg } from './testImages';

/** The photo routes of one site, called as `user`. */
export function createPhotoClient(user, site) {
  const buildParams = (photo?) => ({ siteId: site.id, photoId: photo?.id });
  const buildUpload = async (body, file) => ({
    params: buildParams(),
    body,
    file: file ?? (await createPlainJpeg()),
  });

  return {
    uploadPhoto: async (body = {}, file?) =>
      user.callRoute(photoRoutes.upload, await buildUpload(body, file)),
    sendUpload: async (body = {}, file?) =>
      user.sendRequest(photoRoutes.upload, await buildUpload(body, file)),
    callRoute: (route, photo?, input = {}) =>
      user.callRoute(route, { params: buildParams(photo), ...input }),
    async getStatus(route, photo?, input = {}) {
      const response = await user.sendRequest(route, {
        params: buildParams(photo),
        ...input,
      });
      await response.arrayBuffer();
      return response.status;
    },
    async listPhotos(query = {}) {
      const page = await user.callRoute(photoRoutes.list, {
        params: buildParams(),
        query,
      });
      return page.items;
    },
    async downloadImage(photo, route = photoRoutes.getImage) {
      const response = await user.sendRequest(route, {
        params: buildParams(photo),
      });
      return Buffer.from(await response.arrayBuffer());
    },
  };
}
