import { z } from 'zod';
import { storedAmountSchema } from '../money/amountSchema';
import { calendarDateSchema, idSchema } from './fields';
import { chargeMonthSchema, ledgerMonthSchema } from './ledgerFields';

const lateRuleSchema = z.object({
  graceDays: z.number(),
  flatFee: storedAmountSchema,
  percent: z.string(),
  maxFee: storedAmountSchema.nullable(),
});

const termsSchema = z.object({
  monthlyAmount: storedAmountSchema,
  dueDay: z.number(),
  lateRule: lateRuleSchema.nullable(),
});

const termsChangeSchema = termsSchema
  .partial()
  .extend({ fromMonth: ledgerMonthSchema });

const feeOverrideSchema = z.object({
  month: ledgerMonthSchema,
  lateFee: storedAmountSchema,
});

const allocationSchema = z.object({
  month: chargeMonthSchema,
  amount: storedAmountSchema,
});

export const paymentKinds = [
  'received',
  'marked_on_time',
  'marked_late',
] as const;

export const paymentSchema = z.object({
  id: idSchema,
  ledgerId: idSchema,
  kind: z.enum(paymentKinds),
  /** The day of payment when `kind` is `received`; otherwise only the day of marking. */
  date: calendarDateSchema,
  amount: storedAmountSchema,
  /** The parts of `amount`, fixed when the payment is entered. */
  allocations: z.array(allocationSchema),
  photoId: idSchema.nullable(),
});

/** The terms at the top level are those of `startMonth`. */
export const ledgerSchema = termsSchema.extend({
  id: idSchema,
  payerName: z.string(),
  unit: z.string().nullable(),
  startMonth: ledgerMonthSchema,
  endMonth: ledgerMonthSchema.nullable(),
  openingBalance: storedAmountSchema,
  oldRecordPhotoId: idSchema.nullable(),
  /** Sorted by `fromMonth`. Each holds only the fields that it changes. */
  termsChanges: z.array(termsChangeSchema),
  feeOverrides: z.array(feeOverrideSchema),
  payments: z.array(paymentSchema),
});

/** What one month, or the opening balance, stands at on a given day. Calculated, never stored. */
export const chargeSchema = z.object({
  month: chargeMonthSchema,
  state: z.enum(['untracked', 'unpaid', 'partial', 'paid']),
  isFuture: z.boolean(),
  dueDate: calendarDateSchema.nullable(),
  /** Zero once the charge is paid. */
  daysLate: z.number(),
  due: storedAmountSchema,
  lateFee: storedAmountSchema,
  paid: storedAmountSchema,
  /** `due + lateFee - paid`. Negative for a credit. */
  balance: storedAmountSchema,
});

export const statementSchema = z.object({
  /** The opening balance and the months through the current one whose balance is not zero, oldest first. */
  lines: z.array(chargeSchema),
  total: storedAmountSchema,
  /** Future months with a payment. They are not part of `total`. */
  paidAhead: z.array(chargeSchema),
});

export type LateRule = z.infer<typeof lateRuleSchema>;
export type Terms = z.infer<typeof termsSchema>;
export type TermsChange = z.infer<typeof termsChangeSchema>;
export type FeeOverride = z.infer<typeof feeOverrideSchema>;
export type Allocation = z.infer<typeof allocationSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;
export type Charge = z.infer<typeof chargeSchema>;
export type ChargeMonth = Charge['month'];
export type Statement = z.infer<typeof statementSchema>;
