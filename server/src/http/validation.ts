import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import type { z } from 'zod';
import { HttpError } from './errors';

const MAX_REPORTED_FIELDS = 20;

function createValidationError(error: z.ZodError): HttpError {
  const fields = new Map<string, string>();
  for (const issue of error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    const field = issue.path.join('.') || 'body';
    fields.set(field, fields.get(field) ?? issue.message);
  }
  return new HttpError(
    400,
    'invalid_input',
    [...new Set(fields.values())].join(' '),
    Object.fromEntries(fields),
  );
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  input => {
    const result = schema.safeParse(input ?? {});
    return result.success
      ? { value: result.data }
      : { error: createValidationError(result.error) };
  };

/** Parsing strips every property that the contract does not declare. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  response =>
    JSON.stringify(schema.parse(response));
