import { z } from 'zod';
import { defaultModuleKeys, moduleKeys } from '../access/modules';
import { createPageSchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { emailListSchema } from '../team/emailList';
import {
  emailSchema,
  idSchema,
  moduleKeySchema,
  timestampSchema,
} from './fields';

/** A pending membership is an invite, and its `id` is the `inviteId`. */
const membershipSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
  role: z.enum(['owner', 'member']),
  modules: z.array(moduleKeySchema),
  status: z.enum(['pending', 'active']),
  invitedEmail: z.string(),
  invitedAt: timestampSchema,
  /** The page that opens sign-up with the address filled in. It grants no access. */
  joinUrl: z.string(),
});

const moduleListSchema = z
  .array(moduleKeySchema)
  .transform(modules => moduleKeys.filter(key => modules.includes(key)));

const inviteResultSchema = z.object({
  items: z.array(membershipSchema),
  /** The addresses that were already on every chosen site. */
  skipped: z.array(z.object({ email: z.string(), message: z.string() })),
});

export type Membership = z.infer<typeof membershipSchema>;
export type InviteResult = z.infer<typeof inviteResultSchema>;

const ownerAccess = { module: 'site', action: 'manage' } as const;
const lapsedOwnerAccess = { ...ownerAccess, allowWhenLapsed: true } as const;

export const teamRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/memberships',
    summary: 'List the members and pending invites, in one page',
    access: lapsedOwnerAccess,
    response: createPageSchema(membershipSchema),
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/memberships/:membershipId',
    summary: 'Set the modules of a member or a pending invite',
    access: ownerAccess,
    body: z.object({ modules: moduleListSchema }),
    response: membershipSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/memberships/:membershipId',
    summary: 'Remove a member and unassign their tasks',
    access: lapsedOwnerAccess,
  }),
  invite: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/invites',
    summary:
      'Invite the address or list in `email` to this site and to `otherSiteIds`',
    access: ownerAccess,
    body: z.object({
      email: emailListSchema,
      modules: moduleListSchema.prefault(defaultModuleKeys),
      otherSiteIds: z
        .array(idSchema)
        .max(100, 'Choose at most 100 sites at a time.')
        .default([]),
    }),
    response: inviteResultSchema,
  }),
  resendInvite: defineRoute({
    method: 'POST',
    path: '/invites/:inviteId/resend',
    summary: 'Mail a pending invite again',
    access: ownerAccess,
  }),
  revokeInvite: defineRoute({
    method: 'DELETE',
    path: '/invites/:inviteId',
    summary: 'Revoke a pending invite',
    access: lapsedOwnerAccess,
  }),
  getJoinPage: defineRoute({
    method: 'GET',
    path: '/join',
    summary: 'Get the web page that an invite links to',
    access: 'public',
    query: z.object({ email: emailSchema.catch('') }),
    response: 'stream',
  }),
};
