import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/site/QueryFallback';
import { ManageInStoreRow } from '../../components/subscription/ManageInStoreRow';
import { PlanStatusCard } from '../../components/subscription/PlanStatusCard';
import { PurchaseView } from '../../components/subscription/PurchaseView';
import { SubscriptionLayout } from '../../components/subscription/SubscriptionLayout';
import { EmptyState } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useApiQuery } from '../../hooks/data/useApiQuery';

export function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const { billing } = useDevice();
  const planQuery = useApiQuery(subscriptionRoutes.get);
  if (!planQuery.data) {
    return (
      <SubscriptionLayout>
        <QueryFallback query={planQuery} />
      </SubscriptionLayout>
    );
  }

  const { subscription } = planQuery.data;
  if (billing) {
    return <PurchaseView billing={billing} subscription={subscription} />;
  }
  return (
    <SubscriptionLayout>
      <PlanStatusCard subscription={subscription} />
      {subscription && <ManageInStoreRow store={subscription.store} />}
      <EmptyState
        icon={Store}
        title={t('noBilling.title')}
        message={t('noBilling.message')}
      />
    </SubscriptionLayout>
  );
}
