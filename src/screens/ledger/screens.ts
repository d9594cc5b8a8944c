import { defineScreen } from '../../navigation/defineScreen';
import { LedgerCreateScreen } from './LedgerCreateScreen';
import { LedgerDetailScreen } from './LedgerDetailScreen';
import { LedgerEditScreen } from './LedgerEditScreen';
import { LedgerScreen } from './LedgerScreen';
import { LedgerStatementScreen } from './LedgerStatementScreen';
import { LedgerTermsScreen } from './LedgerTermsScreen';
import { withLedger } from './withLedger';

const readAccess = { module: 'ledger', action: 'read' } as const;
const writeAccess = { module: 'ledger', action: 'write' } as const;

// From iOS 26 a rightward swipe anywhere goes back by default, which would take the drag across months.
const monthGridOptions = { fullScreenGestureEnabled: false };

export const ledgerScreens = [
  defineScreen('Ledger', LedgerScreen, readAccess, monthGridOptions),
  defineScreen(
    'LedgerDetail',
    withLedger(LedgerDetailScreen),
    readAccess,
    monthGridOptions,
  ),
  defineScreen(
    'LedgerStatement',
    withLedger(LedgerStatementScreen),
    readAccess,
  ),
  defineScreen('LedgerCreate', LedgerCreateScreen, writeAccess),
  defineScreen('LedgerEdit', withLedger(LedgerEditScreen), writeAccess),
  defineScreen('LedgerTerms', withLedger(LedgerTermsScreen), writeAccess),
];
