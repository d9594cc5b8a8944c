import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useCaptureActions } from '../../hooks/walkthroughs/useCaptureActions';
import { Button, ButtonRow } from '../ui';

interface ResumeActionsProps {
  walkthrough: Walkthrough;
  onContinue?(): void;
}

export function ResumeActions({ walkthrough, onContinue }: ResumeActionsProps) {
  const { t } = useTranslation(['walkthroughs', 'common']);
  const finishMutation = useMutation({
    mutationFn: useCaptureActions(walkthrough).finishWalkthrough,
    onError: useErrorToast(),
  });
  return (
    <ButtonRow>
      <Button
        variant={onContinue ? 'secondary' : 'primary'}
        icon={Check}
        label={t('recorder.finish')}
        isLoading={finishMutation.isPending}
        onPress={finishMutation.mutate}
      />
      {onContinue && (
        <Button
          icon={Mic}
          label={t('common:actions.continue')}
          isDisabled={finishMutation.isPending}
          onPress={onContinue}
        />
      )}
    </ButtonRow>
  );
}
