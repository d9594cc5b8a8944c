import {
  countDaysUntilLapse,
  LAPSE_WARNING_DAYS,
} from '@siteroll/core/sites/subscriptionStatus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useSite } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../ui';

/** Warns the owner in the last week of a trial, or of a plan that will not renew. */
export function PlanEndingBanner() {
  const { t } = useTranslation(['subscription', 'home']);
  const navigation = useAppNavigation();
  const site = useSite();
  const dayCount = countDaysUntilLapse(site, new Date());
  const isEnding =
    site.subStatus !== 'lapsed' && dayCount <= LAPSE_WARNING_DAYS;
  if (site.role !== 'owner' || !isEnding) {
    return null;
  }
  return (
    <Banner
      isInline
      icon={Hourglass}
      message={t(
        site.subStatus === 'trial' ? 'home:trial.warning' : 'endingWarning',
        { count: dayCount },
      )}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
