import { MAX_STEP_COUNT, type Sop } from '@siteroll/core/contracts/sops';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSopActions } from '../../hooks/sops/useSopActions';
import {
  buildSopFormValues,
  createBlankStep,
  isBlankStep,
  sopFormSchema,
} from '../../services/sops/sopForm';
import { ControlledTextField, useZodForm } from '../form';
import { FormScreen } from '../site/FormScreen';
import { Button, useToast } from '../ui';
import { StepEditor } from './StepEditor';

/** Edits `sop`, or creates an SOP when it is absent. */
export function SopForm({ sop }: { sop?: Sop }) {
  const { t } = useTranslation('sops');
  const showToast = useToast();
  const { saveSop } = useSopActions();
  const [initialValues] = useState(() => buildSopFormValues(sop));
  const form = useZodForm(sopFormSchema, initialValues);
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const stepCount = steps.fields.length;

  function removeStep(index: number) {
    const step = form.getValues(`steps.${index}`);
    steps.remove(index);
    if (!isBlankStep(step)) {
      showToast({
        message: t('editor.stepRemoved', { number: index + 1 }),
        onUndo: () => steps.insert(index, step, { shouldFocus: false }),
      });
    }
  }

  return (
    <FormScreen
      form={form}
      title={sop ? t('editTitle') : t('createTitle')}
      onSubmit={values => saveSop(sop, values)}
    >
      <ControlledTextField
        control={form.control}
        name="title"
        autoFocus={!sop}
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
      />
      {steps.fields.map((field, index) => (
        <StepEditor
          key={field.id}
          control={form.control}
          index={index}
          stepCount={stepCount}
          onMove={targetIndex => steps.move(index, targetIndex)}
          onRemove={() => removeStep(index)}
        />
      ))}
      {stepCount < MAX_STEP_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('editor.addStep')}
          onPress={() =>
            steps.append(createBlankStep(), {
              focusName: `steps.${stepCount}.text`,
            })
          }
        />
      )}
    </FormScreen>
  );
}
