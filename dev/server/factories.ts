import {
  defaultModuleKeys,
  moduleKeys,
  type ModuleKey,
} from '@siteroll/core/access/modules';
import {
  userSchema,
  type Session,
  type User,
} from '@siteroll/core/contracts/auth';
import { TRIAL_DAYS } from '@siteroll/core/sites/subscriptionStatus';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../server/src/db/database';
import { users } from '../../server/src/db/schema/accounts';
import { memberships, sites } from '../../server/src/db/schema/sites';
import {
  signAccessToken,
  verifyAccessToken,
} from '../../server/src/modules/auth/accessToken';
import { createSession } from '../../server/src/modules/auth/sessions';
import type { BaseContext } from '../../server/src/http/routeHandler';
import { createHttpClient, type HttpClient } from './httpClient';

/** A user with an API client that stays signed in wherever the clock is set. */
export type SignedInUser = User & HttpClient & { session: Session };

export type SiteRow = typeof sites.$inferSelect;

/** Inserts accounts, sites and memberships directly, without the e-mail round trips. */
export function createFactories(
  serverUrl: string,
  createContext: () => BaseContext,
) {
  async function createUser(
    fields: Partial<typeof users.$inferInsert> = {},
  ): Promise<SignedInUser> {
    const context = createContext();
    const defaults = {
      email: `${randomUUID()}@example.com`,
      displayName: 'Jordan Lee',
      accountType: 'owner',
      createdAt: context.now,
    } as const;
    const user = userSchema.parse(
      getOnlyRow(
        await context.db
          .insert(users)
          .values({ ...defaults, ...fields })
          .returning(),
      ),
    );
    const session = await createSession(context, user);
    const claims = await verifyAccessToken(
      context.services,
      session.accessToken,
    );
    return {
      ...user,
      session,
      ...createHttpClient(serverUrl, () =>
        signAccessToken(context.services, claims),
      ),
    };
  }

  async function createSite(
    owner: User,
    fields: Partial<SiteRow> = {},
  ): Promise<SiteRow> {
    const { db, now } = createContext();
    const rows = await db
      .insert(sites)
      .values({
        ownerId: owner.id,
        name: 'Maple Court',
        kind: 'property',
        units: ['1C', '2A', '4B'],
        timeZone: 'America/New_York',
        currency: 'USD',
        dateOrder: 'mdy',
        trialEndsAt: addHours(now, TRIAL_DAYS * 24).toISOString(),
        createdAt: now,
        ...fields,
      })
      .returning();
    const site = getOnlyRow(rows);
    await db.insert(memberships).values({
      siteId: site.id,
      userId: owner.id,
      role: 'owner',
      modules: moduleKeys,
      invitedEmail: owner.email,
      invitedAt: now,
    });
    return site;
  }

  async function addMembership(
    site: { id: string },
    user: User,
    modules: ModuleKey[] = defaultModuleKeys,
  ): Promise<void> {
    const { db, now } = createContext();
    await db.insert(memberships).values({
      siteId: site.id,
      userId: user.id,
      role: 'member',
      modules,
      invitedEmail: user.email,
      invitedAt: now,
    });
  }

  async function createMember(
    site: { id: string },
    {
      modules,
      ...fields
    }: Partial<typeof users.$inferInsert> & { modules?: ModuleKey[] } = {},
  ): Promise<SignedInUser> {
    const member = await createUser({
      displayName: 'Theo Marsh',
      accountType: 'member',
      ...fields,
    });
    await addMembership(site, member, modules);
    return member;
  }

  async function expireTrial(site: { id: string }): Promise<void> {
    const { db, now } = createContext();
    await db
      .update(sites)
      .set({ trialEndsAt: addHours(now, -24).toISOString(), paidUntil: null })
      .where(eq(sites.id, site.id));
  }

  return { createUser, createSite, addMembership, createMember, expireTrial };
}

export type Factories = ReturnType<typeof createFactories>;
