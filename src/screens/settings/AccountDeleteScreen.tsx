import House from 'lucide-react-native/icons/house';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { DeletionForm } from '../../components/settings/DeletionForm';
import { PaidPlanRow } from '../../components/settings/PaidPlanRow';
import { QueryFallback } from '../../components/site/QueryFallback';
import { Row, Screen, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/app/useAccount';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useSiteList } from '../../hooks/sites/useSite';
import { joinDetails } from '../../i18n/formatters';
import { tiles } from '../../modules/tiles';

export function AccountDeleteScreen() {
  const { t } = useTranslation('settings');
  const { email } = useAccount().user;
  const siteList = useSiteList();
  const { deleteAccount } = useAccountActions();
  const showToast = useToast();
  const ownedSites = siteList.sites.filter(site => site.role === 'owner');

  async function handleDelete() {
    await deleteAccount();
    showToast({ message: t('deleteAccount.done') });
  }

  // The form must name the sites that it deletes.
  if (siteList.isLoading || siteList.error) {
    return (
      <Screen title={t('deleteAccount.title')} layout="fixed">
        <QueryFallback query={siteList} />
      </Screen>
    );
  }

  return (
    <DeletionForm
      title={t('deleteAccount.title')}
      heading={t('deleteAccount.heading')}
      name={email}
      submitLabel={t('deleteAccount.submit')}
      onDelete={handleDelete}
    >
      {ownedSites.length > 0 && (
        <Row
          icon={House}
          tone="danger"
          title={t('deleteAccount.sitesTitle', { count: ownedSites.length })}
          subtitle={joinDetails(ownedSites.map(site => site.name))}
        />
      )}
      <Row
        icon={UserRoundX}
        tone="danger"
        title={t('deleteAccount.personalTitle')}
        subtitle={t('deleteAccount.personalMessage')}
      />
      {ownedSites.some(site => site.subPlan !== null) && <PaidPlanRow />}
      <Row
        icon={tiles.team.icon}
        tone="neutral"
        title={t('deleteAccount.teamTitle')}
        subtitle={t('deleteAccount.teamMessage')}
      />
    </DeletionForm>
  );
}
