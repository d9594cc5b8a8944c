import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import {
  getCalendarYear,
  listMonthsOfYear,
} from '@siteroll/core/dates/calendarMonth';
import { calculateCharges } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { ledgerPayments, ledgers } from '../../db/schema/ledger';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { getTileSummary, listAttentionItems } from './homeSummaries';
import {
  changeFee,
  changeTerms,
  createLedger,
  deleteLedger,
  updateLedger,
} from './ledgerHandlers';
import {
  createPayment,
  deletePayment,
  settleCharges,
  updatePayment,
} from './paymentHandlers';
import { getLedger, listLedgers } from './queries';

export const ledgerModule: ServerModule = {
  key: 'ledger',
  routes: [
    handleRoute(ledgerRoutes.list, context =>
      listLedgers(context, context.query),
    ),
    handleRoute(ledgerRoutes.get, context =>
      getLedger(context, context.params.ledgerId),
    ),
    handleRoute(ledgerRoutes.create, createLedger),
    handleRoute(ledgerRoutes.update, updateLedger),
    handleRoute(ledgerRoutes.delete, deleteLedger),
    handleRoute(ledgerRoutes.changeTerms, changeTerms),
    handleRoute(ledgerRoutes.listMonths, async context => {
      const { site, params, query } = context;
      const ledger = await getLedger(context, params.ledgerId);
      const months = listMonthsOfYear(
        query.year ?? getCalendarYear(site.today),
      );
      return {
        items: calculateCharges(ledger, months, site.today),
        nextCursor: null,
      };
    }),
    handleRoute(ledgerRoutes.changeFee, changeFee),
    handleRoute(ledgerRoutes.getStatement, async context => {
      const ledger = await getLedger(context, context.params.ledgerId);
      return buildStatement(ledger, context.site.today);
    }),
    handleRoute(ledgerRoutes.settle, settleCharges),
    handleRoute(ledgerRoutes.createPayment, createPayment),
    handleRoute(ledgerRoutes.updatePayment, updatePayment),
    handleRoute(ledgerRoutes.deletePayment, deletePayment),
  ],
  getTileSummary,
  listAttentionItems,
  photoLinkTables: [ledgers, ledgerPayments],
  unitTables: [ledgers],
};
