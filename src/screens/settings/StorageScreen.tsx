import { siteRoutes } from '@siteroll/core/contracts/sites';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StorageBreakdown } from '../../components/settings/StorageBreakdown';
import { QueryFallback } from '../../components/site/QueryFallback';
import { Button, Screen, useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../hooks/app/useAccount';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { getQueryStatus } from '../../hooks/data/queryStatus';
import { formatByteSize } from '../../i18n/formatters';
import { ACCOUNT_SCOPE } from '../../services/cache/queryKeys';
import {
  measureStorage,
  type StorageUsage,
} from '../../services/storage/measureStorage';

export function StorageScreen() {
  const { t } = useTranslation('settings');
  const device = useDevice();
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const usageQuery = useQuery({
    queryKey: [account.userId, ACCOUNT_SCOPE, 'storageUsage'],
    queryFn: () => measureStorage(device, account),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const clearing = useMutation({
    mutationFn: account.clearCache,
    onSuccess() {
      showToast({ message: t('storage.cleared') });
      // Persists the site list again, without which no site opens offline.
      account.queryClient.setQueriesData(
        {
          queryKey: [
            account.userId,
            ACCOUNT_SCOPE,
            { path: siteRoutes.list.path },
          ],
        },
        (siteList: unknown) => siteList,
      );
      void usageQuery.refetch();
    },
    onError: useErrorToast(),
  });
  const usage = usageQuery.data;

  async function handleClear({ cachedFiles, cachedRecords }: StorageUsage) {
    const isConfirmed = await confirm({
      title: t('storage.confirmTitle', {
        size: formatByteSize(cachedFiles + cachedRecords),
      }),
      message: t('storage.confirmMessage'),
      confirmLabel: t('storage.clear'),
    });
    if (isConfirmed) {
      clearing.mutate();
    }
  }

  return (
    <Screen
      title={t('storage.title')}
      footer={
        usage && (
          <Button
            variant="secondary"
            label={t('storage.clear')}
            isLoading={clearing.isPending}
            onPress={() => handleClear(usage)}
          />
        )
      }
    >
      {usage ? (
        <StorageBreakdown usage={usage} />
      ) : (
        <QueryFallback query={getQueryStatus(usageQuery)} />
      )}
    </Screen>
  );
}
