import { hasPermission } from '@siteroll/core/access/permissions';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { NumberedItem } from '../../components/guide/NumberedItem';
import { StepIllustration } from '../../components/guide/StepIllustration';
import { Button, Card, Screen, Text } from '../../components/ui';
import { useGuideAccess } from '../../hooks/guide/useGuideAccess';
import { useGuideText } from '../../hooks/guide/useGuideText';
import { useSiteList } from '../../hooks/sites/useSite';
import { tutorials } from '../../modules/tutorials';
import type { ScreenProps } from '../../navigation/routes';

export function TutorialScreen({ navigation, route }: ScreenProps<'Tutorial'>) {
  const { t } = useTranslation('guide');
  const { tutorialKey } = route.params;
  const { currentSite } = useSiteList();
  const access = useGuideAccess();
  const getGuideText = useGuideText();
  const canOpenDrafts =
    tutorialKey !== 'introduction' &&
    currentSite !== null &&
    hasPermission(access, { module: 'tasks', action: 'write' });

  return (
    <Screen
      title={t(`tutorials.${tutorialKey}`)}
      footer={
        canOpenDrafts ? (
          <Button
            icon={ScanText}
            label={t('tryIt')}
            onPress={() => navigation.replace('Drafts')}
          />
        ) : (
          <Button label={t('finish')} onPress={navigation.goBack} />
        )
      }
    >
      {tutorials[tutorialKey].map((step, index) => (
        <Card key={step} testID="tutorial-step">
          <StepIllustration step={step} />
          <NumberedItem position={index + 1}>
            <Text role="heading" aria-level={2} variant="heading">
              {getGuideText(`steps.${step}.title`)}
            </Text>
            <Text tone="secondary">{getGuideText(`steps.${step}.body`)}</Text>
          </NumberedItem>
        </Card>
      ))}
    </Screen>
  );
}
