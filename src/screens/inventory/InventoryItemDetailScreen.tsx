import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { getReorderReason } from '@siteroll/core/inventory/reorder';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StockBadge } from '../../components/inventory/StockBadge';
import { StockCard } from '../../components/inventory/StockCard';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { RowGroup, SwitchRow, ValueRow } from '../../components/ui';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useInventoryItem } from '../../hooks/inventory/useInventory';
import { useInventoryActions } from '../../hooks/inventory/useInventoryActions';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDayAndTime } from '../../i18n/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';

function InventoryItemDetail({ item }: { item: LocalRecord<InventoryItem> }) {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const today = useToday();
  const canEdit = usePermission('inventory', 'write');
  const { updateItem, deleteItem } = useInventoryActions();
  const showError = useErrorToast();
  const stockStatus = item.qty > 0 ? 'inStock' : 'outOfStock';

  return (
    <SiteScreen
      title={t('itemTitle')}
      headerRight={
        <RecordHeaderActions
          module="inventory"
          name={item.name}
          onEdit={() =>
            navigation.navigate('InventoryItemEdit', { id: item.id })
          }
          onDelete={() => deleteItem(item)}
        />
      }
    >
      <RecordHeading title={item.name} syncState={item.syncState}>
        <StockBadge status={getReorderReason(item) ?? stockStatus} />
      </RecordHeading>
      <StockCard item={item} />
      <RowGroup>
        <ValueRow
          label={t('fields.reorderAt')}
          value={
            item.reorderAt === null
              ? t('notSet')
              : t('quantity', { count: item.reorderAt })
          }
        />
        <ValueRow
          label={t('fields.location')}
          value={item.location || t('notSet')}
        />
        <ValueRow
          label={t('lastCounted')}
          value={formatDayAndTime(item.countedAt, timeZone, today)}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon={Flag}
          tone="info"
          title={t('fields.needsReorder')}
          subtitle={t('fields.needsReorderHint')}
          value={item.needsReorder}
          isDisabled={!canEdit}
          onChange={needsReorder =>
            updateItem(item, { needsReorder }).catch(showError)
          }
        />
      </RowGroup>
    </SiteScreen>
  );
}

export function InventoryItemDetailScreen({
  route,
}: ScreenProps<'InventoryItemDetail'>) {
  const { t } = useTranslation('inventory');
  const query = useInventoryItem(route.params.id);
  return (
    <RecordLoader query={query} title={t('itemTitle')}>
      {item => <InventoryItemDetail item={item} />}
    </RecordLoader>
  );
}
