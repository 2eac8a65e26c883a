import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz`, read and written as an ISO string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
