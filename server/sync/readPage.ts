import { ROW_KEY_LENGTH, type Entity, type SyncPage, type SyncQuery } from '@lotline/core';
import { memoize } from 'es-toolkit';
import { getOnlyRow, type Database } from '../db/database';
import { ROW_KEY_ORDER, SYNCED_AT_ORDER, type PageOrder } from './pageOrder';
import { prepareClockQuery, preparePageQuery } from './pageQuery';

export interface Page extends Pick<SyncPage, 'next' | 'nextKey' | 'hasMore' | 'epoch'> {
  /** Each entity's rows, in the columnar format. */
  batchTexts: Partial<Record<Entity, string | null>>;
  lastSyncedAt: number;
  databaseTime: number;
}

function incrementRowKey(key: string): string {
  return (BigInt(`0x${key}`) + 1n).toString(16).padStart(ROW_KEY_LENGTH, '0');
}

/** Returns a function that reads the page for a `GET /sync` request. */
export function createPageReader(database: Database) {
  const memoizePageQuery = (order: PageOrder) =>
    memoize((entities: Entity[]) => preparePageQuery(database, entities, order), {
      getCacheKey: String,
    });
  const getChangesQuery = memoizePageQuery(SYNCED_AT_ORDER);
  const getKeyRangeQuery = memoizePageQuery(ROW_KEY_ORDER);
  const clockQuery = prepareClockQuery(database);

  async function readChanges(
    companyId: string,
    { since = 0, entities, pageBytes }: SyncQuery,
  ): Promise<Page> {
    // Most polls find nothing new, which the clock row alone shows.
    const clock = getOnlyRow(await clockQuery.execute({ companyId }));
    if (clock.lastSyncedAt <= since)
      return { ...clock, batchTexts: {}, next: since, hasMore: false };

    const parameters = { companyId, from: since + 1, to: Infinity, pageBytes };
    const page = getOnlyRow(await getChangesQuery(entities).execute(parameters));
    const next = Number(page.endPosition ?? page.lastSyncedAt);
    return { ...page, next, hasMore: next < page.lastSyncedAt };
  }

  async function readKeyRange(
    companyId: string,
    { fromKey = '', toKey = '', entities, pageBytes }: SyncQuery,
  ): Promise<Page> {
    const from = fromKey.padEnd(ROW_KEY_LENGTH, '0');
    const to = toKey.padEnd(ROW_KEY_LENGTH, 'f');
    const { endPosition, ...page } = getOnlyRow(
      await getKeyRangeQuery(entities).execute({ companyId, from, to, pageBytes }),
    );
    const nextKey = endPosition && endPosition < to ? incrementRowKey(endPosition) : undefined;
    return { ...page, next: page.lastSyncedAt, nextKey, hasMore: nextKey !== undefined };
  }

  return function readPage(companyId: string, query: SyncQuery): Promise<Page> {
    const isKeyRange = query.fromKey || query.toKey;
    return isKeyRange ? readKeyRange(companyId, query) : readChanges(companyId, query);
  };
}
