import { customType, numeric } from 'drizzle-orm/pg-core';

/** Read as an ISO string. Millisecond precision lets a value round-trip through a page cursor. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** Read as an `Amount`: a decimal string with two places. */
export function createAmountColumn() {
  return numeric({ precision: 14, scale: 2 });
}
