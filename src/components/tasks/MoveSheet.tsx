import type { Task } from '@siteroll/core/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { useMoveTask } from '../../hooks/tasks/useMoveTask';
import { useStateOptions } from '../../hooks/tasks/useTaskOptions';
import { OptionSheet } from '../ui';

interface MoveSheetProps {
  task: Task;
  /** For a screen that has no button of its own for the "after" photo. */
  offersAfterPhoto?: boolean;
  onClose(): void;
}

/** Open while mounted. */
export function MoveSheet({ task, offersAfterPhoto, onClose }: MoveSheetProps) {
  const { t } = useTranslation('tasks');
  const moveTask = useMoveTask({ offersAfterPhoto });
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
