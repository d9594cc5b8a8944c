import { useTranslation } from 'react-i18next';
import { SopForm } from '../../components/sops/SopForm';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { useSop } from '../../hooks/sops/useSops';
import type { ScreenProps } from '../../navigation/routes';

export function SopCreateScreen() {
  return <SopForm />;
}

export function SopEditScreen({ route }: ScreenProps<'SopEdit'>) {
  const { t } = useTranslation('sops');
  const query = useSop(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('editTitle')}>
      {sop => <SopForm sop={sop} />}
    </RecordFormLoader>
  );
}
