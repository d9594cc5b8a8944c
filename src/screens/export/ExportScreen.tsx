import { exportRoutes } from '@siteroll/core/contracts/export';
import { useTranslation } from 'react-i18next';
import { ExportContents } from '../../components/export/ExportContents';
import { ExportControls } from '../../components/export/ExportControls';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Banner } from '../../components/ui';
import { useApiQuery } from '../../hooks/data/useApiQuery';
import { useOutboxEntries } from '../../hooks/outbox/useOutboxEntries';
import { useSite } from '../../hooks/sites/useSite';

export function ExportScreen() {
  const { t } = useTranslation('siteExport');
  const siteId = useSite().id;
  const summaryQuery = useApiQuery(exportRoutes.getSummary);
  const summary = summaryQuery.data;
  const unsentCount = useOutboxEntries().filter(
    ({ change }) => change.siteId === siteId,
  ).length;
  return (
    <SiteScreen
      title={t('title')}
      footer={
        summary && (
          <ExportControls estimatedByteCount={summary.estimatedByteCount} />
        )
      }
    >
      {summary ? (
        <ExportContents summary={summary} />
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
      {unsentCount > 0 && (
        <Banner isInline message={t('unsent', { count: unsentCount })} />
      )}
    </SiteScreen>
  );
}
