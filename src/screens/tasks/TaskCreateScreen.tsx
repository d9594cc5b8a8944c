import {
  taskFieldsSchema,
  type TaskFields,
} from '@siteroll/core/contracts/tasks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/form';
import { PhotoField } from '../../components/photos/PhotoField';
import { FormScreen } from '../../components/site/FormScreen';
import { TaskFormFields } from '../../components/tasks/TaskFormFields';
import { useToast } from '../../components/ui';
import { usePhotoActions } from '../../hooks/photos/usePhotoActions';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import type { ScreenProps } from '../../navigation/routes';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';

export function TaskCreateScreen({
  navigation,
  route,
}: ScreenProps<'TaskCreate'>) {
  const { t } = useTranslation('tasks');
  const { createTask } = useTaskActions();
  const { uploadPhotos } = usePhotoActions();
  const showToast = useToast();
  const {
    title = '',
    description = '',
    unit = null,
    assigneeId = null,
    state = 'open',
    photoIds = [],
    issueId,
  } = route.params;
  const [photos, setPhotos] = useState<PhotoAttachment[]>(photoIds);
  const form = useZodForm(taskFieldsSchema, {
    title,
    description,
    unit,
    assigneeId,
    state,
    category: 'other',
    room: '',
    reporter: '',
    dueDate: null,
  });

  async function handleSubmit(fields: TaskFields) {
    const task = await createTask({
      ...fields,
      issueId,
      photoIds: await uploadPhotos(photos, {
        module: 'tasks',
        unit: fields.unit,
        caption: fields.title,
      }),
    });
    showToast({
      message: t('form.added', { state: t(`states.${task.state}`) }),
      action: {
        label: t('form.view'),
        onPress: () => navigation.navigate('TaskDetail', { id: task.id }),
      },
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('form.createTitle')}
      hasOtherEdits={photos.some(photo => typeof photo !== 'string')}
      onSubmit={handleSubmit}
    >
      <TaskFormFields
        control={form.control}
        photoField={
          <PhotoField
            label={t('fields.photos')}
            value={photos}
            onChange={setPhotos}
          />
        }
      />
    </FormScreen>
  );
}
