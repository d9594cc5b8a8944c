import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../ui';

export function SettingsButton() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      tone="neutral"
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
