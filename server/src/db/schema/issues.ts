import type { Issue } from '@siteroll/core/contracts/issues';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createPhotoLinkTable } from '../photoLinkTable';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';
import { users } from './accounts';

export const issues = pgTable(
  'issues',
  {
    ...createSiteRecordColumns(),
    title: text().notNull(),
    description: text().notNull(),
    unit: text(),
    occurredOn: date().notNull(),
    status: text().$type<Issue['status']>().notNull().default('open'),
    actionTaken: text().notNull(),
    resolvedAt: isoTimestamp(),
    pastResolutions: jsonb()
      .$type<Issue['pastResolutions']>()
      .notNull()
      .default([]),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('issues_occurred_index').on(
      table.siteId,
      table.status,
      table.occurredOn,
      table.createdAt,
      table.id,
    ),
    index('issues_resolved_index').on(
      table.siteId,
      table.status,
      table.resolvedAt,
      table.id,
    ),
  ],
);

export const issuePhotos = createPhotoLinkTable('issue_photos', issues);
