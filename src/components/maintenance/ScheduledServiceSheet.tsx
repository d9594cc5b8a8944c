import type { Schedule } from '@siteroll/core/contracts/schedules';
import {
  serviceFieldsSchema,
  type ServiceFields,
} from '@siteroll/core/contracts/serviceEntries';
import {
  advanceNextDue,
  inferFulfilledDueDate,
  isCalendarBased,
} from '@siteroll/core/maintenance/recurrence';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServiceActions } from '../../hooks/maintenance/useServiceActions';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import { FormSheet, useZodForm } from '../form';
import { Banner, useToast } from '../ui';
import { ServiceInputs } from './ServiceInputs';

interface ScheduledServiceSheetProps {
  schedule: Schedule;
  onClose(): void;
}

/** Logs a service for `schedule`, and previews the resulting due date. */
export function ScheduledServiceSheet({
  schedule,
  onClose,
}: ScheduledServiceSheetProps) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const showToast = useToast();
  const { logService } = useServiceActions();
  const form = useZodForm(serviceFieldsSchema, {
    title: schedule.title,
    unit: schedule.unit,
    notes: '',
    servicedAt: today,
    fulfilledDueDate: inferFulfilledDueDate(schedule, today, today),
  });
  const { control, setValue } = form;
  const [servicedAt, fulfilledDueDate] = useWatch({
    control,
    name: ['servicedAt', 'fulfilledDueDate'],
  });

  const inferredDueDate = inferFulfilledDueDate(schedule, servicedAt, today);
  useEffect(
    () => setValue('fulfilledDueDate', inferredDueDate),
    [setValue, inferredDueDate],
  );

  const nextDue = advanceNextDue(schedule, [{ servicedAt, fulfilledDueDate }]);
  const isAdvanced = nextDue > schedule.nextDue;
  const date = formatDay(nextDue, today);

  async function handleSubmit(fields: ServiceFields) {
    await logService(fields, schedule);
    showToast({ message: t('service.loggedWithDue', { date }) });
  }

  return (
    <FormSheet
      form={form}
      title={schedule.title}
      submitLabel={t('service.log')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ServiceInputs
        control={control}
        dueDate={isCalendarBased(schedule) ? schedule.nextDue : null}
      />
      <Banner
        isInline
        icon={CalendarSync}
        tone={isAdvanced ? 'brand' : 'neutral'}
        message={t(
          isAdvanced ? 'service.nextDueMoves' : 'service.nextDueStays',
          { date },
        )}
      />
    </FormSheet>
  );
}
