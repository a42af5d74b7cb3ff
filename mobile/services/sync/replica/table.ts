import {
  getParentId,
  packId,
  PARENT_FIELDS,
  type AnyRow,
  type ColumnBatch,
  type Entity,
  type RowBatch,
} from '@lotline/core';
import { RowMap } from './rowMap';
import { SortedList } from './sortedList';
import { getSortKey } from './sortKeys';

const NO_ROWS: readonly AnyRow[] = [];

/** The rows of one entity as the user sees them: confirmed rows with pending writes on top. */
export class Table {
  private readonly rowMap = new RowMap();
  /** By packed parent id, the rows that had that parent before its list was first read. */
  private readonly childIds = new Map<string, string[]>();
  /** The lists that have been read so far. */
  private readonly childLists = new Map<string, SortedList>();
  private fullList: SortedList | undefined;
  /** For each row with a pending write, its confirmed version, if it has one. */
  private readonly undoLog = new Map<string, AnyRow | undefined>();

  constructor(
    private readonly entity: Entity,
    private readonly onRowChanged: (packedId: string, packedParentId: string | undefined) => void,
  ) {}

  /** Includes tombstones, as `listStoredRows` and `findRow` do. */
  countRows(): number {
    return this.rowMap.size;
  }

  listStoredRows(): AnyRow[] {
    return this.rowMap.listRows(this.rowMap.listPackedIds());
  }

  findRow(id: string): AnyRow | undefined {
    return this.rowMap.findRow(packId(id));
  }

  getFullList(): SortedList {
    this.fullList ??= this.createList(this.rowMap.listPackedIds());
    return this.fullList;
  }

  listChildren(parentId: string): readonly AnyRow[] {
    const packedParentId = packId(parentId);
    const childIds = this.childIds.get(packedParentId);
    if (!childIds) return NO_ROWS;
    const list = this.childLists.get(packedParentId) ?? this.createList(childIds, parentId);
    this.childLists.set(packedParentId, list);
    return list.listRows();
  }

  isPending(id: string): boolean {
    return this.undoLog.has(id);
  }

  findConfirmedRow(id: string): AnyRow | undefined {
    return this.isPending(id) ? this.undoLog.get(id) : this.findRow(id);
  }

  writePendingRow(row: AnyRow): void {
    this.undoLog.set(row.id, this.findConfirmedRow(row.id));
    this.writeRow(row.id, row);
  }

  rollBackPendingRows(): void {
    this.undoLog.forEach((row, id) => this.writeRow(id, row));
    this.undoLog.clear();
  }

  /** Roll back the pending rows first. A row never replaces one with a later `syncedAt`. */
  putConfirmedRows(batch: RowBatch): void {
    for (const row of Array.isArray(batch) ? batch : this.addEncodedRows(batch)) {
      const current = this.findRow(row.id);
      if (!current || row.syncedAt >= current.syncedAt) this.writeRow(row.id, row);
    }
  }

  /** Removes the row if `row` is undefined. */
  writeRow(id: string, row: AnyRow | undefined): void {
    const packedId = packId(id);
    for (const version of [this.rowMap.findRow(packedId), row]) {
      const parentId = version && getParentId(this.entity, version);
      this.indexRow(packedId, parentId && packId(parentId));
    }
    this.rowMap.setRow(packedId, row);
  }

  /** Adds the rows that are new without decoding them, and returns the others. */
  private addEncodedRows(batch: ColumnBatch): AnyRow[] {
    const parentField = PARENT_FIELDS[this.entity];
    const packedParentIds = parentField ? batch.listPackedIds(parentField) : [];
    const knownRows: AnyRow[] = [];
    batch.listPackedIds('id').forEach((packedId = '', rowIndex) => {
      if (this.rowMap.hasRow(packedId)) {
        knownRows.push(batch.decodeRow(rowIndex));
      } else {
        this.rowMap.setEncodedRow(packedId, batch, rowIndex);
        this.indexRow(packedId, packedParentIds[rowIndex]);
      }
    });
    return knownRows;
  }

  private indexRow(packedId: string, packedParentId: string | undefined): void {
    this.fullList?.invalidateRow(packedId);
    this.onRowChanged(packedId, packedParentId);
    if (!packedParentId) return;
    const childList = this.childLists.get(packedParentId);
    const childIds = this.childIds.get(packedParentId);
    if (childList) childList.invalidateRow(packedId);
    else if (childIds) childIds.push(packedId);
    else this.childIds.set(packedParentId, [packedId]);
  }

  /** Lists the live rows, and if `parentId` is given, only its children. */
  private createList(candidateIds: string[], parentId?: string): SortedList {
    const parentField = PARENT_FIELDS[this.entity] ?? '';
    return new SortedList(this.rowMap, candidateIds, (packedId) => {
      const readField = this.rowMap.findFieldReader(packedId);
      if (!readField || readField('deletedAt') != null) return undefined;
      if (parentId && readField(parentField) !== parentId) return undefined;
      return getSortKey(this.entity, readField);
    });
  }
}
