import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import type { DocumentFileQuery } from '../../hooks/documents/useDocumentFile';
import { formatByteSize } from '../../i18n/formatters';
import { ErrorState, LoadingState } from '../ui';

interface DownloadStatusProps {
  query: DocumentFileQuery;
  byteCount: number;
}

export function DownloadStatus({
  query: { error, refetch, receivedByteCount },
  byteCount,
}: DownloadStatusProps) {
  const { t } = useTranslation('documents');
  const describeError = useDescribeError();
  if (error) {
    return (
      <ErrorState
        title={t('notDownloaded')}
        message={describeError(error).message}
        onRetry={() => refetch()}
      />
    );
  }
  const message = t('downloading', {
    received: formatByteSize(receivedByteCount),
    total: formatByteSize(byteCount),
  });
  return <LoadingState message={receivedByteCount > 0 ? message : undefined} />;
}
