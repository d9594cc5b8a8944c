import { useTranslation } from 'react-i18next';
import { InventoryForm } from '../../components/inventory/InventoryForm';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { useInventoryItem } from '../../hooks/inventory/useInventory';
import type { ScreenProps } from '../../navigation/routes';

export function InventoryItemCreateScreen() {
  return <InventoryForm />;
}

export function InventoryItemEditScreen({
  route,
}: ScreenProps<'InventoryItemEdit'>) {
  const { t } = useTranslation('inventory');
  const query = useInventoryItem(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('editTitle')}>
      {item => <InventoryForm item={item} />}
    </RecordFormLoader>
  );
}
