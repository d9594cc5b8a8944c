import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useIssue } from '../../hooks/issues/useIssues';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { Row, RowGroup } from '../ui';

/** Links a task to the issue that it was created from. */
export function TaskIssueLink({ issueId }: { issueId: string }) {
  const { t } = useTranslation('tasks');
  const openRecord = useOpenRecord();
  const { record: issue } = useIssue(issueId);
  if (!issue) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={TriangleAlert}
        tone={issue.status === 'open' ? 'caution' : 'brand'}
        title={issue.title}
        subtitle={t(`detail.issueStatuses.${issue.status}`)}
        onPress={() => openRecord({ type: 'issue', id: issueId })}
      />
    </RowGroup>
  );
}
