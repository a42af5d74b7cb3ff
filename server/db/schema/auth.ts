import { MEMBER_ROLES } from '@lotline/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { epochTimestamp } from './columns';
import { companies } from './companies';

export const logins = pgTable('logins', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  displayName: text('display_name').notNull(),
  passwordHash: text('password_hash').notNull(),
  createdAt: epochTimestamp('created_at')
    .notNull()
    .default(sql`now()`),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    loginId: uuid('login_id')
      .notNull()
      .references(() => logins.id),
    lastUsedAt: epochTimestamp('last_used_at')
      .notNull()
      .default(sql`now()`),
    /** The row outlives a deactivation so that the device can be told why it was signed out. */
    isDeactivated: boolean('is_deactivated').notNull().default(false),
  },
  (table) => [index().on(table.loginId)],
);

export const verificationCodes = pgTable(
  'verification_codes',
  {
    codeHash: text('code_hash').primaryKey(),
    email: text('email').notNull(),
    purpose: text('purpose', { enum: ['signup', 'invite', 'reset'] }).notNull(),
    attemptCount: integer('attempt_count').notNull(),
    expiresAt: epochTimestamp('expires_at').notNull(),
    // The remaining columns are set only for an invite.
    companyId: uuid('company_id').references(() => companies.id),
    role: text('role', { enum: MEMBER_ROLES }),
    inviterLoginId: uuid('inviter_login_id').references(() => logins.id),
  },
  (table) => [unique().on(table.email, table.purpose, table.companyId).nullsNotDistinct()],
);

/** The table layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
