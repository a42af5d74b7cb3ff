import {
  bigint,
  customType,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each street and postcode. Searching these first keeps the text index small. */
export const streets = pgTable(
  'streets',
  {
    /** A hash of the normalized street and locality, so that an import is idempotent. */
    id: bigint('id', { mode: 'bigint' }).primaryKey(),
    name: text('name').notNull(),
    city: text('city').notNull(),
    region: text('region').notNull(),
    postcode: text('postcode').notNull(),
    country: text('country').notNull(),
    searchTerms: tsvector('search_terms').notNull(),
  },
  (table) => [index().using('gin', table.searchTerms)],
);

export const addresses = pgTable(
  'addresses',
  {
    streetId: bigint('street_id', { mode: 'bigint' })
      .notNull()
      .references(() => streets.id),
    /** The house number "85 C" has the base "85" and the suffix "c". */
    numberBase: text('number_base').notNull(),
    numberSuffix: text('number_suffix').notNull(),
    number: text('number').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.streetId, table.numberBase, table.numberSuffix] }),
    index().on(table.numberBase, table.streetId),
  ],
);
