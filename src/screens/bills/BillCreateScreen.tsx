import { useTranslation } from 'react-i18next';
import { BillForm } from '../../components/bills/BillForm';
import { useBillActions } from '../../hooks/bills/useBillActions';

export function BillCreateScreen() {
  const { t } = useTranslation('bills');
  const { createBill } = useBillActions();
  return <BillForm title={t('createTitle')} onSubmit={createBill} />;
}
