import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAppNavigation } from '../../navigation/routes';
import { Row, RowGroup } from '../ui';

export function SessionSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useAppNavigation();
  const { signOut, signOutEverywhere } = useSignOut();
  const showError = useErrorToast();
  const revocation = useMutation({
    mutationFn: signOutEverywhere,
    onError: showError,
  });
  return (
    <RowGroup>
      <Row
        icon={LogOut}
        tone="neutral"
        title={t('auth:signOut.confirm')}
        hasChevron={false}
        onPress={() => signOut().catch(showError)}
      />
      <Row
        icon={MonitorSmartphone}
        tone="neutral"
        title={t('signOutEverywhere.title')}
        subtitle={t('signOutEverywhere.subtitle')}
        hasChevron={false}
        isDisabled={revocation.isPending}
        onPress={revocation.mutate}
      />
      <Row
        icon={UserRoundX}
        titleTone="danger"
        title={t('deleteAccount.title')}
        subtitle={t('deleteAccount.subtitle')}
        onPress={() => navigation.navigate('AccountDelete')}
      />
    </RowGroup>
  );
}
