import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/sites/usePermission';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { QuantitySheet } from './QuantitySheet';
import { QuantityStepper } from './QuantityStepper';

export function StockCard({ item }: { item: InventoryItem }) {
  const { t } = useTranslation('inventory');
  const canEdit = usePermission('inventory', 'write');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.quantity}>
        <Text variant="caption" tone="secondary">
          {t('fields.qty')}
        </Text>
        <Text variant="display" isTabular>
          {t('quantity', { count: item.qty })}
        </Text>
      </View>
      {canEdit && (
        <QuantityStepper
          item={item}
          onPressValue={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <QuantitySheet item={item} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.lg,
  },
  quantity: { flexGrow: 1 },
});
