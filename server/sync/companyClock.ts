import type { Author, Member } from '@lotline/core';
import { and, eq, sql } from 'drizzle-orm';
import { createDeactivatedError } from '../auth/authenticate';
import {
  getOnlyRow,
  runTransaction,
  type Database,
  type QueryRunner,
  type Transaction,
} from '../db/database';
import { toEpochMilliseconds } from '../db/schema/columns';
import { companyClocks } from '../db/schema/companies';
import { members } from '../db/schema/records';

export const clockSelection = {
  lastSyncedAt: toEpochMilliseconds(companyClocks.lastSyncedAt),
  databaseTime: toEpochMilliseconds(sql`clock_timestamp()`),
  // In order, the parts change on: a restore into a new cluster, into a new database, or into the
  // same database; point-in-time recovery or failover; and the documented restore procedure.
  epoch: sql<string>`md5(concat_ws('/',
    (select system_identifier from pg_control_system()),
    (select oid from pg_database where datname = current_database()),
    pg_relation_filenode('company_clocks'),
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    ${companyClocks.restoreId}))`,
};

/** Issues `syncedAt` values. Under the company's lock they increase in commit order. */
export class CompanyClock {
  constructor(
    readonly epoch: string,
    public lastSyncedAt: number,
    private readonly databaseTime: number,
  ) {}

  getNextSyncedAt(): number {
    return Math.max(this.databaseTime, this.lastSyncedAt + 1);
  }

  allocateSyncedAt(): number {
    this.lastSyncedAt = this.getNextSyncedAt();
    return this.lastSyncedAt;
  }
}

/** Locks the company's clock until `transaction` ends. Every write of a synced row needs this. */
export async function lockCompanyClock<T>(
  transaction: Transaction,
  companyId: string,
  callback: (clock: CompanyClock) => Promise<T>,
): Promise<T> {
  const isCompanyClock = eq(companyClocks.companyId, companyId);
  const { epoch, lastSyncedAt, databaseTime } = getOnlyRow(
    await transaction
      .select(clockSelection)
      .from(companyClocks)
      .where(isCompanyClock)
      .for('update'),
  );
  const clock = new CompanyClock(epoch, lastSyncedAt, databaseTime);
  const result = await callback(clock);
  if (clock.lastSyncedAt > lastSyncedAt) {
    await transaction
      .update(companyClocks)
      .set({ lastSyncedAt: clock.lastSyncedAt })
      .where(isCompanyClock);
  }
  return result;
}

export async function findMember(
  runner: QueryRunner,
  companyId: string,
  id: string,
): Promise<Member | undefined> {
  const [member] = await runner
    .select()
    .from(members)
    .where(and(eq(members.companyId, companyId), eq(members.id, id)));
  return member;
}

export interface CompanyWrite {
  transaction: Transaction;
  clock: CompanyClock;
  /** Read under the lock, so that its role and active state are current. */
  author: Member;
}

/** Runs `callback` in a transaction that holds the clock lock of `caller`'s company. */
export function writeAsMember<T>(
  database: Database,
  caller: Author,
  callback: (write: CompanyWrite) => Promise<T>,
): Promise<T> {
  return runTransaction(database, (transaction) =>
    lockCompanyClock(transaction, caller.companyId, async (clock) => {
      const author = await findMember(transaction, caller.companyId, caller.id);
      if (!author?.active) throw createDeactivatedError();
      return callback({ transaction, clock, author });
    }),
  );
}
