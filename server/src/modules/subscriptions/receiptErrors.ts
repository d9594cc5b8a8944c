import { HttpError } from '../../http/errors';

const receiptErrors = {
  receipt_invalid: [400, 'The store has no record of this purchase.'],
  receipt_in_use: [409, 'This subscription pays for another site.'],
  purchase_pending: [409, 'The store is still waiting for this payment.'],
  subscription_inactive: [409, 'This subscription is no longer active.'],
  store_unavailable: [503, 'The store isn’t answering. Try again in a moment.'],
} as const;

export function createReceiptError(
  code: keyof typeof receiptErrors,
): HttpError {
  const [statusCode, message] = receiptErrors[code];
  return new HttpError(statusCode, code, message);
}
