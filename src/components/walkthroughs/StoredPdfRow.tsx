import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { useShareStoredPdf } from '../../hooks/walkthroughs/useWalkthroughPdf';
import { formatDayAndTime } from '../../i18n/formatters';
import { Button, Row, RowGroup } from '../ui';

interface StoredPdfRowProps {
  walkthrough: Walkthrough;
  storedAt: string;
}

export function StoredPdfRow({ walkthrough, storedAt }: StoredPdfRowProps) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const { timeZone } = useSite();
  const today = useToday();
  const shareMutation = useShareStoredPdf(walkthrough, storedAt);
  return (
    <RowGroup>
      <Row
        icon={FileText}
        tone="info"
        title={t('pdf.stored')}
        subtitle={t('pdf.storedAt', {
          time: formatDayAndTime(storedAt, timeZone, today),
        })}
        trailingControl={
          <Button
            isCompact
            variant="secondary"
            label={t('common:actions.share')}
            isLoading={shareMutation.isPending}
            onPress={shareMutation.mutate}
          />
        }
      />
    </RowGroup>
  );
}
