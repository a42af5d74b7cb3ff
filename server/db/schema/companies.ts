import { sql } from 'drizzle-orm';
import { pgTable, uuid, text } from 'drizzle-orm/pg-core';
import { epochTimestamp } from './columns';

export const companies = pgTable('companies', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: epochTimestamp('created_at').notNull(),
});

/** Every transaction that writes a company's rows locks its row here first. */
export const companyClocks = pgTable('company_clocks', {
  companyId: uuid('company_id')
    .primaryKey()
    .references(() => companies.id),
  lastSyncedAt: epochTimestamp('last_synced_at')
    .notNull()
    .default(sql`now()`),
  /** Part of the sync epoch. The restore procedure replaces it. */
  restoreId: uuid('restore_id').notNull().defaultRandom(),
});
