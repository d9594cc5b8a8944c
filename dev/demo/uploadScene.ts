import type { RouteBodyInput } from '@siteroll/core/api/route';
import { photoRoutes, type Photo } from '@siteroll/core/contracts/photos';
import type { HttpClient } from '../server/httpClient';
import { renderScene } from './images/renderScene';

type SceneParameters = Parameters<typeof renderScene>;

export type SceneUpload = NonNullable<SceneParameters[1]> &
  RouteBodyInput<typeof photoRoutes.upload>;

/** Renders a scene and uploads it as `user`. `options` holds both the scene's options and the photo's fields. */
export async function uploadScene(
  user: HttpClient,
  site: { id: string },
  sceneName: SceneParameters[0],
  { variant, extent, lines, width = 1024, ...body }: SceneUpload = {},
): Promise<Photo> {
  return user.callRoute(photoRoutes.upload, {
    params: { siteId: site.id },
    body,
    file: await renderScene(sceneName, { variant, extent, lines, width }),
  });
}
