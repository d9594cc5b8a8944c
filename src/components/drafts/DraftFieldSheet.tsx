import {
  draftFormSchema,
  type DraftFields,
  type DraftSources,
} from '@siteroll/core/contracts/drafts';
import { useTranslation } from 'react-i18next';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { useCategoryOptions } from '../../hooks/tasks/useTaskOptions';
import type { DraftItem } from '../../services/drafts/draftItem';
import {
  ControlledDateField,
  ControlledSelectField,
  ControlledTextField,
  FormSheet,
  getChangedFields,
  useZodForm,
} from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { PhotoSource } from './PhotoSource';
import { TextSource } from './TextSource';

interface DraftFieldSheetProps {
  item: DraftItem;
  field: keyof DraftSources;
  values: DraftFields;
  onSubmit(edits: Partial<DraftFields>): Promise<void>;
  onClose(): void;
}

/** Shows where one field was found, and edits it. */
export function DraftFieldSheet({
  item,
  field,
  values,
  onSubmit,
  onClose,
}: DraftFieldSheetProps) {
  const { t } = useTranslation(['drafts', 'common']);
  const today = useToday();
  const hasUnits = useSite().units.length > 0;
  const categoryOptions = useCategoryOptions();
  const form = useZodForm(draftFormSchema, values);
  const { control } = form;
  const source = item.draft?.sources[field];
  const label = t(`fields.${field}`);

  function renderInput() {
    if (field === 'dueDate') {
      return (
        <ControlledDateField
          control={control}
          name={field}
          label={label}
          today={today}
          isClearable
        />
      );
    }
    if (field === 'unit' && hasUnits) {
      return <ControlledUnitField control={control} name={field} />;
    }
    return (
      <ControlledTextField
        control={control}
        name={field}
        label={label}
        autoCapitalize={field === 'reporter' ? 'words' : 'sentences'}
      />
    );
  }

  return (
    <FormSheet
      title={label}
      form={form}
      submitLabel={t('common:actions.done')}
      onSubmit={fields => onSubmit(getChangedFields(values, fields))}
      onClose={onClose}
    >
      {item.text !== undefined ? (
        <TextSource
          text={item.text}
          range={source?.type === 'text' ? source : undefined}
        />
      ) : (
        item.photo && (
          <PhotoSource
            photo={item.photo}
            region={source?.type === 'photo' ? source : undefined}
          />
        )
      )}
      {renderInput()}
      {field === 'title' && (
        <ControlledSelectField
          control={control}
          name="category"
          label={t('fields.category')}
          options={categoryOptions}
        />
      )}
    </FormSheet>
  );
}
