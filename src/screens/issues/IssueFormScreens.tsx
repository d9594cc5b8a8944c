import { useTranslation } from 'react-i18next';
import { IssueForm } from '../../components/issues/IssueForm';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { useIssue } from '../../hooks/issues/useIssues';
import type { ScreenProps } from '../../navigation/routes';

export function IssueCreateScreen() {
  return <IssueForm />;
}

export function IssueEditScreen({ route }: ScreenProps<'IssueEdit'>) {
  const { t } = useTranslation('issues');
  const query = useIssue(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('editTitle')}>
      {issue => <IssueForm issue={issue} />}
    </RecordFormLoader>
  );
}
