import { isDefaultAccess } from '@siteroll/core/access/modules';
import type { Membership } from '@siteroll/core/contracts/team';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskCounts } from '../../hooks/tasks/useTaskCounts';
import { useMembershipActions } from '../../hooks/team/useMembershipActions';
import { getFirstName } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, Button, ButtonRow, Row, Text } from '../ui';
import { AccessSheet } from './AccessSheet';
import { MemberTasks } from './MemberTasks';

interface MemberRowProps {
  membership: Membership;
  userId: string;
  name: string;
}

export function MemberRow({ membership, userId, name }: MemberRowProps) {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useAppNavigation();
  const countTasks = useTaskCounts();
  const taskCount = countTasks({ state: 'unfinished', assigneeId: userId });
  const { modules, setModules, removeMember, isRemoving } =
    useMembershipActions(membership);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const access = isDefaultAccess(modules)
    ? t('access.default')
    : t('access.custom');

  function openTasks() {
    setIsSheetOpen(false);
    navigation.navigate('Tasks', { assigneeId: userId });
  }

  function openSendList() {
    setIsSheetOpen(false);
    navigation.navigate('SendList', { personId: userId });
  }

  const footer = (
    <>
      <Text variant="caption" tone="secondary" align="center" selectable>
        {membership.invitedEmail}
      </Text>
      <ButtonRow>
        <Button
          variant="danger"
          icon={UserMinus}
          label={t('common:actions.remove')}
          isLoading={isRemoving}
          onPress={removeMember}
        />
        <Button
          icon={Send}
          label={t('members.sendList')}
          onPress={openSendList}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('members.summary', { access, count: taskCount ?? 0 })}
        onPress={() => setIsSheetOpen(true)}
      />
      <AccessSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('access.title', { name: getFirstName(name) })}
        modules={modules}
        onChange={setModules}
        footer={footer}
      >
        <MemberTasks
          userId={userId}
          taskCount={taskCount}
          onPress={openTasks}
        />
      </AccessSheet>
    </>
  );
}
