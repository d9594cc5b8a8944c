import { issuePhotos, issues } from '../../../db/schema/issues';
import { createPhotoLinks } from '../../photos/photoLinks';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const issueSource: ExportSource = {
  module: 'issues',
  tables: [issues, issuePhotos],
  async *generateEntries(context) {
    const { formatTime, getUserName } = context;
    const pages = iterateTable(context, issues, {
      sortKeys: [issues.status, issues.occurredOn, issues.createdAt, issues.id],
      extraFields: {
        photoIds: createPhotoLinks('issues', issuePhotos, issues)
          .photoIdsColumn,
      },
    });
    yield createCsvEntry(context, 'issues.csv', pages, {
      Title: issue => issue.title,
      Status: issue => formatEnumValue(issue.status),
      Unit: issue => issue.unit,
      Date: issue => issue.occurredOn,
      'What happened': issue => issue.description,
      'Action taken': issue => issue.actionTaken,
      Resolved: issue => formatTime(issue.resolvedAt),
      'Earlier resolutions': issue =>
        issue.pastResolutions
          .map(
            ({ resolvedAt, actionTaken, reopenedAt }) =>
              `${formatTime(resolvedAt)}: ${actionTaken}` +
              (reopenedAt ? ` (reopened ${formatTime(reopenedAt)})` : ''),
          )
          .join('\n'),
      'Logged by': issue => getUserName(issue.createdBy),
      'Photo IDs': issue => issue.photoIds.join(' '),
    });
  },
};
