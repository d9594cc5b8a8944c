import { defineScreen } from '../../navigation/defineScreen';
import {
  InventoryItemCreateScreen,
  InventoryItemEditScreen,
} from './InventoryFormScreens';
import { InventoryItemDetailScreen } from './InventoryItemDetailScreen';
import { InventoryScreen } from './InventoryScreen';

const readAccess = { module: 'inventory', action: 'read' } as const;
const writeAccess = { module: 'inventory', action: 'write' } as const;

export const inventoryScreens = [
  defineScreen('Inventory', InventoryScreen, readAccess),
  defineScreen('InventoryItemDetail', InventoryItemDetailScreen, readAccess),
  defineScreen('InventoryItemCreate', InventoryItemCreateScreen, writeAccess),
  defineScreen('InventoryItemEdit', InventoryItemEditScreen, writeAccess),
];
