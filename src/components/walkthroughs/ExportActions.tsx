import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useExportPdf } from '../../hooks/walkthroughs/useWalkthroughPdf';
import { ShareProgress } from '../photos/ShareProgress';
import { Banner, Button } from '../ui';

export function ExportActions({ walkthrough }: { walkthrough: Walkthrough }) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const { progress, failedIds, exportPdf, abortShare } =
    useExportPdf(walkthrough);

  if (progress) {
    return (
      <>
        <ShareProgress {...progress} />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={abortShare}
        />
      </>
    );
  }
  return (
    <>
      {failedIds.length > 0 && (
        <Banner
          isInline
          tone="danger"
          message={t('pdf.loadFailure', { count: failedIds.length })}
          action={{
            label: t('pdf.exportAnyway'),
            onPress: () => exportPdf(failedIds),
          }}
        />
      )}
      <Button icon={Share} label={t('pdf.export')} onPress={exportPdf} />
    </>
  );
}
