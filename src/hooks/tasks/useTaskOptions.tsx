import {
  taskCategories,
  type TaskCategory,
} from '@siteroll/core/tasks/categories';
import { taskStates, type TaskState } from '@siteroll/core/tasks/states';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import {
  categoryAppearances,
  stateAppearances,
} from '../../components/tasks/appearance';
import { Avatar, type Option } from '../../components/ui';
import { usePeople } from '../sites/usePeople';

export function useCategoryOptions(): Option<TaskCategory>[] {
  const { t } = useTranslation('tasks');
  return taskCategories.map(category => ({
    value: category,
    label: t(`categories.${category}`),
    ...categoryAppearances[category],
  }));
}

export function useStateOptions(): Option<TaskState>[] {
  const { t } = useTranslation('tasks');
  return taskStates.map(state => ({
    value: state,
    label: t(`states.${state}`),
    ...stateAppearances[state],
  }));
}

/** "Unassigned" and everyone on the site. A member without the Tasks module can still be sent a list. */
export function useAssigneeOptions(): Option<string | null>[] {
  const { t } = useTranslation('tasks');
  return [
    { value: null, label: t('unassigned'), icon: UserRound, tone: 'neutral' },
    ...usePeople().map(person => ({
      value: person.id,
      label: person.displayName,
      description: person.canOpenTasks ? undefined : t('cannotOpenTasks'),
      leading: <Avatar name={person.displayName} />,
    })),
  ];
}
