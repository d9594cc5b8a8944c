import type { Settlement } from '../contracts/ledgerFields';
import type {
  Charge,
  FeeOverride,
  Ledger,
  Payment,
} from '../contracts/ledgerRecords';
import { getMinimumAmount, subtractAmount, type Amount } from '../money/amount';
import { calculateCharge, hasLateFee, isOutstanding } from './charges';
import { applyFeeChange } from './lateFee';

export interface SettlementPlan {
  /** One new payment for each charge that was outstanding. */
  payments: Payment[];
  /** The ledger's overrides, without the fees that "paid on time" removes. */
  feeOverrides: FeeOverride[];
}

/** Zero when `isOnTime` and only the fee of an outstanding charge remains. */
export function calculateSettlementAmount(
  { balance, lateFee }: Charge,
  isOnTime: boolean,
): Amount {
  return isOnTime
    ? subtractAmount(balance, getMinimumAmount(lateFee, balance))
    : balance;
}

/** Pays what remains of each charge on `markedOn`, so settling again pays nothing. */
export function planSettlement(
  ledger: Ledger,
  { charges, markedOn, isOnTime }: Settlement,
): SettlementPlan {
  const paymentIdsByMonth = new Map(
    charges.map(({ month, paymentId }) => [month, paymentId]),
  );
  const payments: Payment[] = [];
  let { feeOverrides } = ledger;
  for (const [month, id] of paymentIdsByMonth) {
    const charge = calculateCharge(ledger, month, markedOn);
    if (!isOutstanding(charge)) {
      continue;
    }
    const amount = calculateSettlementAmount(charge, isOnTime);
    payments.push({
      id,
      ledgerId: ledger.id,
      kind: hasLateFee(charge) && !isOnTime ? 'marked_late' : 'marked_on_time',
      date: markedOn,
      amount,
      allocations: [{ month, amount }],
      photoId: null,
    });
    if (month !== null && isOnTime && hasLateFee(charge)) {
      feeOverrides = applyFeeChange(feeOverrides, { month, lateFee: null });
    }
  }
  return { payments, feeOverrides };
}
