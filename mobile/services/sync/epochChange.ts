import {
  decodeRows,
  isDeleted,
  isSameValue,
  listRowFields,
  NEVER_SYNCED,
  type AnyRow,
  type EntityRow,
} from '@lotline/core';
import { maxBy } from 'es-toolkit';
import type { SyncContext } from './context';
import { INITIAL_PULL_PROGRESS } from './storage/rowCache';

interface RowComparison extends EntityRow {
  /** The restored server's version of `row`, if it has one. */
  serverRow: AnyRow | undefined;
}

export function isEpochChanging({ cache }: SyncContext): boolean {
  return cache.manifest.retiredSegments.length > 0;
}

/**
 * Restarts the first sync after a server restore. The cached rows stay visible until it completes.
 */
export async function startEpochChange(
  { cache, replica }: SyncContext,
  epoch: string,
): Promise<void> {
  const retiredSegments = [...cache.manifest.retiredSegments, ...cache.manifest.segments];
  await cache.commitRows({}, { ...INITIAL_PULL_PROGRESS, epoch, segments: [], retiredSegments });
  replica.markRowsUnconfirmed();
}

async function compareRetiredRows({ cache, replica }: SyncContext): Promise<RowComparison[]> {
  const comparisons = new Map<string, RowComparison>();
  for (const segment of cache.manifest.retiredSegments) {
    const { entity } = segment;
    for (const row of decodeRows(await cache.readSegment(segment))) {
      const key = `${entity}/${row.id}`;
      if (row.syncedAt < (comparisons.get(key)?.row.syncedAt ?? NEVER_SYNCED)) continue;
      const current = replica.findConfirmedRow(entity, row.id);
      comparisons.set(key, {
        entity,
        row,
        serverRow: current?.syncedAt === NEVER_SYNCED ? undefined : current,
      });
    }
  }
  return [...comparisons.values()];
}

function hasSameContent({ entity, row, serverRow }: RowComparison): boolean {
  if (isDeleted(row)) return !serverRow || isDeleted(serverRow);
  return listRowFields(entity)
    .filter((field) => field !== 'syncedAt' && field !== 'updatedAt')
    .every((field) => isSameValue(row[field], serverRow?.[field]));
}

/**
 * A server row with a later `syncedAt` can still have lost data, if it was edited after the
 * restore. It is known to be complete only if the backup is at least as recent as this device's
 * copy.
 */
function selectLostRows(comparisons: RowComparison[]): RowComparison[] {
  const unchangedRows = comparisons.filter(
    ({ row, serverRow }) => row.syncedAt === serverRow?.syncedAt,
  );
  const earliestBackupTime =
    maxBy(unchangedRows, ({ row }) => row.syncedAt)?.row.syncedAt ?? NEVER_SYNCED;
  const isInBackup = ({ row, serverRow }: RowComparison) =>
    row.syncedAt <= Math.min(earliestBackupTime, serverRow?.syncedAt ?? NEVER_SYNCED);
  return comparisons.filter((comparison) => !isInBackup(comparison) && !hasSameContent(comparison));
}

/** Moves the rows that the restored server lacks into notices, then discards the previous cache. */
export async function finishEpochChange(context: SyncContext): Promise<void> {
  if (!isEpochChanging(context)) return;
  const { cache, notices, replica } = context;
  const groupId = `restored/${cache.manifest.epoch}`;
  for (const { entity, row, serverRow } of selectLostRows(await compareRetiredRows(context))) {
    // A tombstone has no content, so the server's row identifies what had been deleted.
    const values = isDeleted(row) ? { ...serverRow, ...row } : row;
    await notices.putItem({
      kind: 'restored',
      id: `${groupId}/${row.id}`,
      groupId,
      entity,
      values,
    });
  }
  await cache.commitRows({}, { retiredSegments: [] });
  replica.removeUnconfirmedRows();
  await cache.removeOrphanedSegments();
}
