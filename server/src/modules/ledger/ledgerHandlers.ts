import type { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { applyFeeChange } from '@siteroll/core/ledger/lateFee';
import { applyTermsChange } from '@siteroll/core/ledger/terms';
import { randomUUID } from 'node:crypto';
import { ledgers } from '../../db/schema/ledger';
import { deleteSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import type { RouteContext } from '../../http/routeHandler';
import { deleteRecordPhotos } from '../photos/deletePhotos';
import { requireLinkablePhotos } from '../photos/requireLinkablePhotos';
import { resolveUnit } from '../sites/resolveUnit';
import { getLedger, lockLedger } from './queries';
import { requireTrackedMonth, requireValidRange } from './validation';

export async function createLedger(
  context: RouteContext<typeof ledgerRoutes.create>,
): Promise<Ledger> {
  const { id = randomUUID(), oldRecordPhotoId, ...fields } = context.body;
  requireValidRange({ ...fields, payments: [] });
  await requireLinkablePhotos(context, 'ledger', [oldRecordPhotoId]);
  await context.db.insert(ledgers).values({
    ...fields,
    siteId: context.site.id,
    id,
    unit: await resolveUnit(context, fields.unit),
    photoId: oldRecordPhotoId,
    createdAt: context.now,
  });
  return getLedger(context, id);
}

export async function updateLedger(
  context: RouteContext<typeof ledgerRoutes.update>,
): Promise<Ledger> {
  // A unit rename locks the site and then its ledgers, so this takes the locks in the same order.
  const unit = await resolveUnit(context, context.body.unit);
  const ledger = await lockLedger(context, context.params.ledgerId);
  const { oldRecordPhotoId: photoId = ledger.oldRecordPhotoId, ...fields } =
    context.body;
  requireValidRange({ ...ledger, ...fields });
  await requireLinkablePhotos(context, 'ledger', [photoId]);
  await updateSiteRecord(context, ledgers, ledger.id, {
    ...fields,
    unit,
    photoId,
  });
  if (photoId !== ledger.oldRecordPhotoId) {
    await deleteRecordPhotos(context, [ledger.oldRecordPhotoId]);
  }
  return getLedger(context, ledger.id);
}

export async function deleteLedger(
  context: RouteContext<typeof ledgerRoutes.delete>,
): Promise<void> {
  const ledger = await lockLedger(context, context.params.ledgerId);
  await deleteSiteRecord(context, ledgers, ledger.id);
  await deleteRecordPhotos(context, [
    ledger.oldRecordPhotoId,
    ...ledger.payments.map(payment => payment.photoId),
  ]);
}

export async function changeTerms(
  context: RouteContext<typeof ledgerRoutes.changeTerms>,
): Promise<Ledger> {
  const ledger = await lockLedger(context, context.params.ledgerId);
  const schedule = applyTermsChange(ledger, context.body);
  await updateSiteRecord(context, ledgers, ledger.id, schedule);
  return { ...ledger, ...schedule };
}

export async function changeFee(
  context: RouteContext<typeof ledgerRoutes.changeFee>,
): Promise<Ledger> {
  const ledger = await lockLedger(context, context.params.ledgerId);
  requireTrackedMonth(ledger, context.body.month);
  const feeOverrides = applyFeeChange(ledger.feeOverrides, context.body);
  await updateSiteRecord(context, ledgers, ledger.id, { feeOverrides });
  return { ...ledger, feeOverrides };
}
