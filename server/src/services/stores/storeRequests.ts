/** Two consecutive store requests fit within the app's request timeout. */
const STORE_TIMEOUT_MS = 8_000;

export interface StoreResponse {
  status: number;
  body: string;
}

export async function sendStoreRequest(
  url: string,
  request: RequestInit,
): Promise<StoreResponse> {
  const response = await fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  return { status: response.status, body: await response.text() };
}

/** The error names `operation` and not the URL, which contains a purchase token. */
export function parseStoreResponse(
  operation: string,
  { status, body }: StoreResponse,
): unknown {
  if (status >= 300) {
    throw new Error(`${operation} failed with status=${status}`);
  }
  return body === '' ? undefined : JSON.parse(body);
}
