import { getParentId, type AnyRow, type Entity } from '@lotline/core';
import { SortedIndex } from './sortedIndex';
import { getSortKey } from './sortKeys';

/** The rows of one entity as the user sees them: confirmed rows with pending writes on top. */
export class Table {
  readonly rowsById = new Map<string, AnyRow>();
  private readonly allRowsIndex: SortedIndex;
  private readonly parentIndex: SortedIndex;
  /** For each row with a pending write, its confirmed version, if it has one. */
  private readonly undoLog = new Map<string, AnyRow | undefined>();

  constructor(
    entity: Entity,
    private readonly onRowChanged: (row: AnyRow) => void,
  ) {
    const getRowSortKey = (row: AnyRow) => getSortKey(entity, row);
    this.allRowsIndex = new SortedIndex(this.rowsById, () => null, getRowSortKey);
    this.parentIndex = new SortedIndex(
      this.rowsById,
      (row) => getParentId(entity, row),
      getRowSortKey,
    );
  }

  listRows(): readonly AnyRow[] {
    return this.allRowsIndex.listRows(null);
  }

  listChildren(parentId: string): readonly AnyRow[] {
    return this.parentIndex.listRows(parentId);
  }

  isPending(id: string): boolean {
    return this.undoLog.has(id);
  }

  findConfirmedRow(id: string): AnyRow | undefined {
    return this.isPending(id) ? this.undoLog.get(id) : this.rowsById.get(id);
  }

  writePendingRow(row: AnyRow): void {
    this.undoLog.set(row.id, this.findConfirmedRow(row.id));
    this.writeRow(row.id, row);
  }

  rollBackPendingRows(): void {
    this.undoLog.forEach((row, id) => this.writeRow(id, row));
    this.undoLog.clear();
  }

  /**
   * Removes the row if `row` is undefined. Roll back pending rows before writing a confirmed one.
   */
  writeRow(id: string, row: AnyRow | undefined): void {
    const previous = this.rowsById.get(id);
    if (previous) this.invalidateRow(previous);
    if (row) {
      this.rowsById.set(id, row);
      this.invalidateRow(row);
    } else {
      this.rowsById.delete(id);
    }
  }

  private invalidateRow(row: AnyRow): void {
    this.allRowsIndex.invalidateRow(row);
    this.parentIndex.invalidateRow(row);
    this.onRowChanged(row);
  }
}
