import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { billKinds } from '../bills/billKinds';
import { parseWebAddress } from '../bills/webAddress';
import { limits } from '../limits';
import { amountSchema, storedAmountSchema } from '../money/amountSchema';
import {
  calendarDateSchema,
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  idSchema,
  inputTimestampSchema,
  timestampSchema,
} from './fields';

const MAX_URL_LENGTH = 500;

const kindSchema = z.enum(billKinds, 'Choose what type of bill this is.');

export const billFieldsSchema = z.object({
  kind: kindSchema,
  payee: createTitleSchema('Enter who the bill is from.'),
  amount: amountSchema,
  dueDate: calendarDateSchema,
  payUrl: createTextSchema(MAX_URL_LENGTH)
    .refine(
      text => text === '' || parseWebAddress(text),
      'Enter a web address like pay.example.com.',
    )
    .nullable()
    .transform(text => text || null),
  accountLast4: z
    .string()
    .trim()
    .regex(/^(\d{4})?$/, 'Enter only the last four digits.')
    .nullable()
    .transform(text => text || null),
  recurring: z.boolean(),
});

const billSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  kind: kindSchema,
  payee: z.string(),
  amount: storedAmountSchema,
  dueDate: z.iso.date(),
  payUrl: z.string().nullable(),
  accountLast4: z.string().nullable(),
  recurring: z.boolean(),
  paidAt: timestampSchema.nullable(),
});

const scannedBillSchema = z.object({
  kind: kindSchema.nullable(),
  payee: z.string().nullable(),
  amount: storedAmountSchema.nullable(),
  dueDate: z.iso.date().nullable(),
  payUrl: z.string().nullable(),
});

export type Bill = z.infer<typeof billSchema>;
export type BillFields = z.output<typeof billFieldsSchema>;
export type BillFieldsInput = z.input<typeof billFieldsSchema>;

export const billRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/bills',
    summary: 'List bills by due date, latest first when status is paid',
    access: { module: 'bills', action: 'read' },
    query: pageQuerySchema.extend({
      status: z.enum(['unpaid', 'paid']).optional(),
      startDate: calendarDateSchema.optional(),
      endDate: calendarDateSchema.optional(),
    }),
    response: createPageSchema(billSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/bills/:billId',
    summary: 'Get a bill',
    access: { module: 'bills', action: 'read' },
    response: billSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/bills',
    summary: 'Add a bill',
    access: { module: 'bills', action: 'write' },
    body: billFieldsSchema
      .extend({ id: idSchema, paidAt: inputTimestampSchema.nullable() })
      .partial({
        id: true,
        payUrl: true,
        accountLast4: true,
        recurring: true,
        paidAt: true,
      }),
    response: billSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/bills/:billId',
    summary: 'Change a bill, mark it paid, or start or stop its recurrence',
    access: { module: 'bills', action: 'write' },
    body: createPatchSchema(
      billFieldsSchema.extend({ paidAt: inputTimestampSchema.nullable() }),
    ),
    response: billSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/bills/:billId',
    summary: 'Delete a bill',
    access: { module: 'bills', action: 'delete' },
  }),
  scan: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/bills/scan',
    summary: 'Extract the fields of a redacted scan, which is not stored',
    access: { module: 'bills', action: 'write' },
    upload: { field: 'photo', maxBytes: limits.photoBytes },
    response: scannedBillSchema,
  }),
};
