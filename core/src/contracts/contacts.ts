import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { parsePhoneNumber } from '../contacts/phoneNumber';
import { limits } from '../limits';
import {
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  emailSchema,
  idSchema,
  noteSchema,
} from './fields';

const MAX_PHONE_LENGTH = 50;

export const contactRoles = ['vendor', 'contractor', 'supplier'] as const;

export const contactFieldsSchema = z.object({
  name: createTitleSchema('Enter a person’s or a company’s name.'),
  role: z.enum(contactRoles),
  trade: createTextSchema(limits.titleCharacters),
  phone: createTextSchema(MAX_PHONE_LENGTH).refine(
    phone => phone === '' || parsePhoneNumber(phone) !== null,
    'Enter one phone number in digits, like (212) 555-0142.',
  ),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      email => email === '' || emailSchema.safeParse(email).success,
      'Enter one e-mail address, like name@example.com.',
    ),
  notes: noteSchema,
});

const { shape } = contactFieldsSchema;

const contactSchema = contactFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
});

export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type Contact = z.infer<typeof contactSchema>;

export const contactRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/contacts',
    summary: 'List contacts by name',
    access: { module: 'contacts', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(contactSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/contacts/:contactId',
    summary: 'Get a contact',
    access: { module: 'contacts', action: 'read' },
    response: contactSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/contacts',
    summary: 'Create a contact',
    access: { module: 'contacts', action: 'write' },
    body: contactFieldsSchema.extend({
      id: idSchema.optional(),
      role: shape.role.default('vendor'),
      trade: shape.trade.default(''),
      phone: shape.phone.default(''),
      email: shape.email.default(''),
      notes: shape.notes.default(''),
    }),
    response: contactSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/contacts/:contactId',
    summary: 'Change fields of a contact',
    access: { module: 'contacts', action: 'write' },
    body: createPatchSchema(contactFieldsSchema),
    response: contactSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/contacts/:contactId',
    summary: 'Delete a contact',
    access: { module: 'contacts', action: 'delete' },
  }),
};
