import type { TaskFields } from '@siteroll/core/contracts/tasks';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/sites/useSite';
import {
  useAssigneeOptions,
  useCategoryOptions,
  useStateOptions,
} from '../../hooks/tasks/useTaskOptions';
import {
  ControlledDateField,
  ControlledSelectField,
  ControlledTextField,
} from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';

interface TaskFormFieldsProps {
  control: Control<TaskFields>;
  /** Shown under the title. */
  photoField?: ReactNode;
}

export function TaskFormFields({ control, photoField }: TaskFormFieldsProps) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const assigneeOptions = useAssigneeOptions();
  const categoryOptions = useCategoryOptions();
  const stateOptions = useStateOptions();
  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      {photoField}
      <ControlledUnitField control={control} name="unit" />
      <ControlledTextField
        control={control}
        name="room"
        label={t('fields.room')}
        placeholder={t('form.roomPlaceholder')}
      />
      <ControlledSelectField
        control={control}
        name="assigneeId"
        label={t('fields.assigneeId')}
        options={assigneeOptions}
      />
      <ControlledDateField
        control={control}
        name="dueDate"
        label={t('fields.dueDate')}
        today={today}
        isClearable
      />
      <ControlledSelectField
        control={control}
        name="category"
        label={t('fields.category')}
        options={categoryOptions}
      />
      <ControlledSelectField
        control={control}
        name="state"
        label={t('fields.state')}
        options={stateOptions}
      />
      <ControlledTextField
        control={control}
        name="reporter"
        label={t('fields.reporter')}
        placeholder={t('form.reporterPlaceholder')}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
