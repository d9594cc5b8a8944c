import {
  taskFieldsSchema,
  type Task,
  type TaskFields,
} from '@siteroll/core/contracts/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChangedFields, useZodForm } from '../../components/form';
import { FormScreen } from '../../components/site/FormScreen';
import { RecordLoader } from '../../components/site/RecordLoader';
import { TaskFormFields } from '../../components/tasks/TaskFormFields';
import { useTask } from '../../hooks/tasks/useTask';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import type { ScreenProps } from '../../navigation/routes';

function TaskEditForm({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const { updateTask } = useTaskActions();
  // Comparing with the current task would revert what another user changed while the form was open.
  const [initialFields] = useState(() => taskFieldsSchema.parse(task));
  const form = useZodForm(taskFieldsSchema, initialFields);

  async function handleSubmit(fields: TaskFields) {
    const patch = getChangedFields(initialFields, fields);
    if (Object.keys(patch).length > 0) {
      await updateTask(task, patch);
    }
  }

  return (
    <FormScreen form={form} title={t('form.editTitle')} onSubmit={handleSubmit}>
      <TaskFormFields control={form.control} />
    </FormScreen>
  );
}

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>) {
  const { t } = useTranslation('tasks');
  return (
    <RecordLoader query={useTask(route.params.id)} title={t('form.editTitle')}>
      {task => <TaskEditForm task={task} />}
    </RecordLoader>
  );
}
