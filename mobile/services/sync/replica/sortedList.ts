import type { AnyRow, Entity } from '@lotline/core';
import type { LazyRow } from './lazyRow';
import { getSortKey, type SortKey } from './sortKeys';

interface Entry {
  sortKey: SortKey;
  row: LazyRow;
}

export const EMPTY_LIST: readonly never[] = [];

function compareEntries(left: Entry, right: Entry): number {
  if (left.sortKey === right.sortKey) return left.row.packedId < right.row.packedId ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
}

function mergeSortedEntries(left: Entry[], right: Entry[]): Entry[] {
  const merged: Entry[] = [];
  let rightIndex = 0;
  for (const leftEntry of left) {
    let rightEntry = right[rightIndex];
    while (rightEntry && compareEntries(rightEntry, leftEntry) < 0) {
      merged.push(rightEntry);
      rightEntry = right[++rightIndex];
    }
    merged.push(leftEntry);
  }
  return merged.concat(right.slice(rightIndex));
}

/**
 * Keeps the live versions of its rows sorted. A write takes constant time. A read merges only the
 * added rows, and returns the same array until the list changes again.
 */
export class SortedList {
  private entries: readonly Entry[] = EMPTY_LIST;
  private lazyRows: readonly LazyRow[] | undefined;
  private rows: readonly AnyRow[] | undefined;

  constructor(
    private readonly entity: Entity,
    private addedRows: LazyRow[] = [],
  ) {}

  addRow(row: LazyRow): void {
    this.addedRows.push(row);
    this.invalidateList();
  }

  /** Call when one of the list's rows is replaced. */
  invalidateList(): void {
    this.lazyRows = undefined;
    this.rows = undefined;
  }

  listLazyRows(): readonly LazyRow[] {
    this.lazyRows ??= this.refreshEntries().map(({ row }) => row);
    return this.lazyRows;
  }

  listRows(): readonly AnyRow[] {
    this.rows ??= this.listLazyRows().map((row) => row.decodeRow());
    return this.rows;
  }

  private refreshEntries(): readonly Entry[] {
    const keptEntries = this.entries.filter(({ row }) => !row.isReplaced);
    const addedEntries = this.addedRows
      .filter((row) => !row.isReplaced && row.readField('deletedAt') == null)
      .map((row) => ({ sortKey: getSortKey(this.entity, row), row }));
    this.addedRows = [];
    this.entries = mergeSortedEntries(keptEntries, addedEntries.sort(compareEntries));
    return this.entries;
  }
}
