import { randomUUID } from 'node:crypto';
import type { AppliedChange, Author, Change } from '@lotline/core';
import { and, eq } from 'drizzle-orm';
import { buildBulkInsert } from '../db/bulkInsert';
import { matchAnyId, type Transaction } from '../db/database';
import { changeLog } from '../db/schema/changeLog';

export type LogEntry = Omit<typeof changeLog.$inferInsert, 'companyId' | 'memberId'>;

export async function findLogEntries(
  transaction: Transaction,
  companyId: string,
  changeIds: string[],
): Promise<Map<string, LogEntry>> {
  const { id, entity, entityId, outcome } = changeLog;
  const entries = await transaction
    .select({ id, entity, entityId, outcome })
    .from(changeLog)
    .where(and(eq(changeLog.companyId, companyId), matchAnyId(id, changeIds)));
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function buildLogEntries(
  { id, entity, entityId, op, payload }: Change,
  { outcome, edit, sideEffects = [] }: AppliedChange,
): LogEntry[] {
  // A deleted row has no readable history, so a cascade is not logged.
  const sideEffectEntries = sideEffects
    .filter((effect) => effect.op !== 'delete')
    .map((effect): LogEntry => ({ ...effect, id: randomUUID(), outcome: { status: 'ok' } }));
  return [{ id, entity, entityId, op, payload, outcome, ...edit }, ...sideEffectEntries];
}

export async function insertLogEntries(
  transaction: Transaction,
  author: Author,
  entries: LogEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await transaction.execute(
    buildBulkInsert(changeLog, entries, { companyId: author.companyId, memberId: author.id }),
  );
}
