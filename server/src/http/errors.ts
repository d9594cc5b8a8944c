import type { DenialCode } from '@siteroll/core/access/permissions';

/** `message` and `fields` are shown to the user. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly fields?: Record<string, string>;
  missingIds?: string[];

  constructor(
    statusCode: number,
    code: string,
    message: string,
    fields?: Record<string, string>,
  ) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

const denialMessages: Record<DenialCode, string> = {
  module_disabled: 'The owner has not given you access to this.',
  owner_only: 'Only the owner of this site can do this.',
  site_lapsed: 'This site is read-only until its plan is renewed.',
};

export function createDenialError(code: DenialCode): HttpError {
  return new HttpError(403, code, denialMessages[code]);
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function createNotFoundError(missingIds?: string[]): HttpError {
  const error = new HttpError(
    404,
    'not_found',
    'This was deleted, or you no longer have access to it.',
  );
  error.missingIds = missingIds;
  return error;
}

export function createFieldError(field: string, message: string): HttpError {
  return new HttpError(400, 'invalid_input', message, { [field]: message });
}

/** The first row, or a 404 error. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw createNotFoundError();
  }
  return row;
}
