import { useTranslation } from 'react-i18next';
import { tiles } from '../../modules/tiles';
import { Row } from '../ui';

export function PaidPlanRow() {
  const { t } = useTranslation('settings');
  return (
    <Row
      icon={tiles.subscription.icon}
      tone="caution"
      title={t('deletion.planTitle')}
      subtitle={t('deletion.planMessage')}
    />
  );
}
