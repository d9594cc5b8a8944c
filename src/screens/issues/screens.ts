import { defineScreen } from '../../navigation/defineScreen';
import { IssueDetailScreen } from './IssueDetailScreen';
import { IssueCreateScreen, IssueEditScreen } from './IssueFormScreens';
import { IssuesScreen } from './IssuesScreen';

const readAccess = { module: 'issues', action: 'read' } as const;
const writeAccess = { module: 'issues', action: 'write' } as const;

export const issueScreens = [
  defineScreen('Issues', IssuesScreen, readAccess),
  defineScreen('IssueDetail', IssueDetailScreen, readAccess),
  defineScreen('IssueCreate', IssueCreateScreen, writeAccess),
  defineScreen('IssueEdit', IssueEditScreen, writeAccess),
];
