import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useCaptureActions } from '../../hooks/walkthroughs/useCaptureActions';
import { useAppNavigation } from '../../navigation/routes';
import { Button, ButtonRow } from '../ui';

interface ResumeActionsProps {
  walkthrough: Walkthrough;
  canContinue: boolean;
}

export function ResumeActions({
  walkthrough,
  canContinue,
}: ResumeActionsProps) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const navigation = useAppNavigation();
  const finishMutation = useMutation({
    mutationFn: useCaptureActions(walkthrough).finishWalkthrough,
    onError: useErrorToast(),
  });
  return (
    <ButtonRow>
      <Button
        variant={canContinue ? 'secondary' : 'primary'}
        icon={Check}
        label={t('recorder.finish')}
        isLoading={finishMutation.isPending}
        onPress={finishMutation.mutate}
      />
      {canContinue && (
        <Button
          icon={Mic}
          label={t('common:actions.continue')}
          isDisabled={finishMutation.isPending}
          onPress={() =>
            navigation.navigate('WalkthroughRecorder', { id: walkthrough.id })
          }
        />
      )}
    </ButtonRow>
  );
}
