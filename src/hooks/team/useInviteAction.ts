import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../sites/usePermission';

/** Opens Team, after `closeSheet` if given. Undefined when the user may not invite. */
export function useInviteAction(closeSheet?: () => void): Action | undefined {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();

  function openTeam() {
    closeSheet?.();
    navigation.navigate('Team');
  }

  return usePermission('site', 'manage')
    ? { icon: UserPlus, label: t('invite.shortcut'), onPress: openTeam }
    : undefined;
}
