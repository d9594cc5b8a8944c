import {
  serviceFieldsSchema,
  type ServiceEntry,
  type ServiceFields,
} from '@siteroll/core/contracts/serviceEntries';
import { useTranslation } from 'react-i18next';
import { useServiceActions } from '../../hooks/maintenance/useServiceActions';
import { useToday } from '../../hooks/sites/useSite';
import { ControlledTextField, FormSheet, useZodForm } from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { useToast } from '../ui';
import { ServiceInputs } from './ServiceInputs';

interface ServiceEntrySheetProps {
  entry?: ServiceEntry;
  onClose(): void;
}

/** Edits `entry`, or logs a service with no schedule when it is absent. */
export function ServiceEntrySheet({ entry, onClose }: ServiceEntrySheetProps) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const showToast = useToast();
  const { logService, updateService } = useServiceActions();
  const form = useZodForm(
    serviceFieldsSchema,
    entry ?? {
      title: '',
      notes: '',
      unit: null,
      servicedAt: today,
      fulfilledDueDate: null,
    },
  );
  const { control } = form;

  async function handleSubmit(fields: ServiceFields) {
    if (entry) {
      await updateService(entry, fields);
    } else {
      await logService(fields);
      showToast({ message: t('service.logged') });
    }
  }

  return (
    <FormSheet
      form={form}
      title={entry ? t('service.editTitle') : t('service.unscheduled')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('service.name')}
        placeholder={t('service.namePlaceholder')}
      />
      <ControlledUnitField control={control} name="unit" />
      <ServiceInputs
        control={control}
        dueDate={entry?.scheduleId ? entry.fulfilledDueDate : null}
      />
    </FormSheet>
  );
}
