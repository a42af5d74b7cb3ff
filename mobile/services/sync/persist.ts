import {
  decodeRows,
  NEVER_SYNCED,
  type BatchesByEntity,
  type RowsByEntity,
  type SyncPage,
} from '@lotline/core';
import { isEqual, mapValues } from 'es-toolkit';
import type { SyncContext } from './context';
import type { Manifest } from './storage/rowCache';

/** Writes server rows to the cache, then shows them. Writes nothing if nothing is new. */
export async function persistRows(
  { cache, replica }: SyncContext,
  rows: BatchesByEntity,
  update: Partial<Manifest>,
  batchTexts?: SyncPage['batchTexts'],
): Promise<void> {
  const hasRows = Object.values(rows).some((batch) => batch.length > 0);
  if (!hasRows && isEqual(cache.manifest, { ...cache.manifest, ...update })) return;
  await cache.commitRows(rows, update, batchTexts);
  replica.putConfirmedRows(rows);
}

/** Removes the rows that the cache already has in the same or a later version. */
export function omitKnownRows({ replica }: SyncContext, rows: BatchesByEntity): RowsByEntity {
  return mapValues(rows, (batch, entity) =>
    decodeRows(batch).filter(
      (row) => row.syncedAt > (replica.findConfirmedRow(entity, row.id)?.syncedAt ?? NEVER_SYNCED),
    ),
  );
}
