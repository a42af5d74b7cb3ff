import {
  getParentId,
  packId,
  PARENT_FIELDS,
  type AnyRow,
  type Entity,
  type RowBatch,
} from '@lotline/core';
import { LazyRow } from './lazyRow';
import { EMPTY_LIST, SortedList } from './sortedList';

/** The rows of one entity as the user sees them: confirmed rows with pending writes on top. */
export class Table {
  private readonly rowsByPackedId = new Map<string, LazyRow>();
  private readonly listsByPackedParentId = new Map<string | undefined, SortedList>();
  /** Created by its first read, because most entities are only listed by parent. */
  private fullList: SortedList | undefined;
  /** For each row with a pending write, its confirmed version, if it has one. */
  private readonly undoLog = new Map<string, AnyRow | undefined>();

  constructor(
    private readonly entity: Entity,
    private readonly onRowChanged: (row: LazyRow) => void,
  ) {}

  /** Includes tombstones, as `listStoredRows` and `findRow` do. */
  countRows(): number {
    return this.rowsByPackedId.size;
  }

  listStoredRows(): AnyRow[] {
    return Array.from(this.rowsByPackedId.values(), (row) => row.decodeRow());
  }

  findRow(id: string): AnyRow | undefined {
    return this.rowsByPackedId.get(packId(id))?.decodeRow();
  }

  getFullList(): SortedList {
    this.fullList ??= new SortedList(this.entity, [...this.rowsByPackedId.values()]);
    return this.fullList;
  }

  findChildList(parentId: string): SortedList | undefined {
    return this.listsByPackedParentId.get(packId(parentId));
  }

  listChildren(parentId: string): readonly AnyRow[] {
    return this.findChildList(parentId)?.listRows() ?? EMPTY_LIST;
  }

  isPending(id: string): boolean {
    return this.undoLog.has(id);
  }

  findConfirmedRow(id: string): AnyRow | undefined {
    return this.isPending(id) ? this.undoLog.get(id) : this.findRow(id);
  }

  writePendingRow(row: AnyRow): void {
    this.undoLog.set(row.id, this.findConfirmedRow(row.id));
    this.writeRow(row);
  }

  rollBackPendingRows(): void {
    this.undoLog.forEach((row, id) => (row ? this.writeRow(row) : this.removeRow(id)));
    this.undoLog.clear();
  }

  /** Roll back the pending rows first. A row never replaces one with a later `syncedAt`. */
  putConfirmedRows(batch: RowBatch): void {
    for (const row of this.wrapBatch(batch)) {
      const current = this.rowsByPackedId.get(row.packedId);
      if (!current || row.readField('syncedAt') >= current.readField('syncedAt'))
        this.replaceRow(current, row);
    }
  }

  writeRow(row: AnyRow): void {
    const lazyRow = this.wrapRow(row);
    this.replaceRow(this.rowsByPackedId.get(lazyRow.packedId), lazyRow);
  }

  removeRow(id: string): void {
    const row = this.rowsByPackedId.get(packId(id));
    if (!row) return;
    this.markReplaced(row);
    this.rowsByPackedId.delete(row.packedId);
  }

  private wrapRow(row: AnyRow): LazyRow {
    const parentId = getParentId(this.entity, row);
    return new LazyRow(packId(row.id), parentId && packId(parentId), row);
  }

  private wrapBatch(batch: RowBatch): LazyRow[] {
    if (Array.isArray(batch)) return batch.map((row) => this.wrapRow(row));
    const parentField = PARENT_FIELDS[this.entity];
    const packedParentIds = parentField ? batch.listPackedIds(parentField) : [];
    return batch
      .listPackedIds('id')
      .map((packedId = '', index) => new LazyRow(packedId, packedParentIds[index], batch, index));
  }

  private replaceRow(previous: LazyRow | undefined, row: LazyRow): void {
    if (previous) this.markReplaced(previous);
    this.rowsByPackedId.set(row.packedId, row);
    this.fullList?.addRow(row);
    this.onRowChanged(row);
    if (!row.packedParentId) return;
    const childList = this.listsByPackedParentId.get(row.packedParentId);
    if (childList) childList.addRow(row);
    else this.listsByPackedParentId.set(row.packedParentId, new SortedList(this.entity, [row]));
  }

  private markReplaced(row: LazyRow): void {
    row.isReplaced = true;
    this.fullList?.invalidateList();
    this.listsByPackedParentId.get(row.packedParentId)?.invalidateList();
    this.onRowChanged(row);
  }
}
