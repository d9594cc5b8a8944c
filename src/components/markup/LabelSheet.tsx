import { createTextSchema } from '@siteroll/core/contracts/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../../services/markup/labelLayout';
import type { HistoryAction } from '../../services/markup/markHistory';
import type { TextMark } from '../../services/markup/marks';
import { ControlledTextField, FormSheet, useZodForm } from '../form';
import { ColorPalette } from './ColorPalette';

const labelSchema = z.object({
  text: createTextSchema(MAX_LABEL_LENGTH).min(1, 'Enter some text.'),
});

interface LabelSheetProps {
  /** A label with no text is new. */
  label: TextMark;
  onHistoryAction(action: HistoryAction): void;
  onClose(): void;
}

export function LabelSheet({
  label,
  onHistoryAction,
  onClose,
}: LabelSheetProps) {
  const { t } = useTranslation(['markup', 'common']);
  const form = useZodForm(labelSchema, { text: label.text });
  const [color, setColor] = useState(label.color);
  const isNew = label.text === '';

  function handleRemove() {
    onHistoryAction({ type: 'remove', mark: label });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(isNew ? 'label.addTitle' : 'label.editTitle')}
      submitLabel={t('common:actions.done')}
      action={
        isNew
          ? undefined
          : { label: t('common:actions.remove'), onPress: handleRemove }
      }
      onSubmit={async ({ text }) =>
        onHistoryAction({ type: 'upsert', mark: { ...label, text, color } })
      }
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('label.field')}
        placeholder={t('label.placeholder')}
        autoFocus
      />
      <ColorPalette value={color} onChange={setColor} />
    </FormSheet>
  );
}
