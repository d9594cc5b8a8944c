/** The server applies a write once per user and key, however often it is sent. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
