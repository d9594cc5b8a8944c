import { errorBodySchema } from '@siteroll/core/api/errorBody';
import { IDEMPOTENCY_KEY_HEADER } from '@siteroll/core/api/headers';
import type { HttpMethod } from '@siteroll/core/api/route';
import axios, {
  AxiosError,
  isAxiosError,
  type AxiosRequestConfig,
} from 'axios';
import type { TFunction } from 'i18next';
import type { DeviceServices } from '../../device/deviceServices';
import type { DownloadRequest, LocalFile, NamedFile } from '../../device/files';
import { ApiError, NO_RESPONSE_STATUS } from './apiError';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'onDownloadProgress' | 'responseType'
> {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpRequest extends RequestOptions {
  method: HttpMethod;
  path: string;
  query?: unknown;
  body?: unknown;
  upload?: NamedFile & { field: string };
  idempotencyKey?: string;
}

export type HttpDownload = Pick<HttpRequest, 'path' | 'query'> &
  Pick<DownloadRequest, 'signal' | 'onProgress'>;

const REQUEST_TIMEOUT_MS = 20_000;
const MIN_UPLOAD_BYTES_PER_MS = 4;

/** Sends one HTTP request. A failure is an `ApiError`, unless the caller aborted or a local file is unreadable. */
export function createTransport(
  { serverUrl, files }: Pick<DeviceServices, 'serverUrl' | 'files'>,
  t: TFunction<'sync'>,
) {
  const http = axios.create({
    baseURL: serverUrl,
    transitional: { clarifyTimeoutError: true },
  });

  function createError(
    status: number,
    code:
      | 'unreachable'
      | 'timeout'
      | 'too_large'
      | 'download_failed'
      | 'file_missing',
  ): ApiError {
    return new ApiError(status, { code, message: t(`errors.${code}`) });
  }

  function convertError({ response, code }: AxiosError): ApiError {
    const errorBody = errorBodySchema.safeParse(response?.data);
    if (response && errorBody.success) {
      return new ApiError(response.status, errorBody.data);
    }
    // Any other response came from a proxy.
    if (response?.status === 413) {
      return createError(413, 'too_large');
    }
    return createError(
      NO_RESPONSE_STATUS,
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    );
  }

  async function encodeBody({ body, upload }: HttpRequest) {
    if (!upload) {
      return {
        data: body,
        contentType: body !== undefined && 'application/json',
        byteCount: 0,
      };
    }
    if ((await files.getUri(upload.file)) === null) {
      throw createError(400, 'file_missing');
    }
    const form = new FormData();
    for (const [name, value] of Object.entries(body ?? {})) {
      if (value !== undefined && value !== null) {
        form.append(name, String(value));
      }
    }
    await files.appendToForm(form, upload.field, upload);
    return {
      data: form,
      contentType: 'multipart/form-data',
      byteCount: await files.getByteCount(upload.file),
    };
  }

  async function sendRequest(
    request: HttpRequest,
    accessToken?: string,
  ): Promise<unknown> {
    const { data, contentType, byteCount } = await encodeBody(request);
    try {
      const response = await http.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data,
        headers: {
          'Content-Type': contentType,
          Authorization: accessToken && `Bearer ${accessToken}`,
          [IDEMPOTENCY_KEY_HEADER]: request.idempotencyKey,
        },
        timeout:
          (request.timeoutMs ?? REQUEST_TIMEOUT_MS) +
          Math.round(byteCount / MIN_UPLOAD_BYTES_PER_MS),
        signal: request.signal,
        responseType: request.responseType,
        onDownloadProgress: request.onDownloadProgress,
      });
      return response.status === 204 ? undefined : response.data;
    } catch (error) {
      throw isAxiosError(error) && !request.signal?.aborted
        ? convertError(error)
        : error;
    }
  }

  async function downloadFile(
    { path, query, signal, onProgress }: HttpDownload,
    destination: LocalFile,
    accessToken: string,
  ): Promise<void> {
    const url = http.getUri({ url: path, params: query });
    const { status } = await files
      .downloadFile(
        {
          url,
          headers: { Authorization: `Bearer ${accessToken}` },
          signal,
          onProgress,
        },
        destination,
      )
      .catch((error: unknown) => {
        throw signal?.aborted
          ? error
          : createError(NO_RESPONSE_STATUS, 'unreachable');
      });
    if (status !== 200) {
      throw createError(status, 'download_failed');
    }
  }

  return { sendRequest, downloadFile };
}

export type Transport = ReturnType<typeof createTransport>;
