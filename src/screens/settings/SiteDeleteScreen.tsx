import { useTranslation } from 'react-i18next';
import { DeletionForm } from '../../components/settings/DeletionForm';
import { PaidPlanRow } from '../../components/settings/PaidPlanRow';
import { Row, useToast } from '../../components/ui';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useSiteList } from '../../hooks/sites/useSite';
import { tiles } from '../../modules/tiles';
import type { ScreenProps } from '../../navigation/routes';

export function SiteDeleteScreen({
  navigation,
  route,
}: ScreenProps<'SiteDelete'>) {
  const { t } = useTranslation('settings');
  const { siteId, siteName: name } = route.params;
  const { sites } = useSiteList();
  const { deleteSite } = useAccountActions();
  const showToast = useToast();
  const hasPlan = sites.some(
    site => site.id === siteId && site.subPlan !== null,
  );

  async function handleDelete() {
    await deleteSite(siteId);
    navigation.popTo('Home');
    showToast({ message: t('deleteSite.done', { name }) });
  }

  return (
    <DeletionForm
      title={t('deleteSite.title')}
      heading={t('deleteSite.heading', { name })}
      name={name}
      submitLabel={t('deleteSite.submit')}
      onDelete={handleDelete}
    >
      <Row
        icon={tiles.photos.icon}
        tone="danger"
        title={t('deleteSite.recordsTitle')}
        subtitle={t('deleteSite.recordsMessage')}
      />
      <Row
        icon={tiles.team.icon}
        tone="danger"
        title={t('deleteSite.teamTitle')}
        subtitle={t('deleteSite.teamMessage')}
      />
      {hasPlan && <PaidPlanRow />}
      <Row
        icon={tiles.export.icon}
        title={t('deleteSite.exportTitle')}
        subtitle={t('deleteSite.exportMessage')}
        onPress={() => navigation.navigate('Export')}
      />
    </DeletionForm>
  );
}
