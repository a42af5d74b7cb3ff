import { encodeTimestamp, encodeTimestamps, type HistoryQuery } from '@lotline/core';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { changeLog } from '../db/schema/changeLog';
import { toEpochMilliseconds } from '../db/schema/columns';
import { createNotFoundError } from '../http/errors';
import { entityTables } from './entityTables';

const PAGE_SIZE = 50;

export async function readHistory(
  database: Database,
  companyId: string,
  { entity, id, before }: HistoryQuery,
) {
  const table = entityTables[entity];
  const liveRowCount = await database.$count(
    table,
    and(eq(table.companyId, companyId), eq(table.id, id), isNull(table.deletedAt)),
  );
  if (liveRowCount === 0) throw createNotFoundError();

  const { memberId, at, syncedAt, op, values, replaced } = changeLog;
  const isEditOfRow = and(
    eq(changeLog.companyId, companyId),
    eq(changeLog.entity, entity),
    eq(changeLog.entityId, id),
    isNotNull(at),
  );
  const buildCursorCondition = (cursor: number) => {
    const lastEntry = database
      .select({ at, syncedAt })
      .from(changeLog)
      .where(and(isEditOfRow, eq(syncedAt, cursor)));
    return sql`(${at}, ${syncedAt}) < ${lastEntry}`;
  };
  const entries = await database
    .select({
      memberId,
      op,
      values,
      replaced,
      at: toEpochMilliseconds(at),
      cursor: toEpochMilliseconds(syncedAt),
    })
    .from(changeLog)
    .where(and(isEditOfRow, before === undefined ? undefined : buildCursorCondition(before)))
    .orderBy(desc(at), desc(syncedAt))
    .limit(PAGE_SIZE + 1);

  const lastEntry = entries.length > PAGE_SIZE ? entries[PAGE_SIZE - 1] : undefined;
  return {
    entries: entries.slice(0, PAGE_SIZE).map((entry) => ({
      memberId: entry.memberId,
      at: encodeTimestamp(entry.at),
      op: entry.op,
      values: encodeTimestamps(entry.values ?? {}),
      replaced: encodeTimestamps(entry.replaced ?? {}),
    })),
    next: lastEntry && encodeTimestamp(lastEntry.cursor),
  };
}
