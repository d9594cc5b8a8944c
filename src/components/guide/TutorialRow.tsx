import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tutorials, type TutorialKey } from '../../modules/tutorials';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../ui';
import { StepIllustration } from './StepIllustration';

export function TutorialRow({ tutorialKey }: { tutorialKey: TutorialKey }) {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const steps = tutorials[tutorialKey];
  return (
    <Row
      leading={
        <View style={styles.thumbnail}>
          <StepIllustration step={steps[0]} />
        </View>
      }
      title={t(`tutorials.${tutorialKey}`)}
      subtitle={t('stepCount', { count: steps.length })}
      onPress={() => navigation.navigate('Tutorial', { tutorialKey })}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 96 } });
