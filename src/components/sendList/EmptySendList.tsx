import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useInviteAction } from '../../hooks/team/useInviteAction';
import { useAppNavigation } from '../../navigation/routes';
import type { Recipient } from '../../services/sendList/recipients';
import { EmptyState } from '../ui';

interface EmptySendListProps {
  recipient: Recipient;
  hasTeam: boolean;
}

export function EmptySendList({ recipient, hasTeam }: EmptySendListProps) {
  const { t } = useTranslation('sendList');
  const navigation = useAppNavigation();
  const name = recipient.shortName;
  const inviteAction = useInviteAction();
  const addAction = useAddAction('tasks', t('addTask', { name }), () =>
    navigation.navigate('TaskCreate', { assigneeId: recipient.id }),
  );

  return hasTeam ? (
    <EmptyState
      icon={CircleCheck}
      tone="brand"
      title={t('emptyTitle', { name })}
      message={t('emptyMessage', { name })}
      action={addAction}
    />
  ) : (
    <EmptyState
      icon={Send}
      title={t('noTeamTitle')}
      message={t('noTeamMessage')}
      action={inviteAction}
    />
  );
}
