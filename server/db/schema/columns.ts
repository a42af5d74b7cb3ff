import { encodeTimestamp } from '@lotline/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that the application reads and writes as epoch milliseconds. */
export const epochTimestamp = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: encodeTimestamp,
  fromDriver: Date.parse,
});

export function toEpochMilliseconds(timestamp: SQLWrapper): SQL<number> {
  return sql`(date_part('epoch', ${timestamp}) * 1000)::bigint`.mapWith(Number);
}

export function fromEpochMilliseconds(milliseconds: SQLWrapper): SQL {
  return sql`to_timestamp(${milliseconds}::float8 / 1000)`;
}

/** A UUID's 32 digits, without its hyphens. */
export function toHex(uuid: SQLWrapper): SQL {
  return sql`encode(uuid_send(${uuid}), 'hex')`;
}
