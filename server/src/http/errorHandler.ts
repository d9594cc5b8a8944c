import type { ErrorBody } from '@siteroll/core/api/errorBody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  DATA_EXCEPTION_CLASS,
  FOREIGN_KEY_VIOLATION,
  getSqlState,
  UNIQUE_VIOLATION,
} from '../db/sqlState';
import { createNotFoundError, HttpError } from './errors';

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const sqlState = getSqlState(error);
  if (sqlState === FOREIGN_KEY_VIOLATION) {
    return createNotFoundError();
  }
  if (sqlState === UNIQUE_VIOLATION) {
    return new HttpError(409, 'already_exists', 'This already exists.');
  }
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new HttpError(
      400,
      'invalid_input',
      'A value is out of range or holds characters that cannot be stored.',
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(413, 'too_large', 'This is over the limit of 1 MB.');
  }
  if (
    error.code?.startsWith?.('FST_') &&
    error.statusCode &&
    error.statusCode < 500
  ) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on our side. Try again.',
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, fields, missingIds } =
    convertToHttpError(error);
  const isClientAbort = error.name === 'AbortError' && reply.raw.destroyed;
  if (statusCode === 500 && !isClientAbort) {
    request.log.error({ err: error }, 'Request failed');
  }
  return reply
    .status(statusCode)
    .removeHeader('content-disposition')
    .headers({
      'content-type': 'application/json',
      'cache-control': 'no-store',
    })
    .send({ code, message, fields, missingIds } satisfies ErrorBody);
}
