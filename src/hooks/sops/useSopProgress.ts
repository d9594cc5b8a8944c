import type { Sop } from '@siteroll/core/contracts/sops';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useErrorToast } from '../app/useErrorToast';
import { useSiteState } from '../app/useStoredState';

interface StoredProgress {
  version: 1;
  checkedStepIds: string[];
}

const noProgress: StoredProgress = { version: 1, checkedStepIds: [] };

/** The steps that this user has checked on this phone. They are stored by id, so they follow a reorder. */
export function useSopProgress({ id, steps }: Sop) {
  const { t } = useTranslation('sops');
  const showToast = useToast();
  const showError = useErrorToast();
  const [{ checkedStepIds }, saveProgress] = useSiteState(
    `sopProgress-${id}`,
    noProgress,
  );
  const isStepChecked = (stepId: string) => checkedStepIds.includes(stepId);

  function saveCheckedIds(stepIds: string[]) {
    saveProgress({ version: 1, checkedStepIds: stepIds }).catch(showError);
  }

  function setStepChecked(stepId: string, isChecked: boolean) {
    const otherIds = checkedStepIds.filter(checkedId => checkedId !== stepId);
    saveCheckedIds(isChecked ? [...otherIds, stepId] : otherIds);
  }

  function resetProgress() {
    saveCheckedIds([]);
    showToast({
      message: t('progress.wasReset'),
      onUndo: () => saveCheckedIds(checkedStepIds),
    });
  }

  return {
    checkedCount: steps.filter(step => isStepChecked(step.id)).length,
    nextStep: steps.find(step => !isStepChecked(step.id)),
    isStepChecked,
    setStepChecked,
    resetProgress,
  };
}
