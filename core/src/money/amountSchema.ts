import { z } from 'zod';
import { isPositiveAmount, type Amount } from './amount';
import { parseAmount, type AmountError } from './parseAmount';

const errorMessages: Record<AmountError, string> = {
  blank: 'Enter an amount.',
  malformed: 'Enter an amount like 1250 or 1,250.50.',
  negative: 'Enter an amount of zero or more.',
  ambiguous:
    'That dot could mean thousands or cents. Leave it out, or put two digits after it.',
  tooPrecise: 'Use at most two digits for the cents.',
  tooLarge: 'Enter an amount under 1,000,000,000.',
};

function convertToAmount(text: string, context: z.RefinementCtx): Amount {
  const { amount, error } = parseAmount(text);
  if (error) {
    context.addIssue(errorMessages[error]);
    return z.NEVER;
  }
  return amount;
}

const amountTextSchema = z.string(errorMessages.malformed);

/** Text as typed in, a non-negative `Amount` out. A JSON number is rejected: it has already been a float. */
export const amountSchema = amountTextSchema.transform(convertToAmount);

export const positiveAmountSchema = amountSchema.pipe(
  z.string().refine(isPositiveAmount, 'Enter an amount above zero.'),
);

/** Blank text becomes null. */
export const nullableAmountSchema = amountTextSchema
  .nullable()
  .transform((text, context) =>
    text?.trim() ? convertToAmount(text, context) : null,
  );

/** An `Amount` in a response. */
export const storedAmountSchema = z.string().regex(/^-?\d+\.\d\d$/);
