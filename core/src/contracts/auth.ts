import { z } from 'zod';
import { defineRoute } from '../api/route';
import { createTextSchema, idSchema, timestampSchema } from './fields';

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

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(500) });

export const authRoutes = {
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
