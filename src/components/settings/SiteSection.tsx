import type { Site } from '@siteroll/core/contracts/sites';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Row, RowGroup, Section } from '../ui';

/** For the owner of `site`. */
export function SiteSection({ site }: { site: Site }) {
  const { t } = useTranslation(['settings', 'home']);
  const navigation = useAppNavigation();
  return (
    <Section title={site.name}>
      <RowGroup>
        {site.subStatus !== 'lapsed' && (
          <Row
            icon={Pencil}
            tone="violet"
            title={t('home:switcher.editSite')}
            subtitle={t('editSite.subtitle')}
            onPress={() => navigation.navigate('SiteEdit')}
          />
        )}
        <Row
          icon={Trash}
          titleTone="danger"
          title={t('deleteSite.title')}
          subtitle={t('deleteSite.subtitle')}
          onPress={() =>
            navigation.navigate('SiteDelete', {
              siteId: site.id,
              siteName: site.name,
            })
          }
        />
      </RowGroup>
    </Section>
  );
}
