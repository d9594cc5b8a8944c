import {
  buildPath,
  type RouteBodyInput,
  type RouteContract,
  type RouteParams,
  type RouteQueryInput,
  type RouteResponse,
} from '@siteroll/core/api/route';

interface RequestInput<Route extends RouteContract> {
  params?: RouteParams<Route>;
  query?: RouteQueryInput<Route>;
  body?: RouteBodyInput<Route>;
  file?: Uint8Array;
  fileName?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

function listTextEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);
}

function encodeBody<Route extends RouteContract>(
  route: Route,
  { body, file, fileName = 'upload' }: RequestInput<Route>,
) {
  if (route.upload && file) {
    const form = new FormData();
    listTextEntries(body).forEach(([name, value]) => form.append(name, value));
    form.append(route.upload.field, new Blob([new Uint8Array(file)]), fileName);
    return form;
  }
  return body === undefined
    ? undefined
    : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** A Node client of the API, for demo data, tests and benchmarks. */
export function createHttpClient(
  serverUrl: string,
  getAccessToken?: () => Promise<string>,
) {
  /** Resolves with the response, whatever its status. */
  async function sendRequest<Route extends RouteContract>(
    route: Route,
    input: RequestInput<Route> = {},
  ): Promise<Response> {
    const url = new URL(serverUrl + buildPath(route.path, input.params));
    url.search = new URLSearchParams(listTextEntries(input.query)).toString();
    return fetch(url, {
      method: route.method,
      headers: {
        ...(getAccessToken && {
          authorization: `Bearer ${await getAccessToken()}`,
        }),
        ...input.headers,
      },
      body: encodeBody(route, input),
      signal: input.signal,
    });
  }

  /** Resolves with the JSON body, and rejects on an error status. */
  async function callRoute<Route extends RouteContract>(
    route: Route,
    input: RequestInput<Route> = {},
  ): Promise<RouteResponse<Route>> {
    const response = await sendRequest(route, input);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${route.method} ${route.path} returned ${response.status}: ${text}`,
      );
    }
    return (text ? JSON.parse(text) : undefined) as RouteResponse<Route>;
  }

  return { sendRequest, callRoute };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
