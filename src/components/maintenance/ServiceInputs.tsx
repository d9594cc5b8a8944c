import type { ServiceFields } from '@siteroll/core/contracts/serviceEntries';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import { ControlledDateField, ControlledTextField } from '../form';
import { RowGroup, SwitchRow } from '../ui';

interface ServiceInputsProps {
  control: Control<ServiceFields>;
  /** The calendar due date that the service can fulfill. For an earlier service, the user decides whether it does. */
  dueDate: CalendarDate | null;
}

export function ServiceInputs({ control, dueDate }: ServiceInputsProps) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const servicedAt = useWatch({ control, name: 'servicedAt' });
  const { field: fulfilledField } = useController({
    control,
    name: 'fulfilledDueDate',
  });
  return (
    <>
      <ControlledDateField
        control={control}
        name="servicedAt"
        label={t('service.servicedAt')}
        today={today}
        maximumDate={today}
      />
      {dueDate !== null && servicedAt < dueDate && (
        <RowGroup>
          <SwitchRow
            title={t('service.fulfillsDueDate', {
              date: formatShortDay(dueDate, today),
            })}
            subtitle={t('service.fulfillsDueDateHint')}
            value={fulfilledField.value !== null}
            onChange={isFulfilled =>
              fulfilledField.onChange(isFulfilled ? dueDate : null)
            }
          />
        </RowGroup>
      )}
      <ControlledTextField
        control={control}
        name="notes"
        label={t('service.notes')}
        placeholder={t('service.notesPlaceholder')}
        multiline
      />
    </>
  );
}
