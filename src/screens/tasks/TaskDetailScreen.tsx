import type { Task } from '@siteroll/core/contracts/tasks';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { PreparationProgress } from '../../components/photos/PreparationProgress';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { MoveSheet } from '../../components/tasks/MoveSheet';
import { TaskFieldRows } from '../../components/tasks/TaskFieldRows';
import { TaskGallery } from '../../components/tasks/TaskGallery';
import { TaskHistory } from '../../components/tasks/TaskHistory';
import { TaskIssueLink } from '../../components/tasks/TaskIssueLink';
import { TaskSummary } from '../../components/tasks/TaskSummary';
import { Button, ButtonRow } from '../../components/ui';
import { useLocalMarkups } from '../../hooks/photos/useLocalMarkups';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import { usePermission } from '../../hooks/sites/usePermission';
import { useMoveTask } from '../../hooks/tasks/useMoveTask';
import { useTask } from '../../hooks/tasks/useTask';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useTaskPhotos } from '../../hooks/tasks/useTaskPhotos';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';

interface TaskDetailProps {
  task: LocalRecord<Task>;
  opensPhotoSource?: boolean;
}

function TaskDetail({ task, opensPhotoSource }: TaskDetailProps) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const canEdit = usePermission('tasks', 'write');
  const canReadIssues = usePermission('issues', 'read');
  const { deleteTask } = useTaskActions();
  const { addPhotos } = useTaskPhotos();
  const moveTask = useMoveTask();
  const picker = usePickPhotos();
  const [openSheet, setOpenSheet] = useState<'move' | 'photoSource' | null>(
    opensPhotoSource ? 'photoSource' : null,
  );
  const closeSheet = () => setOpenSheet(null);
  const openPhotoSource = () => setOpenSheet('photoSource');
  const openForm = () => navigation.navigate('TaskEdit', { id: task.id });
  const isComplete = task.state === 'complete';

  const footer = (
    <>
      <PreparationProgress progress={picker.progress} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ArrowRightLeft}
          label={t('move.button')}
          onPress={() => setOpenSheet('move')}
        />
        {isComplete ? (
          <Button
            icon={Camera}
            label={t('photos.addAfter')}
            onPress={openPhotoSource}
          />
        ) : (
          <Button
            icon={Check}
            label={t('move.complete')}
            onPress={() => moveTask(task, 'complete')}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <SiteScreen
      title={t('detail.title')}
      headerRight={
        <RecordHeaderActions
          module="tasks"
          name={task.title}
          message={t('detail.deleteMessage')}
          onEdit={openForm}
          onDelete={() => deleteTask(task)}
        />
      }
      footer={canEdit && footer}
    >
      {task.photoIds.length > 0 && <TaskGallery task={task} />}
      <TaskSummary task={task} />
      {canEdit && !isComplete && (
        <Button
          variant="secondary"
          icon={Camera}
          label={t('photos.add')}
          onPress={openPhotoSource}
        />
      )}
      <TaskFieldRows task={task} onEdit={openForm} />
      {canReadIssues && task.issueId ? (
        <TaskIssueLink issueId={task.issueId} />
      ) : null}
      <TaskHistory task={task} />
      {openSheet === 'move' && <MoveSheet task={task} onClose={closeSheet} />}
      <PhotoSourceSheet
        isOpen={openSheet === 'photoSource'}
        onClose={closeSheet}
        picker={picker}
        onPick={photos => addPhotos(task, photos)}
      />
    </SiteScreen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation('tasks');
  const query = useTask(route.params.id);
  const addLocalMarkups = useLocalMarkups(query.ackSequence);
  return (
    <RecordLoader query={query} title={t('detail.title')}>
      {task => (
        <TaskDetail
          task={addLocalMarkups(task, task.photoIds)}
          opensPhotoSource={route.params.opensPhotoSource}
        />
      )}
    </RecordLoader>
  );
}
