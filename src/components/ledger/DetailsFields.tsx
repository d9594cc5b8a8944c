import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DetailsFormValues } from '../../services/ledger/ledgerForms';
import { ControlledTextField } from '../form';
import { ControlledAmountField } from '../money/ControlledAmountField';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { Section } from '../ui';
import { ControlledMonthField } from './ControlledMonthField';
import { RedactedPhotoField } from './RedactedPhotoField';

/** Requires a `FormProvider` whose values include `DetailsFormValues`. `children` follow the payer's fields. */
export function DetailsFields({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('ledger');
  const { control } = useFormContext<DetailsFormValues>();
  return (
    <>
      <ControlledTextField
        control={control}
        name="payerName"
        label={t('form.payerName')}
        placeholder={t('form.payerNamePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledUnitField control={control} name="unit" />
      {children}
      <Section title={t('form.trackedMonths')} />
      <ControlledMonthField
        control={control}
        name="startMonth"
        label={t('form.startMonth')}
        hint={t('form.startMonthHint')}
      />
      <ControlledMonthField
        control={control}
        name="endMonth"
        label={t('form.endMonth')}
        placeholder={t('form.noEndMonth')}
        isClearable
      />
      <Section title={t('form.beforeStart')} />
      <ControlledAmountField
        control={control}
        name="openingBalance"
        label={t('openingBalance')}
        hint={t('form.openingBalanceHint')}
        placeholder="0"
      />
      <RedactedPhotoField
        control={control}
        name="photo"
        label={t('form.oldRecordsPhoto')}
      />
    </>
  );
}
