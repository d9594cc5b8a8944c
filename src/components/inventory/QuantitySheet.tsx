import {
  inventoryFieldsSchema,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { useTranslation } from 'react-i18next';
import { useInventoryActions } from '../../hooks/inventory/useInventoryActions';
import { ControlledIntegerField, FormSheet, useZodForm } from '../form';

const quantityFormSchema = inventoryFieldsSchema.pick({ qty: true });

interface QuantitySheetProps {
  item: InventoryItem;
  onClose(): void;
}

export function QuantitySheet({ item, onClose }: QuantitySheetProps) {
  const { t } = useTranslation('inventory');
  const { setQuantity } = useInventoryActions();
  const form = useZodForm(quantityFormSchema, item);
  return (
    <FormSheet
      form={form}
      title={item.name}
      onSubmit={({ qty }) => setQuantity(item, qty)}
      onClose={onClose}
    >
      <ControlledIntegerField
        control={form.control}
        name="qty"
        label={t('fields.qty')}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
