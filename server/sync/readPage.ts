import {
  decodeColumns,
  encodeRow,
  encodeTimestamp,
  ENTITIES,
  SYNC_KEYS,
  type Columns,
  type Entity,
  type FieldValues,
  type SyncQuery,
} from '@lotline/core';
import { intersection, memoize, sortBy } from 'es-toolkit';
import { getOnlyRow, type Database } from '../db/database';
import { FIXED_ROW_BYTES, prepareClockQuery, preparePageQuery } from './pageQuery';

function convertToPlainRows(columnsJson: string): Record<string, FieldValues[]> {
  const columnsByKey = JSON.parse(columnsJson) as Record<string, Columns>;
  const rowsByKey: Record<string, FieldValues[]> = {};
  for (const entity of ENTITIES) {
    const columns = columnsByKey[SYNC_KEYS[entity]];
    if (!columns) continue;
    const rows = sortBy(decodeColumns(columns), ['syncedAt']);
    rowsByKey[SYNC_KEYS[entity]] = rows.map((row) => encodeRow(entity, row));
  }
  return rowsByKey;
}

/** Returns a function that builds the JSON body of a `GET /sync` response. */
export function createPageReader(database: Database) {
  const clockQuery = prepareClockQuery(database);
  const getPageQuery = memoize((entities: Entity[]) => preparePageQuery(database, entities), {
    getCacheKey: String,
  });

  async function queryPage(
    companyId: string,
    since: number,
    { entities = ENTITIES, pageBytes, lookahead }: SyncQuery,
  ) {
    // Most polls find nothing new, which the clock row alone shows.
    const clock = getOnlyRow(await clockQuery.execute({ companyId }));
    if (clock.lastSyncedAt <= since) return { ...clock, pageEnds: null, columnsJson: '{}' };

    // One row more than the requested pages can hold shows whether another page follows.
    const scanLimit = Math.ceil(((lookahead + 1) * pageBytes) / FIXED_ROW_BYTES) + 1;
    const pageQuery = getPageQuery(intersection(ENTITIES, entities));
    return getOnlyRow(await pageQuery.execute({ companyId, since, pageBytes, scanLimit }));
  }

  return async function readPage(companyId: string, query: SyncQuery): Promise<string> {
    const since = query.since ?? 0;
    const page = await queryPage(companyId, since, query);
    // No page starts at the end of the last one.
    const [nextCursor, ...upcoming] = (page.pageEnds ?? []).slice(0, -1);
    const envelope = {
      next: encodeTimestamp(nextCursor ?? Math.max(page.lastSyncedAt, since)),
      hasMore: nextCursor !== undefined,
      upcoming:
        query.lookahead > 0 ? upcoming.slice(0, query.lookahead).map(encodeTimestamp) : undefined,
      // Never before a `syncedAt`, so that an edit timed after it wins against every pulled row.
      serverTime: encodeTimestamp(Math.max(page.databaseTime, page.lastSyncedAt)),
      epoch: page.epoch,
    };
    if (query.format === 'rows') {
      return JSON.stringify({ rows: convertToPlainRows(page.columnsJson), ...envelope });
    }
    // `columnsJson` is inserted as text, to avoid parsing and serializing it again.
    return `{"rows":{},"columns":${page.columnsJson},${JSON.stringify(envelope).slice(1)}`;
  };
}
