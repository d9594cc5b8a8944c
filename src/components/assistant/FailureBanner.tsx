import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/app/useAccount';
import { ApiError, NO_RESPONSE_STATUS } from '../../services/api/apiError';
import { Banner } from '../ui';

interface FailureBannerProps {
  error: unknown;
  onRetry(): void;
}

export function FailureBanner({ error, onRetry }: FailureBannerProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useStore(useAccount().sender.store, state => state.isOnline);
  const hasServerMessage =
    error instanceof ApiError && error.status !== NO_RESPONSE_STATUS;
  return (
    <Banner
      isInline
      tone="danger"
      icon={CircleAlert}
      message={
        hasServerMessage
          ? error.message
          : t(isOnline ? 'unavailable' : 'offline')
      }
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
