import type { ModuleKey } from '@siteroll/core/access/modules';
import type { UnitRename } from '@siteroll/core/contracts/sites';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { users } from './accounts';

export const sites = pgTable('sites', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  kind: text({ enum: ['property', 'event', 'project'] }).notNull(),
  units: text().array().notNull(),
  /** Changes queued before a rename still carry the former name. */
  unitRenames: jsonb().$type<UnitRename[]>().notNull().default([]),
  timeZone: text().notNull(),
  currency: text().notNull(),
  dateOrder: text({ enum: ['mdy', 'dmy'] }).notNull(),
  encryptedSecretNotes: text(),
  trialEndsAt: isoTimestamp().notNull(),
  subPlan: text({ enum: ['monthly', 'yearly'] }),
  /** The later of `grantedUntil` and the end of the store subscription. */
  paidUntil: isoTimestamp(),
  /** The end of a plan that the operator granted. */
  grantedUntil: isoTimestamp(),
  isRenewing: boolean().notNull().default(false),
  /** Reserved at the first purchase. */
  productSlot: integer(),
  createdAt: isoTimestamp().notNull(),
});

/** A row with no `userId` is a pending invite. */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id),
    role: text({ enum: ['owner', 'member'] }).notNull(),
    modules: text().array().$type<ModuleKey[]>().notNull(),
    invitedEmail: text().notNull(),
    invitedAt: isoTimestamp().notNull(),
  },
  table => [
    unique('memberships_user_site_unique').on(table.userId, table.siteId),
    unique('memberships_site_email_unique').on(
      table.siteId,
      table.invitedEmail,
    ),
    index('memberships_email_index').on(table.invitedEmail),
  ],
);
