import { addCalendarDays } from '@siteroll/core/dates/calendarDate';
import {
  getDateInMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { calculateRuleFee } from '@siteroll/core/ledger/lateFee';
import { isPositiveAmount, sumAmounts } from '@siteroll/core/money/amount';
import Calculator from 'lucide-react-native/icons/calculator';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import {
  parseTermsForm,
  type TermsFormValues,
} from '../../services/ledger/ledgerForms';
import { Banner } from '../ui';

/** The fee that the typed rule would add to `month` if nothing were paid. */
export function FeeExample({ month }: { month: CalendarMonth }) {
  const { t, formatMoney } = useLedgerFormatter();
  const today = useToday();
  const { control } = useFormContext<TermsFormValues>();
  const [monthlyAmount, dueDay, hasLateRule, lateRule] = useWatch({
    control,
    name: ['monthlyAmount', 'dueDay', 'hasLateRule', 'lateRule'],
  });
  const terms = parseTermsForm({
    monthlyAmount,
    dueDay,
    hasLateRule,
    lateRule,
  });
  if (!terms?.lateRule || !isPositiveAmount(terms.monthlyAmount)) {
    return (
      <Banner
        isInline
        tone="neutral"
        icon={Calculator}
        message={t('rule.exampleHint')}
      />
    );
  }
  const dueDate = getDateInMonth(month, terms.dueDay);
  const graceEndDate = addCalendarDays(dueDate, terms.lateRule.graceDays);
  const fee = calculateRuleFee(terms.lateRule, terms.monthlyAmount);
  return (
    <Banner
      isInline
      tone="info"
      icon={Calculator}
      message={t('rule.example', {
        amount: formatMoney(terms.monthlyAmount),
        dueDate: formatShortDay(dueDate, today),
        graceEndDate: formatShortDay(graceEndDate, today),
        fee: formatMoney(fee),
        total: formatMoney(sumAmounts([terms.monthlyAmount, fee])),
      })}
    />
  );
}
