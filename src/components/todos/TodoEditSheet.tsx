import { todoFieldsSchema, type Todo } from '@siteroll/core/contracts/todos';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useConfirmDelete } from '../../hooks/app/useConfirmDelete';
import { usePermission } from '../../hooks/sites/usePermission';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { ControlledTextField, FormSheet, useZodForm } from '../form';
import { TextButton } from '../ui';

interface TodoEditSheetProps {
  todo: Todo;
  onClose(): void;
}

export function TodoEditSheet({ todo, onClose }: TodoEditSheetProps) {
  const { t } = useTranslation(['todos', 'common']);
  const { updateTodo, deleteTodo } = useTodoActions();
  const confirmDelete = useConfirmDelete();
  const canDelete = usePermission('todos', 'delete');
  const form = useZodForm(todoFieldsSchema, todo);

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      name: todo.text,
      onDelete: () => deleteTodo(todo),
    });
    if (isDeleted) {
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('editTitle')}
      onSubmit={values => updateTodo(todo, values)}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('text')}
      />
      {canDelete && (
        <TextButton
          icon={Trash}
          tone="danger"
          label={t('common:actions.delete')}
          onPress={handleDelete}
        />
      )}
    </FormSheet>
  );
}
