import type { Subscription } from '@siteroll/core/contracts/subscriptions';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import {
  countTrialDaysLeft,
  LAPSE_WARNING_DAYS,
  TRIAL_DAYS,
} from '@siteroll/core/sites/subscriptionStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import {
  getPlanStatus,
  type PlanStatus,
} from '../../services/subscription/planStatus';
import { spacing, type Tone } from '../../theme';
import { Badge, BadgeRow, Card, ProgressBar, Text } from '../ui';

const statusTones: Record<PlanStatus['kind'], Tone> = {
  trial: 'brand',
  renewing: 'brand',
  changing: 'brand',
  granted: 'brand',
  cancelled: 'caution',
  lapsed: 'caution',
  gracePeriod: 'danger',
  suspended: 'danger',
};

export function PlanStatusCard({
  subscription,
}: {
  subscription: Subscription | null;
}) {
  const { t } = useTranslation('subscription');
  const site = useSite();
  const today = useToday();
  const { kind, periodEndsAt } = getPlanStatus(site, subscription);
  const trialDayCount = countTrialDaysLeft(site.trialEndsAt, new Date());
  const isTrialEnding = kind === 'trial' && trialDayCount <= LAPSE_WARNING_DAYS;
  const tone = isTrialEnding ? 'caution' : statusTones[kind];
  const values = {
    count: trialDayCount,
    date: formatDay(getCalendarDate(periodEndsAt, site.timeZone), today),
    planTitle: subscription ? t(`planTitles.${subscription.plan}`) : '',
    renewalPlanTitle: subscription
      ? t(`planTitles.${subscription.renewalPlan}`)
      : '',
  };

  return (
    <Card style={styles.card}>
      <BadgeRow>
        <Badge tone={tone} label={t(`status.${kind}.badge`)} />
        {subscription?.isSandbox && site.subPlan !== null && (
          <Badge label={t('sandbox')} />
        )}
      </BadgeRow>
      <View style={styles.summary}>
        <Text variant="display">{t(`status.${kind}.title`, values)}</Text>
        <Text tone="secondary">{t(`status.${kind}.message`, values)}</Text>
      </View>
      {kind === 'trial' && (
        <ProgressBar
          label={t('trialProgress')}
          value={trialDayCount}
          maximum={TRIAL_DAYS}
          tone={tone}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  summary: { gap: spacing.xs },
});
