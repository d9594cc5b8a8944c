import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useExportPdf } from '../../hooks/walkthroughs/useWalkthroughPdf';
import { ShareProgress } from '../photos/ShareProgress';
import { Banner, Button, ButtonRow } from '../ui';

interface ExportActionsProps {
  walkthrough: Walkthrough;
  onContinue?(): void;
}

export function ExportActions({ walkthrough, onContinue }: ExportActionsProps) {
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
      <ButtonRow>
        {onContinue && (
          <Button
            variant="secondary"
            icon={Mic}
            label={t('writeUp.recordMore')}
            onPress={onContinue}
          />
        )}
        <Button icon={Share} label={t('pdf.export')} onPress={exportPdf} />
      </ButtonRow>
    </>
  );
}
