import {
  sopRoutes,
  type Sop,
  type SopStep,
} from '@siteroll/core/contracts/sops';
import { createId } from '../../services/createId';
import { isBlankStep, type SopFormValues } from '../../services/sops/sopForm';
import { useRecordActions } from '../data/useRecordActions';
import { usePhotoActions } from '../photos/usePhotoActions';
import { useSite } from '../sites/useSite';
import { sopCollection } from './useSops';

export function useSopActions() {
  const siteId = useSite().id;
  const { uploadPhotos } = usePhotoActions();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: sopCollection,
    routes: sopRoutes,
    idParameter: 'sopId',
    getName: sop => sop.title,
  });

  async function uploadStepPhotos(formSteps: SopFormValues['steps']) {
    const steps: SopStep[] = [];
    for (const { id, text, photo } of formSteps) {
      const [photoId = null] = photo
        ? await uploadPhotos([photo], { module: 'sops' })
        : [];
      steps.push({ id, text, photoId });
    }
    return steps;
  }

  /** Updates `sop`, or creates an SOP when it is undefined. */
  async function saveSop(sop: Sop | undefined, values: SopFormValues) {
    const fields = {
      title: values.title,
      steps: await uploadStepPhotos(
        values.steps.filter(step => !isBlankStep(step)),
      ),
    };
    if (sop) {
      await updateRecord(sop, fields);
    } else {
      const updatedAt = new Date().toISOString();
      await createRecord(
        {
          ...fields,
          id: createId(),
          siteId,
          markupIdsByPhotoId: {},
          updatedAt,
        },
        fields,
      );
    }
  }

  return { saveSop, deleteSop: deleteRecord };
}
