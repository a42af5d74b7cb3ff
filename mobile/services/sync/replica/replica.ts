import {
  ENTITIES,
  getParentId,
  isDeleted,
  listSideEffects,
  mapEntities,
  NEVER_SYNCED,
  projectChange,
  type AnyRow,
  type Author,
  type BatchesByEntity,
  type Change,
  type Entity,
  type Row,
  type RowReader,
  type RowsByEntity,
} from '@lotline/core';
import { AccountSearch } from './accountSearch';
import type { LazyRow } from './lazyRow';
import { EMPTY_LIST } from './sortedList';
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
  /** Reads the tables as they are, without replaying the queue. */
  private readonly tableReader: RowReader = {
    findRow: (entity, id) => this.tables[entity].findRow(id),
    listChildren: (entity, parentId) => this.tables[entity].listChildren(parentId),
  };
  private replayedChanges: Change[] = [];

  constructor(
    private readonly author: Author,
    private readonly queue: { items: readonly Change[] },
  ) {}

  findRow(entity: Entity, id: string): AnyRow | undefined {
    return this.getReplayedTable(entity).findRow(id);
  }

  listRows<E extends Entity>(entity: E): readonly Row<E>[] {
    return this.getReplayedTable(entity).getFullList().listRows() as readonly Row<E>[];
  }

  listChildren<E extends Entity>(entity: E, parentId: string): readonly Row<E>[] {
    return this.getReplayedTable(entity).listChildren(parentId) as readonly Row<E>[];
  }

  /** Like `listRows`, or with `parentId` like `listChildren`, but decodes no row. */
  listLazyRows<E extends Entity>(entity: E, parentId?: string): readonly LazyRow<Row<E>>[] {
    const table = this.getReplayedTable(entity);
    const list = parentId ? table.findChildList(parentId) : table.getFullList();
    return (list?.listLazyRows() ?? EMPTY_LIST) as readonly LazyRow<Row<E>>[];
  }

  isPending(entity: Entity, id: string): boolean {
    return this.getReplayedTable(entity).isPending(id);
  }

  /** Includes tombstones. */
  countRows(entity: Entity): number {
    return this.getReplayedTable(entity).countRows();
  }

  findConfirmedRow(entity: Entity, id: string): AnyRow | undefined {
    return this.tables[entity].findConfirmedRow(id);
  }

  /** A row never replaces one with a later `syncedAt`. */
  putConfirmedRows(rows: BatchesByEntity): void {
    this.rollBackQueue();
    for (const entity of ENTITIES) this.tables[entity].putConfirmedRows(rows[entity] ?? []);
  }

  /**
   * Returns the confirmed rows that the server must have changed along with `acknowledgedRows`,
   * such as a deleted account's children. They keep their `syncedAt`, so the next pull replaces
   * them.
   */
  deriveSideEffects(acknowledgedRows: RowsByEntity): RowsByEntity {
    this.rollBackQueue();
    const derivedRows: RowsByEntity = {};
    for (const entity of ENTITIES) {
      for (const row of acknowledgedRows[entity] ?? []) {
        const effects = listSideEffects(this.tableReader, { entity, row }, row.updatedAt);
        for (const effect of effects) {
          // A teammate may have moved a task out of a deleted account. The server then leaves its
          // comments unchanged, and no pull would bring them back.
          const isGrandchild = isDeleted(row) && getParentId(effect.entity, effect.row) !== row.id;
          if (isGrandchild || effect.row.syncedAt > row.syncedAt) continue;
          (derivedRows[effect.entity] ??= []).push(effect.row);
        }
      }
    }
    return derivedRows;
  }

  /** After a server restore, keeps every row visible but lets any pulled version replace it. */
  markRowsUnconfirmed(): void {
    this.rollBackQueue();
    for (const table of Object.values(this.tables)) {
      for (const row of table.listStoredRows()) table.writeRow({ ...row, syncedAt: NEVER_SYNCED });
    }
  }

  removeUnconfirmedRows(): void {
    this.rollBackQueue();
    for (const table of Object.values(this.tables)) {
      for (const row of table.listStoredRows()) {
        if (row.syncedAt === NEVER_SYNCED) table.removeRow(row.id);
      }
    }
  }

  /** The queue is replayed on the next read, so several updates in a row cost one replay. */
  private getReplayedTable(entity: Entity): Table {
    const { items } = this.queue;
    const hasRemovals = items[this.replayedChanges.length - 1] !== this.replayedChanges.at(-1);
    if (hasRemovals) this.rollBackQueue();
    for (const change of items.slice(this.replayedChanges.length)) {
      for (const write of projectChange(this.tableReader, change, this.author)) {
        this.tables[write.entity].writePendingRow(write.row);
      }
      this.replayedChanges.push(change);
    }
    return this.tables[entity];
  }

  private rollBackQueue(): void {
    for (const table of Object.values(this.tables)) table.rollBackPendingRows();
    this.replayedChanges = [];
  }
}
