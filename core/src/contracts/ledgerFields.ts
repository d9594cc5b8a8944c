import { z } from 'zod';
import { compareAmounts, isPositiveAmount, ZERO_AMOUNT } from '../money/amount';
import {
  amountSchema,
  nullableAmountSchema,
  positiveAmountSchema,
} from '../money/amountSchema';
import { parseAmount } from '../money/parseAmount';
import {
  calendarDateSchema,
  createTitleSchema,
  idSchema,
  unitSchema,
} from './fields';

export const MIN_LEDGER_YEAR = 2000;
export const MAX_LEDGER_YEAR = 2099;
const FIRST_LEDGER_MONTH = `${MIN_LEDGER_YEAR}-01`;
export const LAST_LEDGER_MONTH = `${MAX_LEDGER_YEAR}-12`;

export const ledgerMonthSchema = z
  .string('Choose a month.')
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.')
  .refine(
    month => month >= FIRST_LEDGER_MONTH && month <= LAST_LEDGER_MONTH,
    `Choose a month between ${MIN_LEDGER_YEAR} and ${MAX_LEDGER_YEAR}.`,
  );

/** Null stands for the opening balance. */
export const chargeMonthSchema = ledgerMonthSchema.nullable();

const amountOrZeroSchema = nullableAmountSchema.transform(
  amount => amount ?? ZERO_AMOUNT,
);

const percentSchema = z.string().transform((text, context) => {
  const { amount: percent } = parseAmount(text.replace('%', '').trim() || '0');
  if (percent === undefined || compareAmounts(percent, '100') > 0) {
    context.addIssue('Enter 0 to 100, with at most two decimals.');
    return z.NEVER;
  }
  return percent;
});

function createRangeSchema(minimum: number, maximum: number) {
  const message = `Enter a number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export const lateRuleInputSchema = z
  .object({
    graceDays: createRangeSchema(0, 365),
    flatFee: amountOrZeroSchema.default(ZERO_AMOUNT),
    /** `5` is 5% of the unpaid amount. */
    percent: percentSchema.default(ZERO_AMOUNT),
    maxFee: nullableAmountSchema.default(null),
  })
  .refine(rule => [rule.flatFee, rule.percent].some(isPositiveAmount), {
    path: ['flatFee'],
    message: 'Enter a flat fee or a percentage.',
    when: ({ issues }) => issues.length === 0,
  });

export const termsInputSchema = z.object({
  /** Zero makes a month free of charge. */
  monthlyAmount: amountSchema,
  dueDay: createRangeSchema(1, 31),
  lateRule: lateRuleInputSchema.nullable(),
});

export const ledgerDetailsSchema = z.object({
  payerName: createTitleSchema('Enter who pays.'),
  unit: unitSchema.nullable(),
  startMonth: ledgerMonthSchema,
  endMonth: ledgerMonthSchema.nullable(),
  openingBalance: amountOrZeroSchema,
  oldRecordPhotoId: idSchema.nullable(),
});

const detailFields = ledgerDetailsSchema.shape;

export const newLedgerSchema = ledgerDetailsSchema.extend({
  id: idSchema.optional(),
  unit: detailFields.unit.default(null),
  endMonth: detailFields.endMonth.default(null),
  openingBalance: detailFields.openingBalance.default(ZERO_AMOUNT),
  oldRecordPhotoId: detailFields.oldRecordPhotoId.default(null),
  monthlyAmount: positiveAmountSchema,
  dueDay: termsInputSchema.shape.dueDay.default(1),
  lateRule: termsInputSchema.shape.lateRule.default(null),
});

export const termsChangeInputSchema = termsInputSchema
  .partial()
  .extend({ fromMonth: ledgerMonthSchema });

export const newPaymentSchema = z.object({
  id: idSchema.optional(),
  month: chargeMonthSchema,
  amount: positiveAmountSchema,
  date: calendarDateSchema,
  photoId: idSchema.nullable().default(null),
});

export const settlementSchema = z.object({
  charges: z
    .array(z.object({ month: chargeMonthSchema, paymentId: idSchema }))
    .min(1)
    .max(12),
  /** The day of marking, which is earlier than the request when the phone was offline. */
  markedOn: calendarDateSchema,
  /** True removes the late fees of these months; false pays them. */
  isOnTime: z.boolean().default(false),
});

export const feeChangeSchema = z.object({
  month: ledgerMonthSchema,
  /** Zero waives the fee, and null restores the late rule. */
  lateFee: amountSchema.nullable(),
});

export type NewLedger = z.output<typeof newLedgerSchema>;
export type NewPayment = z.output<typeof newPaymentSchema>;
export type Settlement = z.output<typeof settlementSchema>;
export type FeeChange = z.output<typeof feeChangeSchema>;
