import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getChangedFields, useZodForm } from '../../components/form';
import { DetailsFields } from '../../components/ledger/DetailsFields';
import { FormScreen } from '../../components/site/FormScreen';
import { useLedgerActions } from '../../hooks/ledger/useLedgerActions';
import { useUploadLedgerPhoto } from '../../hooks/ledger/useUploadLedgerPhoto';
import {
  createDetailsFormSchema,
  formatAmountInput,
} from '../../services/ledger/ledgerForms';
import type { LedgerScreenProps } from './withLedger';

export function LedgerEditScreen({ ledger }: LedgerScreenProps<'LedgerEdit'>) {
  const { t } = useTranslation('ledger');
  const { updateLedger } = useLedgerActions();
  const uploadPhoto = useUploadLedgerPhoto();
  // Fields that another phone changes while this form is open must not be sent back.
  const [initialLedger] = useState(ledger);
  const form = useZodForm(createDetailsFormSchema(ledger), {
    payerName: ledger.payerName,
    unit: ledger.unit,
    startMonth: ledger.startMonth,
    endMonth: ledger.endMonth,
    openingBalance: formatAmountInput(ledger.openingBalance),
    photo: ledger.oldRecordPhotoId,
  });

  return (
    <FormScreen
      form={form}
      title={t('form.editTitle')}
      onSubmit={async ({ photo, ...fields }) => {
        const oldRecordPhotoId = await uploadPhoto(photo, 'oldRecords', fields);
        await updateLedger(
          ledger,
          getChangedFields(initialLedger, { ...fields, oldRecordPhotoId }),
        );
      }}
    >
      <FormProvider {...form}>
        <DetailsFields />
      </FormProvider>
    </FormScreen>
  );
}
