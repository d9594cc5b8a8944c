import {
  createSopFieldsSchema,
  sopStepSchema,
  type Sop,
} from '@siteroll/core/contracts/sops';
import { z } from 'zod';
import { createId } from '../createId';
import type { PhotoAttachment } from '../photos/photoAttachment';

const formStepSchema = z.object({
  id: z.string(),
  text: z.string().trim(),
  photo: z.custom<PhotoAttachment>().nullable(),
});

type FormStep = z.infer<typeof formStepSchema>;

/** Blank steps are dropped when the form is saved. */
export function isBlankStep({ text, photo }: FormStep): boolean {
  return text === '' && photo === null;
}

export const sopFormSchema = createSopFieldsSchema(formStepSchema).superRefine(
  ({ steps }, context) => {
    steps.forEach((step, index) => {
      const isRequired =
        !isBlankStep(step) || (index === 0 && steps.every(isBlankStep));
      const issue = sopStepSchema.shape.text.safeParse(step.text).error
        ?.issues[0];
      if (isRequired && issue) {
        context.addIssue({
          code: 'custom',
          path: ['steps', index, 'text'],
          message: issue.message,
        });
      }
    });
  },
);

export type SopFormValues = z.infer<typeof sopFormSchema>;

export function createBlankStep(): FormStep {
  return { id: createId(), text: '', photo: null };
}

export function buildSopFormValues(sop: Sop | undefined): SopFormValues {
  if (!sop) {
    return { title: '', steps: [createBlankStep()] };
  }
  return {
    title: sop.title,
    steps: sop.steps.map(({ id, text, photoId }) => ({
      id,
      text,
      photo: photoId,
    })),
  };
}
