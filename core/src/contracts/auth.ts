import { z } from 'zod';
import { defineRoute } from '../api/route';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from './fields';

/** A `member` account cannot create sites. Rights on a site come only from its membership. */
export const accountTypeSchema = z.enum(['owner', 'member']);

export const displayNameSchema = createTextSchema(80).min(
  1,
  'Enter your name.',
);

export const passwordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const oneTimeCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  accountType: accountTypeSchema,
  createdAt: timestampSchema,
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

const profileSchema = z.object({
  displayName: displayNameSchema,
  accountType: accountTypeSchema.default('owner'),
});

export const signUpSchema = profileSchema.extend({
  email: emailSchema,
  password: passwordSchema,
});

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(200, 'Use at most 200 characters.'),
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: passwordSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(500) });

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary:
      'Without `code`, mail a code; repeated with `code`, create the account',
    access: 'public',
    body: signUpSchema.extend({ code: oneTimeCodeSchema.optional() }),
    response: z.union([
      sessionSchema,
      z.object({ isCodeSent: z.literal(true) }),
    ]),
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in with a password or a one-time code',
    access: 'public',
    body: passwordSignInSchema
      .extend({ code: oneTimeCodeSchema })
      .partial({ password: true, code: true })
      .refine(
        ({ password, code }) =>
          (password === undefined) !== (code === undefined),
        'Enter either your password or a code.',
      ),
    response: sessionSchema,
  }),
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a one-time code, which replaces any earlier one',
    access: 'public',
    body: z.object({
      email: emailSchema,
      purpose: z.enum(['signIn', 'passwordReset']).default('signIn'),
    }),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/password-reset',
    summary:
      'Set a password with a one-time code, and revoke all other sessions',
    access: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
  }),
  refresh: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revoke the session of a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
  }),
};
