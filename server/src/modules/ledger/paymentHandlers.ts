import type { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import type { Payment } from '@siteroll/core/contracts/ledgerRecords';
import { buildReceivedPayment } from '@siteroll/core/ledger/allocatePayment';
import { planSettlement } from '@siteroll/core/ledger/planSettlement';
import { randomUUID } from 'node:crypto';
import { ledgerPayments, ledgers } from '../../db/schema/ledger';
import { deleteSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import { createFieldError, requireRow } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { deleteRecordPhotos } from '../photos/deletePhotos';
import { requireLinkablePhotos } from '../photos/requireLinkablePhotos';
import { lockLedger } from './queries';
import { requireTrackedMonth } from './validation';

async function insertPayments(
  { db, site, now }: SiteContext,
  payments: Payment[],
): Promise<void> {
  await db.insert(ledgerPayments).values(
    payments.map(payment => ({
      ...payment,
      siteId: site.id,
      createdAt: now,
    })),
  );
}

async function lockPayment(
  context: SiteContext,
  { ledgerId, paymentId }: { ledgerId: string; paymentId: string },
): Promise<Payment> {
  const { payments } = await lockLedger(context, ledgerId);
  return requireRow(payments.filter(payment => payment.id === paymentId));
}

export async function settleCharges(
  context: RouteContext<typeof ledgerRoutes.settle>,
): Promise<{ payments: Payment[] }> {
  const { site, params, body } = context;
  const ledger = await lockLedger(context, params.ledgerId);
  // A client clock that runs ahead must not add a fee that is not yet due.
  const markedOn = body.markedOn < site.today ? body.markedOn : site.today;
  const { payments, feeOverrides } = planSettlement(ledger, {
    ...body,
    markedOn,
  });
  if (payments.length > 0) {
    await insertPayments(context, payments);
    await updateSiteRecord(context, ledgers, ledger.id, { feeOverrides });
  }
  return { payments };
}

export async function createPayment(
  context: RouteContext<typeof ledgerRoutes.createPayment>,
): Promise<Payment> {
  const { site, params, body } = context;
  const { id = randomUUID() } = body;
  const ledger = await lockLedger(context, params.ledgerId);
  requireTrackedMonth(ledger, body.month);
  if (body.date > site.today) {
    throw createFieldError('date', 'Choose today or an earlier date.');
  }
  await requireLinkablePhotos(context, 'ledger', [body.photoId]);
  const payment = buildReceivedPayment(ledger, { ...body, id }, site.today);
  await insertPayments(context, [payment]);
  return payment;
}

export async function updatePayment(
  context: RouteContext<typeof ledgerRoutes.updatePayment>,
): Promise<Payment> {
  const { photoId } = context.body;
  const payment = await lockPayment(context, context.params);
  await requireLinkablePhotos(context, 'ledger', [photoId]);
  await updateSiteRecord(context, ledgerPayments, payment.id, { photoId });
  if (photoId !== payment.photoId) {
    await deleteRecordPhotos(context, [payment.photoId]);
  }
  return { ...payment, photoId };
}

export async function deletePayment(
  context: RouteContext<typeof ledgerRoutes.deletePayment>,
): Promise<void> {
  const payment = await lockPayment(context, context.params);
  await deleteSiteRecord(context, ledgerPayments, payment.id);
  await deleteRecordPhotos(context, [payment.photoId]);
}
