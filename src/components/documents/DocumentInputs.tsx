import type { DocumentFields } from '@siteroll/core/contracts/documents';
import {
  documentTypes,
  isOwnerOnlyByDefault,
  type DocumentType,
} from '@siteroll/core/documents/documentTypes';
import Lock from 'lucide-react-native/icons/lock';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';
import { ChipField, RowGroup, SwitchRow } from '../ui';

export function DocumentInputs({
  control,
}: {
  control: Control<DocumentFields>;
}) {
  const { t } = useTranslation('documents');
  const typeField = useController({ control, name: 'type' }).field;
  const ownerOnlyField = useController({ control, name: 'isOwnerOnly' }).field;

  /** A change of type can restrict a document, but only the switch shares one. */
  function handleTypeChange(type: DocumentType) {
    if (type !== typeField.value && isOwnerOnlyByDefault(type)) {
      ownerOnlyField.onChange(true);
    }
    typeField.onChange(type);
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
      />
      <ChipField
        label={t('fields.type')}
        options={documentTypes.map(type => ({
          value: type,
          label: t(`types.${type}`),
        }))}
        value={typeField.value}
        onChange={handleTypeChange}
      />
      <RowGroup>
        <SwitchRow
          icon={Lock}
          tone="violet"
          title={t('ownerOnly')}
          subtitle={
            ownerOnlyField.value
              ? t('fields.ownerOnlyHint')
              : t('fields.sharedHint')
          }
          value={ownerOnlyField.value}
          onChange={ownerOnlyField.onChange}
        />
      </RowGroup>
      <ControlledUnitField control={control} name="unit" />
    </>
  );
}
