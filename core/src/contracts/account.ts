import { z } from 'zod';
import { defineRoute } from '../api/route';
import {
  accountTypeSchema,
  displayNameSchema,
  passwordSchema,
  passwordSignInSchema,
  userSchema,
} from './auth';
import { createPatchSchema } from './fields';
import { siteFieldsSchema } from './sites';

/** The local hour from which the daily digest is mailed. */
export const DIGEST_HOUR = 7;

const accountSchema = userSchema.extend({
  /** Null while the daily digest is off. */
  digestTimeZone: z.string().nullable(),
});

export const accountFieldsSchema = z.object({
  displayName: displayNameSchema,
  accountType: accountTypeSchema,
  digestTimeZone: siteFieldsSchema.shape.timeZone.nullable(),
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSignInSchema.shape.password,
  newPassword: passwordSchema,
});

export type AccountFields = z.infer<typeof accountFieldsSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/account',
    summary: 'Get the signed-in user',
    access: 'account',
    response: accountSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/account',
    summary: 'Change the name, the account type or the daily digest',
    access: 'account',
    body: createPatchSchema(accountFieldsSchema),
    response: accountSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/account/password',
    summary: 'Change the password, and revoke all other sessions',
    access: 'account',
    body: passwordChangeSchema,
  }),
  revokeSessions: defineRoute({
    method: 'DELETE',
    path: '/account/sessions',
    summary: 'Revoke every session, including this one',
    access: 'account',
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and the sites that it owns',
    access: 'account',
  }),
};
