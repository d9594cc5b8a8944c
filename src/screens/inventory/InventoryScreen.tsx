import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InventoryEmptyState } from '../../components/inventory/InventoryEmptyState';
import { InventoryRow } from '../../components/inventory/InventoryRow';
import { QuantitySheet } from '../../components/inventory/QuantitySheet';
import { SectionListView } from '../../components/site/SectionListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ButtonRow, ChipGroup, SearchField } from '../../components/ui';
import { useInventoryList } from '../../hooks/inventory/useInventory';
import { useInventoryFilter } from '../../hooks/inventory/useInventoryFilter';
import { useShareShoppingList } from '../../hooks/inventory/useShareShoppingList';
import { useAddAction } from '../../hooks/sites/useAddAction';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const MAX_ITEMS_WITHOUT_SEARCH = 8;

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const { t } = useTranslation('inventory');
  const list = useInventoryList();
  const filter = useInventoryFilter();
  const shareShoppingList = useShareShoppingList();
  const addAction = useAddAction('inventory', t('add'), () =>
    navigation.navigate('InventoryItemCreate'),
  );
  const [countedItem, setCountedItem] = useState<InventoryItem | null>(null);

  const shoppingList = list.items.filter(isOnShoppingList);
  const hasItems = list.items.length > 0;
  const isSearchable =
    list.items.length > MAX_ITEMS_WITHOUT_SEARCH || filter.searchText !== '';

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={
        (hasItems || list.error !== null) && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Share}
              label={t('shoppingList.share')}
              isDisabled={shoppingList.length === 0}
              onPress={() => shareShoppingList(shoppingList)}
            />
            {addAction && <Button {...addAction} />}
          </ButtonRow>
        )
      }
    >
      {isSearchable && (
        <SearchField
          label={t('search')}
          value={filter.searchText}
          onChangeText={filter.setSearchText}
          style={styles.search}
        />
      )}
      {hasItems && (
        <ChipGroup
          label={t('filters.label')}
          options={[
            {
              value: 'all',
              label: t('filters.all', { count: list.items.length }),
            },
            {
              value: 'reorder',
              label: t('filters.reorder', { count: shoppingList.length }),
            },
          ]}
          value={filter.stockFilter}
          onChange={filter.selectStockFilter}
        />
      )}
      <SectionListView
        key={filter.stockFilter}
        isBelowFilters
        list={list}
        sections={[{ items: list.items.filter(filter.isItemVisible) }]}
        renderRow={item => (
          <InventoryRow
            item={item}
            onStep={() => filter.pinItem(item)}
            onPressValue={() => setCountedItem(item)}
          />
        )}
        emptyState={
          <InventoryEmptyState
            hasItems={hasItems}
            searchText={filter.searchText}
            addAction={addAction}
          />
        }
      />
      {countedItem && (
        <QuantitySheet
          item={countedItem}
          onClose={() => setCountedItem(null)}
        />
      )}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
