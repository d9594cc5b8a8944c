import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/form';
import { DetailsFields } from '../../components/ledger/DetailsFields';
import { TermsFields } from '../../components/ledger/TermsFields';
import { FormScreen } from '../../components/site/FormScreen';
import { useLedgerActions } from '../../hooks/ledger/useLedgerActions';
import { useUploadLedgerPhoto } from '../../hooks/ledger/useUploadLedgerPhoto';
import { useToday } from '../../hooks/sites/useSite';
import {
  buildTermsFormValues,
  newLedgerFormSchema,
} from '../../services/ledger/ledgerForms';

export function LedgerCreateScreen() {
  const { t } = useTranslation('ledger');
  const { createLedger } = useLedgerActions();
  const uploadPhoto = useUploadLedgerPhoto();
  const form = useZodForm(newLedgerFormSchema, {
    ...buildTermsFormValues(),
    payerName: '',
    unit: null,
    startMonth: getCalendarMonth(useToday()),
    endMonth: null,
    openingBalance: '',
    photo: null,
  });
  const startMonth = useWatch({ control: form.control, name: 'startMonth' });

  return (
    <FormScreen
      form={form}
      title={t('form.createTitle')}
      onSubmit={async ({ photo, ...fields }) => {
        const oldRecordPhotoId = await uploadPhoto(photo, 'oldRecords', fields);
        await createLedger({ ...fields, oldRecordPhotoId });
      }}
    >
      <FormProvider {...form}>
        <DetailsFields>
          <TermsFields firstMonth={startMonth} />
        </DetailsFields>
      </FormProvider>
    </FormScreen>
  );
}
