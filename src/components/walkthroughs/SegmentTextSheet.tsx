import {
  segmentFieldsSchema,
  type Segment,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { useTranslation } from 'react-i18next';
import { useWalkthroughActions } from '../../hooks/walkthroughs/useWalkthroughActions';
import { ControlledTextField, FormSheet, useZodForm } from '../form';

export interface SegmentSheetProps {
  walkthrough: Walkthrough;
  segment: Segment;
  onClose(): void;
}

export function SegmentTextSheet({
  walkthrough,
  segment,
  onClose,
}: SegmentSheetProps) {
  const { t } = useTranslation('walkthroughs');
  const { editSegments } = useWalkthroughActions();
  const form = useZodForm(segmentFieldsSchema, { text: segment.text });
  return (
    <FormSheet
      form={form}
      title={t('segment.edit')}
      onSubmit={({ text }) => editSegments(walkthrough, [{ ...segment, text }])}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('fields.text')}
        isLabelHidden
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
