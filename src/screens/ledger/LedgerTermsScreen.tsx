import {
  addCalendarMonths,
  getCalendarMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { getTerms } from '@siteroll/core/ledger/terms';
import {
  clampMonth,
  isTrackedMonth,
} from '@siteroll/core/ledger/trackedMonths';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/form';
import { ControlledMonthField } from '../../components/ledger/ControlledMonthField';
import { TermsFields } from '../../components/ledger/TermsFields';
import { FormScreen } from '../../components/site/FormScreen';
import { Text } from '../../components/ui';
import { useLedgerActions } from '../../hooks/ledger/useLedgerActions';
import { useToday } from '../../hooks/sites/useSite';
import {
  buildTermsFormValues,
  termsFormSchema,
} from '../../services/ledger/ledgerForms';
import type { LedgerScreenProps } from './withLedger';

export function LedgerTermsScreen({
  ledger,
  route,
}: LedgerScreenProps<'LedgerTerms'>) {
  const { t } = useTranslation('ledger');
  const { changeTerms } = useLedgerActions();
  const nextMonth = addCalendarMonths(getCalendarMonth(useToday()), 1);

  function buildFormValues(fromMonth: CalendarMonth) {
    return { ...buildTermsFormValues(getTerms(ledger, fromMonth)), fromMonth };
  }

  const form = useZodForm(
    termsFormSchema,
    buildFormValues(route.params.fromMonth ?? clampMonth(ledger, nextMonth)),
  );
  const firstMonth = useWatch({ control: form.control, name: 'fromMonth' });

  /** Unedited fields show the terms of the chosen month, so that saving changes only what the user typed. */
  function showTermsOfMonth(month: CalendarMonth) {
    form.reset(buildFormValues(month), { keepDirtyValues: true });
  }

  return (
    <FormScreen
      form={form}
      title={t('terms.change')}
      onSubmit={({ fromMonth, ...terms }) =>
        changeTerms(ledger, fromMonth, terms)
      }
    >
      <Text variant="title">{ledger.payerName}</Text>
      <ControlledMonthField
        control={form.control}
        name="fromMonth"
        label={t('terms.fromMonth')}
        hint={t('terms.fromMonthHint')}
        isSelectable={month => isTrackedMonth(ledger, month)}
        onSelect={showTermsOfMonth}
      />
      <FormProvider {...form}>
        <TermsFields firstMonth={firstMonth} />
      </FormProvider>
    </FormScreen>
  );
}
