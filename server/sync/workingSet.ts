import {
  getParentId,
  isDeleted,
  mapEntities,
  type Entity,
  type RowStore,
  type VersionedRow,
} from '@lotline/core';
import type { CompanyClock } from './companyClock';

/** The rows that one batch reads and writes, held in memory between a bulk load and a bulk save. */
export class WorkingSet implements RowStore {
  private readonly rowsById = mapEntities(() => new Map<string, VersionedRow>());
  private readonly rowsByParentId = mapEntities(
    () => new Map<string | undefined, Set<VersionedRow>>(),
  );
  private readonly modifiedRowsById = mapEntities(() => new Map<string, VersionedRow>());

  constructor(private readonly clock: Pick<CompanyClock, 'getNextSyncedAt' | 'allocateSyncedAt'>) {}

  findRow(entity: Entity, id: string): VersionedRow | undefined {
    return this.rowsById[entity].get(id);
  }

  listRows(entity: Entity): VersionedRow[] {
    return [...this.rowsById[entity].values()];
  }

  listChildren(entity: Entity, parentId: string): VersionedRow[] {
    return [...(this.rowsByParentId[entity].get(parentId) ?? [])].filter((row) => !isDeleted(row));
  }

  listModifiedRows(entity: Entity): VersionedRow[] {
    return [...this.modifiedRowsById[entity].values()];
  }

  getNextSyncedAt(): number {
    return this.clock.getNextSyncedAt();
  }

  putRow(entity: Entity, row: VersionedRow): void {
    this.clock.allocateSyncedAt();
    this.indexRow(entity, row);
    this.modifiedRowsById[entity].set(row.id, row);
  }

  /** Adds `row` without marking it as modified. */
  indexRow(entity: Entity, row: VersionedRow): void {
    const rowsByParentId = this.rowsByParentId[entity];
    const previous = this.findRow(entity, row.id);
    if (previous) rowsByParentId.get(getParentId(entity, previous))?.delete(previous);

    const parentId = getParentId(entity, row);
    rowsByParentId.set(parentId, (rowsByParentId.get(parentId) ?? new Set()).add(row));
    this.rowsById[entity].set(row.id, row);
  }
}
