import { useTranslation } from 'react-i18next';
import { BillForm } from '../../components/bills/BillForm';
import { RecordLoader } from '../../components/site/RecordLoader';
import { useBillActions } from '../../hooks/bills/useBillActions';
import { useBill } from '../../hooks/bills/useBills';
import type { ScreenProps } from '../../navigation/routes';

export function BillEditScreen({ route }: ScreenProps<'BillEdit'>) {
  const { t } = useTranslation('bills');
  const { updateBill } = useBillActions();
  return (
    <RecordLoader query={useBill(route.params.id)} title={t('editTitle')}>
      {bill => (
        <BillForm
          title={t('editTitle')}
          initialValues={bill}
          onSubmit={fields => updateBill(bill, fields)}
        />
      )}
    </RecordLoader>
  );
}
