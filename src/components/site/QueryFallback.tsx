import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import type { QueryStatus } from '../../hooks/data/queryStatus';
import { hasStatus } from '../../services/api/apiError';
import { EmptyState, ErrorState, LoadingState } from '../ui';

interface QueryFallbackProps {
  query: QueryStatus;
  /** The empty state of a list. The default is that of a missing record. */
  children?: ReactNode;
}

/** What a screen shows while its query has nothing: the loading, failed or empty state. */
export function QueryFallback({ query, children }: QueryFallbackProps) {
  const { t } = useTranslation('site');
  const describeError = useDescribeError();
  if (query.isLoading) {
    return <LoadingState />;
  }
  if (query.error && !hasStatus(query.error, 404)) {
    return (
      <ErrorState
        message={describeError(query.error).message}
        onRetry={() => query.refetch()}
      />
    );
  }
  return (
    children ?? (
      <EmptyState
        icon={SearchX}
        title={t('missing.title')}
        message={t('missing.message')}
      />
    )
  );
}
