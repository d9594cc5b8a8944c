import {
  ledgerDetailsSchema,
  ledgerMonthSchema,
  newLedgerSchema,
  newPaymentSchema,
  termsInputSchema,
} from '@siteroll/core/contracts/ledgerFields';
import type {
  Ledger,
  Payment,
  Terms,
} from '@siteroll/core/contracts/ledgerRecords';
import { findRangeError } from '@siteroll/core/ledger/trackedMonths';
import { ZERO_AMOUNT, type Amount } from '@siteroll/core/money/amount';
import { z } from 'zod';
import type { PhotoAttachment } from '../photos/photoAttachment';

/** The rule's fields keep their text while `hasLateRule` is off. */
export interface TermsFormValues {
  monthlyAmount: string;
  dueDay: number;
  hasLateRule: boolean;
  lateRule: {
    graceDays: number;
    flatFee: string;
    percent: string;
    maxFee: string;
  };
}

const DEFAULT_GRACE_DAYS = 5;

const photoShape = { photo: z.custom<PhotoAttachment | null>() };
const detailsFormSchema = ledgerDetailsSchema
  .omit({ oldRecordPhotoId: true })
  .extend(photoShape);

export type DetailsFormValues = z.input<typeof detailsFormSchema>;

export function formatAmountInput(amount: Amount | null | undefined): string {
  return !amount || amount === ZERO_AMOUNT ? '' : amount;
}

export function buildTermsFormValues({
  monthlyAmount = '',
  dueDay = 1,
  lateRule,
}: Partial<Terms> = {}): TermsFormValues {
  return {
    monthlyAmount,
    dueDay,
    hasLateRule: Boolean(lateRule),
    lateRule: {
      graceDays: lateRule?.graceDays ?? DEFAULT_GRACE_DAYS,
      flatFee: formatAmountInput(lateRule?.flatFee),
      percent: formatAmountInput(lateRule?.percent),
      maxFee: lateRule?.maxFee ?? '',
    },
  };
}

function applyLateRuleSwitch(values: TermsFormValues) {
  return { ...values, lateRule: values.hasLateRule ? values.lateRule : null };
}

function createRangeCheck(payments: Payment[]) {
  return (
    range: Pick<Ledger, 'startMonth' | 'endMonth'>,
    context: z.RefinementCtx,
  ) => {
    const rangeError = findRangeError({ ...range, payments });
    if (rangeError) {
      context.addIssue({
        code: 'custom',
        path: [rangeError.field],
        message: rangeError.message,
      });
    }
  };
}

/** Undefined while a field is incomplete. */
export function parseTermsForm(values: TermsFormValues): Terms | undefined {
  return termsInputSchema.safeParse(applyLateRuleSwitch(values)).data;
}

export const termsFormSchema = z.preprocess(
  (values: TermsFormValues & { fromMonth: string }) =>
    applyLateRuleSwitch(values),
  termsInputSchema.extend({ fromMonth: ledgerMonthSchema }),
);

export const newLedgerFormSchema = z.preprocess(
  (values: TermsFormValues & DetailsFormValues) => applyLateRuleSwitch(values),
  newLedgerSchema.extend(photoShape).superRefine(createRangeCheck([])),
);

export function createDetailsFormSchema(ledger: Ledger) {
  return detailsFormSchema.superRefine(createRangeCheck(ledger.payments));
}

export const paymentFormSchema = newPaymentSchema
  .pick({ amount: true, date: true })
  .extend(photoShape);
