import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BrandMark,
  Row,
  RowGroup,
  Screen,
  Text,
  ValueRow,
} from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import type { ScreenProps } from '../../navigation/routes';
import { appVersion } from '../../services/appVersion';
import { spacing } from '../../theme';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { serverUrl } = useDevice();
  return (
    <Screen title={t('about.title')}>
      <View style={styles.hero}>
        <BrandMark size={88} />
        <Text variant="display" style={styles.appName}>
          {t('common:appName')}
        </Text>
        <Text tone="secondary">{t('common:tagline')}</Text>
      </View>
      <RowGroup>
        <ValueRow label={t('about.versionLabel')} value={appVersion} />
        <ValueRow label={t('about.server')} value={serverUrl} />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Scale}
          title={t('licenses.title')}
          subtitle={t('licenses.subtitle')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.xxl },
  appName: { marginTop: spacing.lg },
});
