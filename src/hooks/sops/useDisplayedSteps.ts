import type { Sop, SopStep } from '@siteroll/core/contracts/sops';
import { useUnsentMarkups } from '../photos/useUnsentMarkups';

/** The steps, with each photo replaced by its latest markup copy. */
export function useDisplayedSteps(sop: Sop): SopStep[] {
  const addUnsentMarkups = useUnsentMarkups();
  const { markupIdsByPhotoId } = addUnsentMarkups({
    ...sop,
    photoIds: sop.steps.flatMap(step => step.photoId ?? []),
  });
  return sop.steps.map(({ photoId, ...step }) => ({
    ...step,
    photoId: photoId && (markupIdsByPhotoId[photoId] ?? photoId),
  }));
}
