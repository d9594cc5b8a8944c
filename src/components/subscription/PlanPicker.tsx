import type { Plan } from '@siteroll/core/subscriptions/products';
import { getYearlySavingPercent } from '@siteroll/core/subscriptions/yearlySaving';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { useProducts } from '../../hooks/subscription/useProducts';
import { spacing } from '../../theme';
import { Banner, LoadingState, Section } from '../ui';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  productQuery: ReturnType<typeof useProducts>;
  currentPlan?: Plan;
  value: Plan;
  onChange(plan: Plan): void;
}

export function PlanPicker({
  productQuery: { products, isLoading, refetch },
  currentPlan,
  value,
  onChange,
}: PlanPickerProps) {
  const { t } = useTranslation(['subscription', 'common']);
  if (isLoading) {
    return <LoadingState />;
  }
  if (products.length === 0) {
    return (
      <Banner
        isInline
        tone="danger"
        message={t('pricesFailed')}
        action={{ label: t('common:actions.retry'), onPress: () => refetch() }}
      />
    );
  }

  const title = t(currentPlan ? 'changePlan' : 'choosePlan');
  const monthly = products.find(product => product.plan === 'monthly');
  const yearly = products.find(product => product.plan === 'yearly');
  const savingPercent =
    monthly && yearly ? getYearlySavingPercent(monthly.price, yearly.price) : 0;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {products.map(product => (
          <PlanOption
            key={product.plan}
            product={product}
            savingPercent={product === yearly ? savingPercent : 0}
            isCurrent={product.plan === currentPlan}
            isSelected={product.plan === value}
            onPress={() => onChange(product.plan)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
