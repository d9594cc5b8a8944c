import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useAccountState } from '../../hooks/app/useStoredState';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton, Row, RowGroup } from '../ui';

/** A card on Home instead of a blocking screen, so that it never delays an invite or a record link. */
export function IntroductionPrompt({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('guide');
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const [isDismissed, saveIsDismissed] = useAccountState<boolean>(
    'isIntroductionDismissed',
    false,
  );
  if (isDismissed) {
    return null;
  }

  function dismissPrompt() {
    saveIsDismissed(true).catch(showError);
  }

  function openIntroduction() {
    navigation.navigate('Tutorial', { tutorialKey: 'introduction' });
    dismissPrompt();
  }

  return (
    <RowGroup style={style}>
      <Row
        icon={Lightbulb}
        tone="caution"
        title={t('prompt.title')}
        subtitle={t('prompt.subtitle')}
        onPress={openIntroduction}
        trailingControl={
          <IconButton
            icon={X}
            tone="neutral"
            label={t('prompt.dismiss')}
            onPress={dismissPrompt}
          />
        }
      />
    </RowGroup>
  );
}
