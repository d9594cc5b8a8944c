import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillForm } from '../../components/bills/BillForm';
import { ScanPreview } from '../../components/bills/ScanPreview';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ErrorState, LoadingState } from '../../components/ui';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import { useBillActions } from '../../hooks/bills/useBillActions';
import { useBillScan } from '../../hooks/bills/useBillScan';
import type { ScreenProps } from '../../navigation/routes';

export function BillScanScreen({ route }: ScreenProps<'BillScan'>) {
  const { scan, accountLast4 } = route.params;
  const { t } = useTranslation('bills');
  const describeError = useDescribeError();
  const { createBill } = useBillActions();
  const { fields, error, retryScan } = useBillScan(scan.file);
  const [isManual, setIsManual] = useState(false);

  if (fields || isManual) {
    return (
      <BillForm
        isScanReview
        title={t('scan.reviewTitle')}
        initialValues={{ ...fields, accountLast4 }}
        onSubmit={createBill}
      >
        <ScanPreview scan={scan} />
      </BillForm>
    );
  }
  return (
    <SiteScreen
      title={t('scan.reviewTitle')}
      layout="fixed"
      footer={
        <Button
          variant="secondary"
          label={t('scan.skip')}
          onPress={() => setIsManual(true)}
        />
      }
    >
      {error ? (
        <ErrorState
          title={t('scan.failed')}
          message={describeError(error).message}
          onRetry={retryScan}
        />
      ) : (
        <LoadingState message={t('scan.progress')} />
      )}
    </SiteScreen>
  );
}
