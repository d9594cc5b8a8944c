import { useMutation } from '@tanstack/react-query';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../hooks/app/useAccount';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useSiteList } from '../../hooks/sites/useSite';
import { getFirstName } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { IntroductionPrompt } from '../guide/IntroductionPrompt';
import { QueryFallback } from '../site/QueryFallback';
import { SyncBanner } from '../site/SiteBanner';
import { EmptyState, Screen, TextButton } from '../ui';
import { SettingsButton } from './SettingsButton';

function OwnerWelcome() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { user } = useAccount();
  return (
    <EmptyState
      icon={HousePlus}
      tone="brand"
      title={t('welcome.ownerTitle', { name: getFirstName(user.displayName) })}
      message={t('welcome.ownerMessage')}
      action={{
        label: t('welcome.createSite'),
        icon: Plus,
        onPress: () => navigation.navigate('SiteCreate'),
      }}
    />
  );
}

function MemberWelcome() {
  const { t } = useTranslation('home');
  const { shareSheet } = useDevice();
  const { email } = useAccount().user;
  const { refetch } = useSiteList();
  const refresh = useMutation({ mutationFn: () => refetch() });
  const showError = useErrorToast();
  const shareAddress = () =>
    shareSheet
      .shareContent({ text: t('welcome.shareText', { email }) })
      .catch(showError);
  return (
    <EmptyState
      icon={MailOpen}
      tone="brand"
      title={t('welcome.memberTitle')}
      message={t('welcome.memberMessage', { email })}
      action={{
        label: t('welcome.shareAddress'),
        icon: Share,
        onPress: shareAddress,
      }}
    >
      <TextButton
        label={t('welcome.checkAgain')}
        isDisabled={refresh.isPending}
        onPress={refresh.mutate}
      />
    </EmptyState>
  );
}

/** Home while the site list is loading, has failed or is empty. */
export function EmptyHome() {
  const { t } = useTranslation();
  const siteList = useSiteList();
  const { accountType } = useAccount().user;
  return (
    <Screen
      layout="fixed"
      title={t('appName')}
      headerRight={<SettingsButton />}
      banner={<SyncBanner />}
    >
      <QueryFallback query={siteList}>
        {accountType === 'owner' ? <OwnerWelcome /> : <MemberWelcome />}
        <IntroductionPrompt style={styles.introduction} />
      </QueryFallback>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { margin: spacing.lg } });
