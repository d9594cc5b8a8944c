import { issueRoutes, type Issue } from '@siteroll/core/contracts/issues';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { applyResolutionPatch } from '@siteroll/core/issues/resolution';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/accounts';
import { issuePhotos, issues } from '../../db/schema/issues';
import {
  deleteSiteRecord,
  lockSiteRecord,
  matchSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import { createPhotoLinks } from '../photos/photoLinks';
import { rejectFutureDate } from '../sites/rejectFutureDate';
import { resolveUnit } from '../sites/resolveUnit';

export const photoLinks = createPhotoLinks('issues', issuePhotos, issues);

const occurrenceKeyset = createKeyset<Issue>('desc', [
  [issues.occurredOn, issue => issue.occurredOn],
  [issues.createdAt, issue => issue.createdAt],
  [issues.id, issue => issue.id],
]);

const resolutionKeyset = createKeyset<Issue>('desc', [
  [issues.resolvedAt, issue => issue.resolvedAt ?? issue.createdAt],
  [issues.id, issue => issue.id],
]);

function selectIssues(db: Database) {
  return db
    .select({
      ...getTableColumns(issues),
      photoIds: photoLinks.photoIdsColumn,
      createdByName: users.displayName,
    })
    .from(issues)
    .innerJoin(users, eq(users.id, issues.createdBy))
    .$dynamic();
}

async function loadIssue({ db, site }: SiteContext, id: string) {
  return requireRow(
    await selectIssues(db).where(matchSiteRecord(issues, site.id, id)),
  );
}

const listIssues = handleRoute(issueRoutes.list, ({ db, site, query }) => {
  const keyset =
    query.status === 'resolved' ? resolutionKeyset : occurrenceKeyset;
  return keyset.fetchPage(
    selectIssues(db),
    and(
      eq(issues.siteId, site.id),
      query.status && eq(issues.status, query.status),
    ),
    query,
  );
});

const getIssue = handleRoute(issueRoutes.get, context =>
  loadIssue(context, context.params.issueId),
);

const createIssue = handleRoute(issueRoutes.create, async context => {
  const { db, site, userId, now } = context;
  const { photoIds, occurredOn = site.today, ...fields } = context.body;
  rejectFutureDate(site, 'occurredOn', occurredOn);
  const unit = await resolveUnit(context, fields.unit);
  const { id } = getOnlyRow(
    await db
      .insert(issues)
      .values({
        ...fields,
        siteId: site.id,
        unit,
        occurredOn,
        createdBy: userId,
        createdAt: now,
      })
      .returning({ id: issues.id }),
  );
  await photoLinks.addPhotos(context, id, photoIds);
  return loadIssue(context, id);
});

const updateIssue = handleRoute(issueRoutes.update, async context => {
  const { site, params, now } = context;
  const { addPhotoIds = [], removePhotoIds = [], ...fields } = context.body;
  rejectFutureDate(site, 'occurredOn', fields.occurredOn);
  if (fields.resolvedAt) {
    rejectFutureDate(
      site,
      'resolvedAt',
      getCalendarDate(fields.resolvedAt, site.timeZone),
    );
  }
  const unit = await resolveUnit(context, fields.unit);
  const issue = await lockSiteRecord(context, issues, params.issueId);
  await updateSiteRecord(context, issues, issue.id, {
    ...fields,
    unit,
    ...applyResolutionPatch(issue, fields, now),
  });
  await photoLinks.addPhotos(context, issue.id, addPhotoIds);
  await photoLinks.removePhotos(context, issue.id, removePhotoIds);
  return loadIssue(context, issue.id);
});

const deleteIssue = handleRoute(issueRoutes.delete, context =>
  deleteSiteRecord(context, issues, context.params.issueId),
);

export const issueHandlers = [
  listIssues,
  getIssue,
  createIssue,
  updateIssue,
  deleteIssue,
];
