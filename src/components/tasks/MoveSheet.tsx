import type { Task } from '@siteroll/core/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { useMoveTask } from '../../hooks/tasks/useMoveTask';
import { useStateOptions } from '../../hooks/tasks/useTaskOptions';
import { OptionSheet } from '../ui';

interface MoveSheetProps {
  task: Task;
  onClose(): void;
}

/** Open while mounted. */
export function MoveSheet({ task, onClose }: MoveSheetProps) {
  const { t } = useTranslation('tasks');
  const moveTask = useMoveTask();
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t('move.title', { title: task.title })}
      options={useStateOptions()}
      value={task.state}
      onSelect={state => moveTask(task, state)}
    />
  );
}
