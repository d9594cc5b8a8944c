import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { createPatchSchema, idSchema } from './fields';
import {
  feeChangeSchema,
  ledgerDetailsSchema,
  MAX_LEDGER_YEAR,
  MIN_LEDGER_YEAR,
  newLedgerSchema,
  newPaymentSchema,
  settlementSchema,
  termsChangeInputSchema,
} from './ledgerFields';
import {
  chargeSchema,
  ledgerSchema,
  paymentSchema,
  statementSchema,
} from './ledgerRecords';

const readAccess = { module: 'ledger', action: 'read' } as const;
const writeAccess = { module: 'ledger', action: 'write' } as const;
const deleteAccess = { module: 'ledger', action: 'delete' } as const;

export const ledgerRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/ledgers',
    summary: 'List ledgers with their payments',
    access: readAccess,
    query: pageQuerySchema,
    response: createPageSchema(ledgerSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/ledgers/:ledgerId',
    summary: 'Get a ledger with its payments',
    access: readAccess,
    response: ledgerSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/ledgers',
    summary: 'Create a ledger',
    access: writeAccess,
    body: newLedgerSchema,
    response: ledgerSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/ledgers/:ledgerId',
    summary: 'Change the payer, the tracked months or the opening balance',
    access: writeAccess,
    body: createPatchSchema(ledgerDetailsSchema),
    response: ledgerSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/ledgers/:ledgerId',
    summary: 'Delete a ledger with its payments and photos',
    access: deleteAccess,
  }),
  changeTerms: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/ledgers/:ledgerId/terms',
    summary: 'Change the amount, due day or late rule from a month on',
    access: writeAccess,
    body: termsChangeInputSchema,
    response: ledgerSchema,
  }),
  listMonths: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/ledgers/:ledgerId/months',
    summary:
      'Calculate the twelve months of a year, by default the current one',
    access: readAccess,
    query: z.object({
      year: z.coerce
        .number<number>()
        .int()
        .min(MIN_LEDGER_YEAR)
        .max(MAX_LEDGER_YEAR)
        .optional(),
    }),
    response: createPageSchema(chargeSchema),
  }),
  changeFee: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/ledgers/:ledgerId/months',
    summary: 'Set, waive or restore the late fee of a month',
    access: writeAccess,
    body: feeChangeSchema,
    response: ledgerSchema,
  }),
  getStatement: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/ledgers/:ledgerId/statement',
    summary: 'Calculate what the payer owes today',
    access: readAccess,
    response: statementSchema,
  }),
  settle: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/ledgers/:ledgerId/settlements',
    summary: 'Mark months paid: pay what remains of each, and skip paid ones',
    access: writeAccess,
    body: settlementSchema,
    response: z.object({ payments: z.array(paymentSchema) }),
  }),
  createPayment: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/ledgers/:ledgerId/payments',
    summary: 'Record a payment and split any excess over other charges',
    access: writeAccess,
    body: newPaymentSchema,
    response: paymentSchema,
  }),
  updatePayment: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/ledgers/:ledgerId/payments/:paymentId',
    summary: 'Attach, replace or remove the photo of a payment',
    access: writeAccess,
    body: z.object({ photoId: idSchema.nullable() }),
    response: paymentSchema,
  }),
  deletePayment: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/ledgers/:ledgerId/payments/:paymentId',
    summary: 'Delete a payment with all its parts and its photo',
    access: deleteAccess,
  }),
};
