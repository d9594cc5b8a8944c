import type { ErrorBody } from '@siteroll/core/api/errorBody';

/** The `status` of a request that received no response from the server. */
export const NO_RESPONSE_STATUS = 0;

/** `message` and `fields` are written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly missingIds: string[];

  constructor(
    status: number,
    { code, message, fields, missingIds = [] }: ErrorBody,
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.missingIds = missingIds;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** True when the server rejected the request itself, so that sending it again would fail again. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !hasStatus(error, 401, 408, 429)
  );
}
