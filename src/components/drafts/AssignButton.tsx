import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAssigneeOptions } from '../../hooks/tasks/useTaskOptions';
import { useInviteAction } from '../../hooks/team/useInviteAction';
import { getFirstName } from '../../i18n/formatters';
import { Button, OptionSheet } from '../ui';

interface AssignButtonProps {
  assigneeId: string | null;
  onChange(assigneeId: string | null): void;
}

export function AssignButton({ assigneeId, onChange }: AssignButtonProps) {
  const { t } = useTranslation('drafts');
  const options = useAssigneeOptions();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const inviteAction = useInviteAction(closeSheet);
  const name =
    assigneeId && options.find(option => option.value === assigneeId)?.label;

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={name ? UserCheck : UserPlus}
        label={name ? getFirstName(name) : t('card.assign')}
        aria-label={name ? t('card.assignedTo', { name }) : undefined}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('card.assignTitle')}
        action={inviteAction}
        options={options}
        value={assigneeId}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
