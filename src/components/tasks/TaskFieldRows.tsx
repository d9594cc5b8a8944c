import type { Task, TaskPatch } from '@siteroll/core/contracts/tasks';
import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import { useUnitOptions } from '../../hooks/sites/useUnitOptions';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useAssigneeOptions } from '../../hooks/tasks/useTaskOptions';
import { useInviteAction } from '../../hooks/team/useInviteAction';
import { formatDay } from '../../i18n/formatters';
import { OptionSheet, Row, RowGroup, Text } from '../ui';

const fieldRows = [
  { name: 'assigneeId', icon: UserRound, hasPicker: true },
  { name: 'dueDate', icon: Calendar, hasPicker: true },
  { name: 'unit', icon: DoorOpen, hasPicker: true },
  { name: 'room', icon: MapPin, hasPicker: false },
  { name: 'reporter', icon: Megaphone, hasPicker: false },
] as const;

type FieldName = (typeof fieldRows)[number]['name'];

interface TaskFieldRowsProps {
  task: Task;
  /** Opens the form, for the fields that have no picker. */
  onEdit(): void;
}

export function TaskFieldRows({ task, onEdit }: TaskFieldRowsProps) {
  const { t } = useTranslation('tasks');
  const { DatePicker } = useDevice();
  const today = useToday();
  const formatUnit = useFormatUnit();
  const canEdit = usePermission('tasks', 'write');
  const { updateTask } = useTaskActions();
  const showError = useErrorToast();
  const assigneeOptions = useAssigneeOptions();
  const unitOptions = useUnitOptions(task.unit);
  const [openPicker, setOpenPicker] = useState<FieldName | null>(null);
  const closePicker = () => setOpenPicker(null);
  const inviteAction = useInviteAction(closePicker);
  const visibleRows = fieldRows.filter(
    ({ name }) => name !== 'unit' || unitOptions.length > 1,
  );

  const valueLabels = {
    assigneeId:
      assigneeOptions.find(option => option.value === task.assigneeId)?.label ??
      '',
    dueDate: task.dueDate && formatDay(task.dueDate, today),
    unit: formatUnit(task.unit),
    room: task.room,
    reporter: task.reporter,
  };

  function saveField(patch: TaskPatch) {
    closePicker();
    updateTask(task, patch).catch(showError);
  }

  return (
    <>
      <RowGroup>
        {visibleRows.map(({ name, icon, hasPicker }) => {
          const handlePress = hasPicker ? () => setOpenPicker(name) : onEdit;
          return (
            <Row
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`fields.${name}`)}
              trailing={
                <Text tone="secondary" align="right" style={styles.value}>
                  {valueLabels[name] ?? t('detail.blank')}
                </Text>
              }
              hasChevron
              onPress={canEdit ? handlePress : undefined}
            />
          );
        })}
      </RowGroup>
      <OptionSheet
        isOpen={openPicker === 'assigneeId'}
        onClose={closePicker}
        title={t('fields.assigneeId')}
        action={inviteAction}
        options={assigneeOptions}
        value={task.assigneeId}
        onSelect={assigneeId => saveField({ assigneeId })}
      />
      <OptionSheet
        isOpen={openPicker === 'unit'}
        onClose={closePicker}
        title={t('fields.unit')}
        options={unitOptions}
        value={task.unit}
        onSelect={unit => saveField({ unit })}
      />
      {openPicker === 'dueDate' && (
        <DatePicker
          value={task.dueDate ?? today}
          onSelect={dueDate => saveField({ dueDate })}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { alignSelf: 'stretch' },
});
