import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { getReorderReason } from '@siteroll/core/inventory/reorder';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { BadgeRow, Row, Text } from '../ui';
import { QuantityStepper } from './QuantityStepper';
import { StockBadge } from './StockBadge';

interface InventoryRowProps {
  item: LocalRecord<InventoryItem>;
  onStep(): void;
  onPressValue(): void;
}

export function InventoryRow({ item, ...stepperProps }: InventoryRowProps) {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const canEdit = usePermission('inventory', 'write');
  const reorderReason = getReorderReason(item);
  return (
    <Row
      title={item.name}
      subtitle={joinDetails([
        item.location,
        item.reorderAt !== null && t('reorderLevel', { count: item.reorderAt }),
      ])}
      onPress={() =>
        navigation.navigate('InventoryItemDetail', { id: item.id })
      }
      trailing={
        !canEdit && (
          <Text variant="heading" isTabular>
            {item.qty}
          </Text>
        )
      }
      trailingControl={
        canEdit && <QuantityStepper item={item} {...stepperProps} />
      }
    >
      <BadgeRow>
        {reorderReason && <StockBadge status={reorderReason} />}
        <SyncBadge syncState={item.syncState} />
      </BadgeRow>
    </Row>
  );
}
