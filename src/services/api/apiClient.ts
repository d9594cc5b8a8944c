import {
  buildPath,
  type RouteBodyInput,
  type RouteContract,
  type RouteParams,
  type RouteQueryInput,
  type RouteResponse,
} from '@siteroll/core/api/route';
import type { LocalFile, NamedFile } from '../../device/files';
import { createAuthenticator } from '../session/authenticator';
import type { SessionStore } from '../session/sessionStore';
import type {
  HttpDownload,
  HttpRequest,
  RequestOptions,
  Transport,
} from './transport';

export interface RouteInput<Route extends RouteContract> {
  params?: RouteParams<Route>;
  query?: RouteQueryInput<Route>;
  body?: RouteBodyInput<Route>;
  file?: NamedFile;
}

export function buildRequest<Route extends RouteContract>(
  route: Route,
  { params, query, body, file }: RouteInput<Route>,
): HttpRequest {
  return {
    method: route.method,
    path: buildPath(route.path, params),
    query,
    body,
    upload: route.upload && file && { ...file, field: route.upload.field },
  };
}

/** With a null `userId`, the client can call only public routes. */
export function createApiClient(
  transport: Transport,
  sessionStore: SessionStore,
  userId: string | null,
) {
  const runWithAccessToken = createAuthenticator(
    transport,
    sessionStore,
    userId,
  );

  function sendRequest(request: HttpRequest): Promise<unknown> {
    return runWithAccessToken(accessToken =>
      transport.sendRequest(request, accessToken),
    );
  }

  async function callRoute<Route extends RouteContract>(
    route: Route,
    input: RouteInput<Route> & RequestOptions = {},
  ): Promise<RouteResponse<Route>> {
    const request = { ...input, ...buildRequest(route, input) };
    const response =
      route.access === 'public'
        ? await transport.sendRequest(request)
        : await sendRequest(request);
    return response as RouteResponse<Route>;
  }

  function downloadFile<Route extends RouteContract>(
    route: Route,
    input: RouteInput<Route> & Pick<HttpDownload, 'signal' | 'onProgress'>,
    destination: LocalFile,
  ): Promise<void> {
    const request = { ...input, ...buildRequest(route, input) };
    return runWithAccessToken(accessToken =>
      transport.downloadFile(request, destination, accessToken),
    );
  }

  return { sendRequest, callRoute, downloadFile };
}

export type ApiClient = ReturnType<typeof createApiClient>;
