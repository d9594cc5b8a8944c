import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { getSqlState } from '../db/sqlState';

/** An SMTP rejection quotes the recipient. */
const EMAIL_PATTERN = /[\w.+'-]{1,64}@[\w.-]{1,255}/g;

/** The messages of query errors quote parameter values, so only the statement and SQLSTATE are logged. */
function getLoggableMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `Query failed: ${error.query}`;
  }
  return error instanceof DatabaseError
    ? 'Query failed'
    : error.message?.replace(EMAIL_PATTERN, '[address]');
}

function serializeError(error: Error) {
  return {
    type: error.name,
    message: getLoggableMessage(error),
    sqlState: getSqlState(error),
    stack: error.stack?.replace(error.message, ''),
  };
}

/** The route pattern replaces the URL, whose query string can hold what a user typed. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  );
}
