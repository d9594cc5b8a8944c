import type { Issue } from '@siteroll/core/contracts/issues';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useIssueActions } from '../../hooks/issues/useIssueActions';
import { usePermission } from '../../hooks/sites/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, ButtonRow, useConfirm } from '../ui';

interface IssueFooterProps {
  issue: Issue;
  onResolve(): void;
}

export function IssueFooter({ issue, onResolve }: IssueFooterProps) {
  const { t } = useTranslation('issues');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const { changeIssueStatus } = useIssueActions();
  const canCreateTask = usePermission('tasks', 'write');
  const { title, description, unit, photoIds } = issue;

  async function handleReopen() {
    const isConfirmed = await confirm({
      title: t('reopenTitle', { title }),
      message: t('reopenMessage'),
      confirmLabel: t('reopen'),
    });
    if (isConfirmed) {
      await changeIssueStatus(issue, { status: 'open' }).catch(showError);
    }
  }

  return (
    <ButtonRow>
      {canCreateTask && (
        <Button
          variant="secondary"
          icon={SquareKanban}
          label={t('makeTask')}
          onPress={() =>
            navigation.navigate('TaskCreate', {
              title,
              description,
              unit,
              photoIds,
              issueId: issue.id,
            })
          }
        />
      )}
      {issue.status === 'open' ? (
        <Button icon={Check} label={t('resolve')} onPress={onResolve} />
      ) : (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('reopen')}
          onPress={handleReopen}
        />
      )}
    </ButtonRow>
  );
}
