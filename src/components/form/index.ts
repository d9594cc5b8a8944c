export { ControlledChipField } from './ControlledChipField';
export { ControlledDateField } from './ControlledDateField';
export { ControlledIntegerField } from './ControlledIntegerField';
export { ControlledSelectField } from './ControlledSelectField';
export { ControlledSwitchRow } from './ControlledSwitchRow';
export { ControlledTextField } from './ControlledTextField';
export { FormError } from './FormError';
export { getChangedFields } from './getChangedFields';
export { setSubmitError } from './setSubmitError';
export type { ControlledProps } from './types';
export {
  useDiscardConfirmation,
  useDiscardPrompt,
} from './useDiscardConfirmation';
export { useZodForm } from './useZodForm';
