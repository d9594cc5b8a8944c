import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { users } from './accounts';

export const schedules = pgTable(
  'schedules',
  {
    ...createSiteRecordColumns(),
    title: text().notNull(),
    notes: text().notNull(),
    unit: text(),
    intervalDays: integer(),
    intervalWeeks: integer(),
    intervalMonths: integer(),
    anchorDate: date().notNull(),
    /** Incremented when a user sets the due date or interval, which overrides the services logged until then. */
    revision: integer().notNull().default(0),
    nextDue: date().notNull(),
    lastServicedAt: date(),
  },
  table => [
    createSitePrimaryKey(table),
    index('schedules_due_index').on(table.siteId, table.nextDue, table.id),
    check(
      'schedules_one_interval',
      sql`num_nonnulls(interval_days, interval_weeks, interval_months) = 1`,
    ),
  ],
);

export const serviceEntries = pgTable(
  'service_entries',
  {
    ...createSiteRecordColumns(),
    scheduleId: uuid(),
    scheduleRevision: integer(),
    title: text().notNull(),
    notes: text().notNull(),
    unit: text(),
    servicedAt: date().notNull(),
    fulfilledDueDate: date(),
    servicedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.scheduleId, schedules, 'set null'),
    index('service_entries_date_index').on(
      table.siteId,
      table.servicedAt,
      table.createdAt,
      table.id,
    ),
    index('service_entries_schedule_index').on(
      table.siteId,
      table.scheduleId,
      table.servicedAt,
    ),
  ],
);
