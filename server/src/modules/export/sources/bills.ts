import { bills } from '../../../db/schema/bills';
import { createPendingOccurrences } from '../../bills/series';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const billSource: ExportSource = {
  module: 'bills',
  tables: [bills],
  async *generateEntries(context) {
    await createPendingOccurrences(context, [context.site]);
    const pages = iterateTable(context, bills, {
      sortKeys: [bills.dueDate, bills.id],
    });
    yield createCsvEntry(context, 'bills.csv', pages, {
      Payee: bill => bill.payee,
      Kind: bill => formatEnumValue(bill.kind),
      Amount: bill => bill.amount,
      Due: bill => bill.dueDate,
      Paid: bill => context.formatTime(bill.paidAt),
      Repeats: bill => bill.recurring,
      'Account ending': bill => bill.accountLast4,
      'Payment website': bill => bill.payUrl,
    });
  },
};
