import {
  inventoryFieldsSchema,
  type InventoryFields,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { useTranslation } from 'react-i18next';
import { useInventoryActions } from '../../hooks/inventory/useInventoryActions';
import {
  ControlledIntegerField,
  ControlledTextField,
  useZodForm,
} from '../form';
import { FormScreen } from '../site/FormScreen';

const blankFields: InventoryFields = {
  name: '',
  location: '',
  qty: 0,
  reorderAt: null,
  needsReorder: false,
};

/** Edits `item`, or creates an item when it is absent. */
export function InventoryForm({ item }: { item?: InventoryItem }) {
  const { t } = useTranslation('inventory');
  const { createItem, updateItem } = useInventoryActions();
  const form = useZodForm(inventoryFieldsSchema, item ?? blankFields);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={item ? t('editTitle') : t('createTitle')}
      onSubmit={values =>
        item ? updateItem(item, values) : createItem(values)
      }
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoFocus={!item}
      />
      <ControlledIntegerField
        control={control}
        name="qty"
        label={t('fields.qty')}
        selectTextOnFocus
      />
      <ControlledIntegerField
        control={control}
        name="reorderAt"
        label={t('fields.reorderAt')}
        hint={t('fields.reorderAtHint')}
        selectTextOnFocus
      />
      <ControlledTextField
        control={control}
        name="location"
        label={t('fields.location')}
        placeholder={t('fields.locationPlaceholder')}
      />
    </FormScreen>
  );
}
