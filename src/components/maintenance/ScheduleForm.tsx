import {
  scheduleFormSchema,
  type Schedule,
} from '@siteroll/core/contracts/schedules';
import { getInterval } from '@siteroll/core/maintenance/interval';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScheduleActions } from '../../hooks/maintenance/useScheduleActions';
import { useToday } from '../../hooks/sites/useSite';
import {
  ControlledChipField,
  ControlledDateField,
  ControlledIntegerField,
  ControlledTextField,
  useZodForm,
} from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { FormScreen } from '../site/FormScreen';

const repeatOptions = ['weeks', 'months', 'days'] as const;

/** Edits `schedule`, or creates a schedule when it is absent. */
export function ScheduleForm({ schedule }: { schedule?: Schedule }) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'schedule' });
  const today = useToday();
  const { createSchedule, updateSchedule } = useScheduleActions();
  const form = useZodForm(
    scheduleFormSchema,
    schedule
      ? { ...schedule, interval: getInterval(schedule) }
      : {
          title: '',
          notes: '',
          unit: null,
          nextDue: today,
          interval: { unit: 'months', count: 1 },
        },
  );
  const { control } = form;
  const interval = useWatch({ control, name: 'interval' });

  return (
    <FormScreen
      form={form}
      title={schedule ? t('editTitle') : t('createTitle')}
      onSubmit={values =>
        schedule ? updateSchedule(schedule, values) : createSchedule(values)
      }
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoFocus={!schedule}
      />
      <ControlledChipField
        control={control}
        name="interval.unit"
        label={t('repeats')}
        options={repeatOptions.map(unit => ({
          value: unit,
          label: t(`repeatOptions.${unit}`),
        }))}
      />
      <ControlledIntegerField
        control={control}
        name="interval.count"
        label={t('every')}
        suffix={t(`intervalUnits.${interval.unit}`, {
          count: interval.count || 0,
        })}
        hint={interval.unit === 'days' ? t('daysHint') : t('calendarHint')}
        selectTextOnFocus
      />
      <ControlledDateField
        control={control}
        name="nextDue"
        label={t('nextDue')}
        today={today}
      />
      <ControlledUnitField control={control} name="unit" />
      <ControlledTextField
        control={control}
        name="notes"
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
