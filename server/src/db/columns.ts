import { customType } from 'drizzle-orm/pg-core';

/** Read as an ISO string. Millisecond precision lets a value round-trip through a page cursor. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
