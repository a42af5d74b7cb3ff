import type { AnyRow } from '@lotline/core';
import type { RowMap } from './rowMap';

export type SortKey = string | number;

export interface ListEntry {
  /** Packed. `findRow` accepts either form. */
  id: string;
  sortKey: SortKey;
}

function compareEntries(left: ListEntry, right: ListEntry): number {
  if (left.sortKey === right.sortKey) return left.id < right.id ? -1 : 1;
  return left.sortKey < right.sortKey ? -1 : 1;
}

function mergeSortedEntries(left: ListEntry[], right: ListEntry[]): ListEntry[] {
  const merged: ListEntry[] = [];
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
 * Keeps some of a table's rows sorted. A write takes constant time. A read merges only the changed
 * rows, and returns the same array until the list changes again.
 */
export class SortedList {
  private entries: readonly ListEntry[] = [];
  private rows: readonly AnyRow[] | undefined;
  /** The rows that entered, left or changed since `entries` was built. */
  private readonly changedIds: Set<string>;

  /** `findSortKey` returns undefined for a row that does not belong in the list. */
  constructor(
    private readonly rowMap: RowMap,
    candidateIds: string[],
    private readonly findSortKey: (packedId: string) => SortKey | undefined,
  ) {
    this.changedIds = new Set(candidateIds);
  }

  invalidateRow(packedId: string): void {
    this.changedIds.add(packedId);
    this.rows = undefined;
  }

  /** Unlike `listRows`, decodes no row. */
  listEntries(): readonly ListEntry[] {
    if (this.changedIds.size > 0) this.mergeChanges();
    return this.entries;
  }

  listRows(): readonly AnyRow[] {
    this.rows ??= this.rowMap.listRows(this.listEntries().map(({ id }) => id));
    return this.rows;
  }

  private mergeChanges(): void {
    const changedEntries: ListEntry[] = [];
    this.changedIds.forEach((packedId) => {
      const sortKey = this.findSortKey(packedId);
      if (sortKey !== undefined) changedEntries.push({ id: packedId, sortKey });
    });
    const unchangedEntries = this.entries.filter(({ id }) => !this.changedIds.has(id));
    this.entries = mergeSortedEntries(unchangedEntries, changedEntries.sort(compareEntries));
    this.changedIds.clear();
  }
}
