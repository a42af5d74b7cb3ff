import {
  applyChange,
  encodeRow,
  encodeTimestamps,
  ENTITIES,
  idSchema,
  isDeleted,
  parseChange,
  type Author,
  type Change,
  type ChangeOutcome,
  type FieldValues,
} from '@lotline/core';
import { z } from 'zod';
import { preferIndexScans } from '../db/database';
import { buildLogEntries, findLogEntries, insertLogEntries, type LogEntry } from './changeLog';
import type { CompanyWrite } from './companyClock';
import { upsertRows } from './entityTables';
import { loadWorkingSet } from './loadWorkingSet';
import type { WorkingSet } from './workingSet';

export type WireResult = ChangeOutcome & { id: string | null; row?: FieldValues };

interface BatchItem {
  /** The id as the client sent it. The result echoes it. */
  sentId: string | null;
  /** The canonical id. A change without a valid id is rejected and not logged. */
  id?: string;
  change?: Change;
  parseError?: string;
}

const sentIdSchema = z.object({ id: z.string() });

function parseBatchItem(input: unknown): BatchItem {
  const sentId = sentIdSchema.safeParse(input).data?.id ?? null;
  const { change, violations } = parseChange(input);
  const id = change?.id ?? idSchema.safeParse(sentId).data;
  return { sentId, id, change, parseError: violations?.[0]?.message };
}

function buildRejection({ parseError = '' }: BatchItem): ChangeOutcome {
  return { status: 'rejected', message: parseError };
}

/** Returns the log entries to insert, of which the first is for `item` itself. */
function applyItem(workingSet: WorkingSet, item: BatchItem, author: Author): LogEntry[] {
  const { id, change } = item;
  if (change) return buildLogEntries(change, applyChange(workingSet, change, author));
  return id ? [{ id, outcome: buildRejection(item) }] : [];
}

function buildResult(
  workingSet: WorkingSet,
  item: BatchItem,
  entry: LogEntry | undefined,
): WireResult {
  const id = item.sentId;
  const { outcome = buildRejection(item), entity, entityId } = entry ?? {};
  if (outcome.status === 'rejected' || !entity || !entityId) return { id, ...outcome };
  const row = workingSet.findRow(entity, entityId);
  const overwrote = outcome.overwrote && encodeTimestamps(outcome.overwrote);
  return { id, ...outcome, overwrote, row: row && encodeRow(entity, row) };
}

/**
 * Applies untrusted wire changes in order. A change whose id is in the log is not applied again.
 */
export async function applyBatch(write: CompanyWrite, inputs: unknown[]) {
  const { transaction, author } = write;
  const items = inputs.map(parseBatchItem);
  await preferIndexScans(transaction);
  const entriesById = await findLogEntries(
    transaction,
    author.companyId,
    items.flatMap(({ id }) => id ?? []),
  );
  const changes = items.flatMap(({ change }) =>
    change && !entriesById.has(change.id) ? change : [],
  );
  const workingSet = await loadWorkingSet(write, changes, [...entriesById.values()]);

  const newEntries: LogEntry[] = [];
  const results = items.map((item) => {
    const { id = '' } = item;
    if (!entriesById.has(id)) {
      for (const entry of applyItem(workingSet, item, author)) {
        entriesById.set(entry.id, entry);
        newEntries.push(entry);
      }
    }
    return buildResult(workingSet, item, entriesById.get(id));
  });

  for (const entity of ENTITIES) {
    const rows = workingSet.listModifiedRows(entity);
    if (rows.length > 0) await upsertRows(transaction, author.companyId, entity, rows);
  }
  await insertLogEntries(transaction, author, newEntries);
  return { results, hasDeletedFiles: workingSet.listModifiedRows('attachment').some(isDeleted) };
}
