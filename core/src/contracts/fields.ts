import { z } from 'zod';
import { moduleKeys } from '../access/modules';
import { limits } from '../limits';

export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

function isInSupportedRange(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export const inputTimestampSchema = timestampSchema.refine(
  isInSupportedRange,
  'Use a time between 1900 and 2199.',
);

/** A day with no time or zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso
  .date('Choose a date.')
  .refine(isInSupportedRange, 'Choose a date between 1900 and 2199.');

export const moduleKeySchema = z.enum(moduleKeys);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

export function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      // PostgreSQL text cannot hold U+0000.
      .overwrite(text => text.replaceAll('\0', ''))
      .trim()
      .max(
        maxLength,
        `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
      )
  );
}

export function createTitleSchema(requiredMessage: string) {
  return createTextSchema(limits.titleCharacters).min(1, requiredMessage);
}

export const noteSchema = createTextSchema(limits.noteCharacters);

export const unitSchema = createTextSchema(limits.unitCharacters).min(
  1,
  'Enter a unit name.',
);

/** The body of a PATCH: only the changed fields. `schema` must have no defaults, which would overwrite absent fields. */
export function createPatchSchema<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
) {
  return schema
    .partial()
    .refine(
      fields => Object.values(fields).some(value => value !== undefined),
      'Change at least one field.',
    );
}
