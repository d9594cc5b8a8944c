import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

export function NoAccessScreen() {
  const { t } = useTranslation('site');
  return (
    <Screen layout="fixed">
      <EmptyState
        icon={Lock}
        title={t('noAccess.title')}
        message={t('noAccess.message')}
      />
    </Screen>
  );
}
