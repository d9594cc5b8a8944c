import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';

export function useShareShoppingList(): (
  items: readonly InventoryItem[],
) => void {
  const { t } = useTranslation('inventory');
  const { shareSheet } = useDevice();
  const showError = useErrorToast();
  const subject = t('shoppingList.subject', { siteName: useSite().name });
  return items => {
    const lines = items.map(({ name, qty }) =>
      t('shoppingList.line', { name, count: qty }),
    );
    shareSheet
      .shareContent({ subject, text: [subject, '', ...lines].join('\n') })
      .catch(showError);
  };
}
