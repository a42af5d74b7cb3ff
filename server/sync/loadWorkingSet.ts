import {
  ENTITIES,
  getParentId,
  listChildEntities,
  listReferences,
  mapEntities,
  PARENT_FIELDS,
  type Change,
  type Entity,
} from '@lotline/core';
import { matchAnyId } from '../db/database';
import type { LogEntry } from './changeLog';
import type { CompanyWrite } from './companyClock';
import { getEntityColumn, selectRows } from './entityTables';
import { WorkingSet } from './workingSet';

type IdsByEntity = Record<Entity, Set<string>>;
type ChangeTarget = Pick<Change, 'entity' | 'entityId' | 'op' | 'payload'>;

/** Collects the ids of the rows that `changes` and `replays` target or reference. */
function collectRowIds(changes: ChangeTarget[], replays: LogEntry[]): IdsByEntity {
  const rowIds = mapEntities(() => new Set<string>());
  for (const { entity, entityId } of [...changes, ...replays]) {
    if (entity && entityId) rowIds[entity].add(entityId);
  }
  for (const { payload } of changes) {
    for (const { entity, id } of listReferences(payload)) rowIds[entity].add(id);
  }
  return rowIds;
}

/** Collects, for each child entity, the parents whose children a side effect can modify. */
function collectParentIds(changes: ChangeTarget[], workingSet: WorkingSet): IdsByEntity {
  const parentIds = mapEntities(() => new Set<string>());
  const setsPrimaryContact = changes.some((change) => change.payload.isPrimary);
  for (const { entity, entityId, op, payload } of changes) {
    if (op === 'delete') {
      for (const child of listChildEntities(entity)) parentIds[child].add(entityId);
    } else if (entity === 'contact' && setsPrimaryContact) {
      const accountId = getParentId(entity, workingSet.findRow(entity, entityId) ?? payload);
      if (accountId) parentIds.contact.add(accountId);
    }
  }
  return parentIds;
}

/** Loads every row that applying `changes` can read, with at most two queries for each entity. */
export async function loadWorkingSet(
  { transaction, clock, author }: CompanyWrite,
  changes: ChangeTarget[],
  replays: LogEntry[] = [],
): Promise<WorkingSet> {
  const workingSet = new WorkingSet(clock);

  async function loadRows(entity: Entity, field: string | undefined, ids: Set<string>) {
    if (!field || ids.size === 0) return;
    const condition = matchAnyId(getEntityColumn(entity, field), ids);
    const rows = await selectRows(transaction, author.companyId, entity, condition);
    for (const row of rows) workingSet.indexRow(entity, row);
  }

  const rowIds = collectRowIds(changes, replays);
  for (const entity of ENTITIES) await loadRows(entity, 'id', rowIds[entity]);

  const parentIds = collectParentIds(changes, workingSet);
  const deletesAccount = parentIds.task.size > 0;
  for (const entity of ENTITIES) {
    // Any loaded task can belong to the deleted account by then, because a change can move a task.
    if (entity === 'taskComment' && deletesAccount) {
      for (const task of workingSet.listRows('task')) parentIds.taskComment.add(task.id);
    }
    await loadRows(entity, PARENT_FIELDS[entity], parentIds[entity]);
  }
  return workingSet;
}
