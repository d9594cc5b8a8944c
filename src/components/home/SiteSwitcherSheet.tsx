import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { useDescribeSite } from '../../hooks/sites/useDescribeSite';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSiteList } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import { kindAppearance } from '../sites/kindAppearance';
import { Button, ButtonRow, OptionSheet } from '../ui';

interface SiteSwitcherSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function SiteSwitcherSheet({ isOpen, onClose }: SiteSwitcherSheetProps) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const describeSite = useDescribeSite();
  const { sites, currentSite, selectSite } = useSiteList();
  const canCreate = useAccount().user.accountType === 'owner';
  const canEdit = usePermission('site', 'manage');

  const options = sites.map(site => ({
    ...kindAppearance[site.kind],
    value: site.id,
    label: site.name,
    description: [
      describeSite(site),
      site.role === 'member' && t('switcher.member'),
      site.subStatus === 'lapsed' && t('switcher.lapsed'),
    ]
      .filter(Boolean)
      .join(' · '),
  }));

  function openScreen(screen: 'SiteCreate' | 'SiteEdit') {
    onClose();
    navigation.navigate(screen);
  }

  const footer = (canEdit || canCreate) && (
    <ButtonRow>
      {canEdit && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('switcher.editSite')}
          onPress={() => openScreen('SiteEdit')}
        />
      )}
      {canCreate && (
        <Button
          icon={Plus}
          label={t('switcher.newSite')}
          onPress={() => openScreen('SiteCreate')}
        />
      )}
    </ButtonRow>
  );

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('switcher.title')}
      options={options}
      value={currentSite?.id}
      onSelect={selectSite}
      footer={footer}
    />
  );
}
