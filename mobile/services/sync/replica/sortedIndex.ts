import { isDeleted, type AnyRow } from '@lotline/core';

export type SortKey = string | number;

interface Entry {
  sortKey: SortKey;
  row: AnyRow;
}

interface Group {
  entries: readonly Entry[];
  rows: readonly AnyRow[];
  /** The rows that entered, left or changed since `entries` was built. */
  changedIds: string[];
}

const EMPTY_LIST: readonly never[] = [];

function compareEntries(left: Entry, right: Entry): number {
  if (left.sortKey === right.sortKey) return left.row.id < right.row.id ? -1 : 1;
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
 * Groups a table's live rows by a key and keeps each group sorted. A write takes constant time. A
 * read merges only the changed rows, and returns the same array until the group changes again.
 */
export class SortedIndex {
  private readonly groups = new Map<unknown, Group>();

  constructor(
    private readonly rowsById: ReadonlyMap<string, AnyRow>,
    private readonly getGroupKey: (row: AnyRow) => unknown,
    private readonly getSortKey: (row: AnyRow) => SortKey,
  ) {}

  /** Call with both the old and the new version of a changed row. */
  invalidateRow(row: AnyRow): void {
    const groupKey = this.getGroupKey(row);
    if (groupKey === undefined) return;
    const group = this.groups.get(groupKey);
    if (group) group.changedIds.push(row.id);
    else this.groups.set(groupKey, { entries: EMPTY_LIST, rows: EMPTY_LIST, changedIds: [row.id] });
  }

  listRows(groupKey: unknown): readonly AnyRow[] {
    const group = this.groups.get(groupKey);
    if (!group) return EMPTY_LIST;
    if (group.changedIds.length > 0) this.refreshGroup(group, groupKey);
    return group.rows;
  }

  private refreshGroup(group: Group, groupKey: unknown): void {
    const changedIds = new Set(group.changedIds);
    const changedEntries: Entry[] = [];
    changedIds.forEach((id) => {
      const row = this.rowsById.get(id);
      if (row && !isDeleted(row) && this.getGroupKey(row) === groupKey) {
        changedEntries.push({ sortKey: this.getSortKey(row), row });
      }
    });
    const unchangedEntries = group.entries.filter(({ row }) => !changedIds.has(row.id));
    group.entries = mergeSortedEntries(unchangedEntries, changedEntries.sort(compareEntries));
    group.rows = group.entries.map(({ row }) => row);
    group.changedIds = [];
  }
}
