import {
  ENTITIES,
  listSideEffects,
  mapEntities,
  NEVER_SYNCED,
  projectChange,
  type AnyRow,
  type Author,
  type Change,
  type Entity,
  type Row,
  type RowReader,
  type RowsByEntity,
} from '@lotline/core';
import { AccountSearch } from './accountSearch';
import { Table } from './table';

/**
 * The company's rows in memory: the server's rows with the queue replayed on top. Rows and lists
 * are immutable and keep their identity until they change, so they are safe to select from React.
 */
export class Replica implements RowReader {
  readonly accountSearch: AccountSearch = new AccountSearch(this);
  private readonly tables = mapEntities(
    (entity) => new Table(entity, (row) => this.accountSearch.invalidateRow(entity, row)),
  );

  constructor(private readonly author: Author) {}

  findRow(entity: Entity, id: string): AnyRow | undefined {
    return this.tables[entity].rowsById.get(id);
  }

  findConfirmedRow(entity: Entity, id: string): AnyRow | undefined {
    return this.tables[entity].findConfirmedRow(id);
  }

  listRows<E extends Entity>(entity: E): readonly Row<E>[] {
    return this.tables[entity].listRows() as readonly Row<E>[];
  }

  listChildren<E extends Entity>(entity: E, parentId: string): readonly Row<E>[] {
    return this.tables[entity].listChildren(parentId) as readonly Row<E>[];
  }

  /** Includes tombstones. */
  countRows(entity: Entity): number {
    return this.tables[entity].rowsById.size;
  }

  isPending(entity: Entity, id: string): boolean {
    return this.tables[entity].isPending(id);
  }

  applyPendingChange(change: Change): void {
    for (const { entity, row } of projectChange(this, change, this.author)) {
      this.tables[entity].writePendingRow(row);
    }
  }

  /** A row never replaces one with a later `syncedAt`. */
  putConfirmedRows(rows: RowsByEntity, queue: readonly Change[]): void {
    this.rebaseQueue(queue, (table, entity) => {
      for (const row of rows[entity] ?? []) {
        const current = table.rowsById.get(row.id);
        if (!current || row.syncedAt >= current.syncedAt) table.writeRow(row.id, row);
      }
    });
  }

  /**
   * Returns the confirmed rows that the server must have changed along with `acknowledgedRows`,
   * such as a deleted account's children. They keep their `syncedAt`, so the next pull replaces them.
   */
  deriveSideEffects(acknowledgedRows: RowsByEntity, queue: readonly Change[]): RowsByEntity {
    const derivedRows: RowsByEntity = {};
    this.rebaseQueue(queue, (_table, entity) => {
      for (const row of acknowledgedRows[entity] ?? []) {
        for (const effect of listSideEffects(this, { entity, row }, row.updatedAt)) {
          if (effect.row.syncedAt < row.syncedAt)
            (derivedRows[effect.entity] ??= []).push(effect.row);
        }
      }
    });
    return derivedRows;
  }

  /** After a server restore, keeps every row visible but lets any pulled version replace it. */
  markRowsUnconfirmed(queue: readonly Change[]): void {
    this.rebaseQueue(queue, (table) => {
      table.rowsById.forEach((row, id) => table.writeRow(id, { ...row, syncedAt: NEVER_SYNCED }));
    });
  }

  removeUnconfirmedRows(queue: readonly Change[]): void {
    this.rebaseQueue(queue, (table) => {
      table.rowsById.forEach((row, id) => {
        if (row.syncedAt === NEVER_SYNCED) table.writeRow(id, undefined);
      });
    });
  }

  /** Rolls back the pending writes, visits each table of confirmed rows, then replays `queue`. */
  private rebaseQueue(
    queue: readonly Change[],
    visitTable: (table: Table, entity: Entity) => void,
  ): void {
    for (const entity of ENTITIES) this.tables[entity].rollBackPendingRows();
    for (const entity of ENTITIES) visitTable(this.tables[entity], entity);
    for (const change of queue) this.applyPendingChange(change);
  }
}
