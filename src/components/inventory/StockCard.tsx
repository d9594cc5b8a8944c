import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { Card, Text } from '../ui';
import { QuantitySheet } from './QuantitySheet';
import { QuantityStepper } from './QuantityStepper';

export function StockCard({ item }: { item: InventoryItem }) {
  const { t } = useTranslation('inventory');
  const canEdit = usePermission('inventory', 'write');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Text variant="label" tone="secondary" align="center">
        {t('fields.qty')}
      </Text>
      {canEdit ? (
        <QuantityStepper
          item={item}
          isLarge
          onPressValue={() => setIsSheetOpen(true)}
        />
      ) : (
        <Text variant="display" align="center" isTabular>
          {t('quantity', { count: item.qty })}
        </Text>
      )}
      {isSheetOpen && (
        <QuantitySheet item={item} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
