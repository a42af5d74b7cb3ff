import { ENTITIES, MAX_PAGE_BYTES, type Entity, type SyncPage } from '@lotline/core';
import { difference, range } from 'es-toolkit';
import type { PageRequest } from '@/services/api/sync';

export type PullQuery = Omit<PageRequest, 'pageBytes'>;

const PRIORITY_ENTITIES: Entity[] = ['member', 'account', 'contact', 'task'];
export const HISTORY_ENTITIES: Entity[] = ['activity', 'taskComment'];

/**
 * In this order the app is usable before the history arrives. They page by row key, which keeps an
 * account's rows together, so that its id is compressed once.
 */
export const FIRST_SYNC_QUERIES: PullQuery[] = [
  PRIORITY_ENTITIES,
  difference(ENTITIES, [...PRIORITY_ENTITIES, ...HISTORY_ENTITIES]),
  HISTORY_ENTITIES,
].map((entities) => ({ entities, fromKey: '0' }));

const MAX_RANGE_COUNT = 32;
/** Less than a page, because a range's size is an estimate. */
const RANGE_BYTES = 0.9 * MAX_PAGE_BYTES;
const PREFIX_LENGTH = 4;
const PREFIX_COUNT = 16 ** PREFIX_LENGTH;

/**
 * Splits the keys from `fromKey` on into ranges of about one page. Ids are random, so the size of
 * the rows before `fromKey` predicts the size of the rest.
 */
function splitKeyRange(fromKey: string, precedingBytes: number): PullQuery[] {
  const formatPrefix = (prefix: number) => prefix.toString(16).padStart(PREFIX_LENGTH, '0');
  const firstPrefix = parseInt(fromKey.slice(0, PREFIX_LENGTH), 16);
  const remainingPrefixCount = PREFIX_COUNT - firstPrefix;
  const remainingBytes = (precedingBytes * remainingPrefixCount) / (firstPrefix + 1);
  const rangeCount = Math.min(Math.ceil(remainingBytes / RANGE_BYTES), MAX_RANGE_COUNT);
  const width = Math.ceil(remainingPrefixCount / rangeCount);
  return range(firstPrefix, PREFIX_COUNT, width).map((prefix) => ({
    fromKey: prefix === firstPrefix ? fromKey : formatPrefix(prefix),
    toKey: formatPrefix(Math.min(prefix + width, PREFIX_COUNT) - 1),
  }));
}

export function isWholeKeyRange({ fromKey, toKey }: PullQuery): boolean {
  return fromKey !== undefined && toKey === undefined;
}

/** Returns the queries for the requested rows that follow `page`. They can run in parallel. */
export function listFollowingQueries(
  { pageBytes, ...query }: PageRequest,
  page: SyncPage,
): PullQuery[] {
  if (!query.fromKey) return page.hasMore ? [{ ...query, since: page.next }] : [];
  if (!page.nextKey) return [];
  const keyRanges = isWholeKeyRange(query)
    ? splitKeyRange(page.nextKey, pageBytes)
    : [{ fromKey: page.nextKey }];
  return keyRanges.map((keyRange) => ({ ...query, ...keyRange }));
}
