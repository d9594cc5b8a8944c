import type { Subscription } from '@siteroll/core/contracts/subscriptions';
import type { Plan } from '@siteroll/core/subscriptions/products';
import { isBillableState } from '@siteroll/core/subscriptions/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Billing } from '../../device/billing';
import { useProducts } from '../../hooks/subscription/useProducts';
import { usePurchaseActions } from '../../hooks/subscription/usePurchaseActions';
import { Banner, Button, Text } from '../ui';
import { ManageInStoreRow } from './ManageInStoreRow';
import { PlanFeatures } from './PlanFeatures';
import { PlanPicker } from './PlanPicker';
import { PlanStatusCard } from './PlanStatusCard';
import { SubscriptionLayout } from './SubscriptionLayout';

interface PurchaseViewProps {
  billing: Billing;
  subscription: Subscription | null;
}

export function PurchaseView({ billing, subscription }: PurchaseViewProps) {
  const { t } = useTranslation('subscription');
  const productQuery = useProducts(billing);
  const { purchase, restore, notice } = usePurchaseActions(billing);
  const [chosenPlan, setChosenPlan] = useState<Plan>();

  const isBillable =
    subscription !== null && isBillableState(subscription.state);
  // A failed or paused payment is resolved in the store, not with another purchase.
  const canPurchase = !isBillable || subscription.state === 'renewing';
  const currentPlan = isBillable ? subscription.renewalPlan : undefined;
  const selectedPlan = chosenPlan ?? currentPlan ?? 'yearly';
  const offeredProduct =
    canPurchase &&
    !notice?.isAwaitingConfirmation &&
    selectedPlan !== currentPlan &&
    productQuery.products.find(product => product.plan === selectedPlan);

  const footer = (notice || offeredProduct) && (
    <>
      {notice && (
        <Banner isInline message={notice.message} tone={notice.tone} />
      )}
      {offeredProduct && (
        <>
          <Text variant="caption" tone="secondary" align="center">
            {t('terms')}
          </Text>
          <Button
            label={t(currentPlan ? 'switchPlan' : 'subscribe', {
              price: offeredProduct.displayPrice,
              period: t(`periods.${selectedPlan}`),
            })}
            isLoading={purchase.isPending}
            isDisabled={restore.isPending}
            onPress={() => purchase.mutate(selectedPlan)}
          />
        </>
      )}
    </>
  );

  return (
    <SubscriptionLayout footer={footer}>
      <PlanStatusCard subscription={subscription} />
      {subscription && <ManageInStoreRow store={subscription.store} />}
      {canPurchase && (
        <PlanPicker
          productQuery={productQuery}
          currentPlan={currentPlan}
          value={selectedPlan}
          onChange={setChosenPlan}
        />
      )}
      <PlanFeatures />
      <Button
        variant="secondary"
        label={t('restore')}
        isLoading={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </SubscriptionLayout>
  );
}
