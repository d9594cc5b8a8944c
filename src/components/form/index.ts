export { ControlledChipField } from './ControlledChipField';
export { ControlledDateField } from './ControlledDateField';
export { ControlledIntegerField } from './ControlledIntegerField';
export { ControlledSelectField } from './ControlledSelectField';
export { ControlledSwitchRow } from './ControlledSwitchRow';
export { ControlledTextField } from './ControlledTextField';
export { FormError } from './FormError';
export { FormSheet } from './FormSheet';
export { getChangedFields } from './getChangedFields';
export { setSubmitError } from './setSubmitError';
export { SubmitButton, type SubmitProps } from './SubmitButton';
export type { ControlledProps } from './types';
export {
  useDiscardConfirmation,
  useDiscardPrompt,
} from './useDiscardConfirmation';
export { useSubmitHandler } from './useSubmitHandler';
export { useZodForm } from './useZodForm';
