import {
  SHORTEST_MONTH_DAYS,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TermsFormValues } from '../../services/ledger/ledgerForms';
import { spacing } from '../../theme';
import {
  ControlledIntegerField,
  ControlledSwitchRow,
  ControlledTextField,
} from '../form';
import { ControlledAmountField } from '../money/ControlledAmountField';
import { RowGroup } from '../ui';
import { FeeExample } from './FeeExample';

/** Requires a `FormProvider` whose values include `TermsFormValues`. */
export function TermsFields({ firstMonth }: { firstMonth: CalendarMonth }) {
  const { t } = useTranslation('ledger');
  const { control } = useFormContext<TermsFormValues>();
  const [dueDay, hasLateRule] = useWatch({
    control,
    name: ['dueDay', 'hasLateRule'],
  });
  const columnProps = { control, style: styles.column };
  return (
    <>
      <View style={styles.row}>
        <ControlledAmountField
          {...columnProps}
          name="monthlyAmount"
          label={t('terms.monthlyAmount')}
        />
        <ControlledIntegerField
          {...columnProps}
          name="dueDay"
          label={t('terms.dueDay')}
          hint={
            dueDay > SHORTEST_MONTH_DAYS ? t('terms.dueDayHint') : undefined
          }
          selectTextOnFocus
        />
      </View>
      <RowGroup>
        <ControlledSwitchRow
          control={control}
          name="hasLateRule"
          icon={ClockAlert}
          tone="caution"
          title={t('rule.enable')}
          subtitle={t('rule.enableHint')}
        />
      </RowGroup>
      {hasLateRule && (
        <>
          <View style={styles.row}>
            <ControlledIntegerField
              {...columnProps}
              name="lateRule.graceDays"
              label={t('rule.graceDays')}
              selectTextOnFocus
            />
            <ControlledAmountField
              {...columnProps}
              name="lateRule.flatFee"
              label={t('rule.flatFee')}
              placeholder="0"
            />
          </View>
          <View style={styles.row}>
            <ControlledTextField
              {...columnProps}
              name="lateRule.percent"
              label={t('rule.percent')}
              inputMode="decimal"
              placeholder="0"
              suffix="%"
            />
            <ControlledAmountField
              {...columnProps}
              name="lateRule.maxFee"
              label={t('rule.maxFee')}
              placeholder={t('rule.noMaximum')}
            />
          </View>
          <FeeExample month={firstMonth} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
