import { defineScreen } from '../../navigation/defineScreen';
import { BillCreateScreen } from './BillCreateScreen';
import { BillDetailScreen } from './BillDetailScreen';
import { BillEditScreen } from './BillEditScreen';
import { BillScanScreen } from './BillScanScreen';
import { BillsScreen } from './BillsScreen';

const readAccess = { module: 'bills', action: 'read' } as const;
const writeAccess = { module: 'bills', action: 'write' } as const;

export const billScreens = [
  defineScreen('Bills', BillsScreen, readAccess),
  defineScreen('BillDetail', BillDetailScreen, readAccess),
  defineScreen('BillCreate', BillCreateScreen, writeAccess),
  defineScreen('BillEdit', BillEditScreen, writeAccess),
  defineScreen('BillScan', BillScanScreen, writeAccess),
];
