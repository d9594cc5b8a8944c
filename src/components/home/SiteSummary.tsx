import {
  countTrialDaysLeft,
  LAPSE_WARNING_DAYS,
} from '@siteroll/core/sites/subscriptionStatus';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDescribeSite } from '../../hooks/sites/useDescribeSite';
import { useSite } from '../../hooks/sites/useSite';
import { usePendingPurchase } from '../../hooks/subscription/usePendingPurchase';
import { useAppNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { PlanEndingBanner } from '../subscription/PlanEndingBanner';
import { Badge, getFeedbackStyle, Text } from '../ui';

/** The site's kind, unit count and trial status. */
export function SiteSummary() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const site = useSite();
  const describeSite = useDescribeSite();
  usePendingPurchase();
  const isOwner = site.role === 'owner';
  const isOnTrial = site.subStatus === 'trial';
  const dayCount = countTrialDaysLeft(site.trialEndsAt, new Date());
  const isTrialEnding = isOnTrial && dayCount <= LAPSE_WARNING_DAYS;
  const openSubscription = () => navigation.navigate('Subscription');
  const badge = isOnTrial && (
    <Badge
      tone={isTrialEnding ? 'caution' : 'brand'}
      label={t('trial.badge', { count: dayCount })}
    />
  );

  return (
    <>
      <View style={styles.summary}>
        <Text variant="caption" tone="secondary">
          {describeSite(site)}
        </Text>
        {isOnTrial && isOwner ? (
          <Pressable
            role="button"
            onPress={openSubscription}
            style={({ pressed }) => [
              styles.badgeTarget,
              getFeedbackStyle(pressed),
            ]}
          >
            {badge}
          </Pressable>
        ) : (
          badge
        )}
      </View>
      <PlanEndingBanner />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the extra height of the badge's touch target.
  summary: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  badgeTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
