import { issueRoutes, type Issue } from '@siteroll/core/contracts/issues';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const issueCollection = defineCollection<Issue>('issues');

export const issueListOptions = {
  open: {
    query: { status: 'open' },
    filter: (issue: Issue) => issue.status === 'open',
    compare: createKeyComparator<Issue>(
      'desc',
      issue => `${issue.occurredOn} ${issue.createdAt} ${issue.id}`,
    ),
  },
  resolved: {
    query: { status: 'resolved' },
    filter: (issue: Issue) => issue.status === 'resolved',
    compare: createKeyComparator<Issue>(
      'desc',
      issue => `${issue.resolvedAt} ${issue.id}`,
    ),
  },
} as const;

export function useIssueList(status: Issue['status']) {
  return useRecordList(
    issueCollection,
    issueRoutes.list,
    issueListOptions[status],
  );
}

export function useIssue(issueId: string) {
  return useRecord(issueCollection, issueRoutes.get, { issueId });
}
