import {
  isDeleted,
  listDescendants,
  PARENT_FIELDS,
  REFERENCED_ENTITIES,
  type RowReader,
} from '../entities';
import { listOtherPrimaryContacts } from '../rules/contact';
import { getEntityRules } from '../rules/registry';
import type { RuleContext } from '../rules/types';
import type { AnyRow, EntityRow, FieldValues } from '../schemas/rows';
import type { Author, Change } from './types';

/** The `syncedAt` of a row that the server has not confirmed. */
export const NEVER_SYNCED = 0;

export function createRuleContext(reader: RowReader, change: Change, author: Author): RuleContext {
  return { reader, author, op: change.op, time: change.createdAt };
}

function assignValues(row: AnyRow, values: FieldValues, time: number): AnyRow {
  return { ...row, ...values, updatedAt: Math.max(row.updatedAt, time) };
}

/** Returns the target row of `change` with every field of its payload applied. */
export function buildChangedRow(
  previous: AnyRow | undefined,
  { entity, entityId, op, payload }: Change,
  context: RuleContext,
): AnyRow {
  const { time } = context;
  const rules = getEntityRules(entity);
  if (!previous) {
    const values = rules.completeCreate?.(payload, context) ?? payload;
    return { ...values, id: entityId, createdAt: time, updatedAt: time, syncedAt: NEVER_SYNCED };
  }
  if (op === 'delete') return assignValues(previous, { deletedAt: time }, time);
  return assignValues(
    previous,
    rules.completeUpdate?.(previous, payload, context) ?? payload,
    time,
  );
}

/** Returns the other rows that must change for `row` to be stored: cascades and the old primary. */
export function listSideEffects(
  reader: RowReader,
  { entity, row }: EntityRow,
  time: number,
): EntityRow[] {
  if (isDeleted(row)) {
    return listDescendants(reader, entity, row.id).map((child) => ({
      entity: child.entity,
      row: assignValues(child.row, { deletedAt: time }, time),
    }));
  }
  if (entity === 'contact' && row.isPrimary) {
    return listOtherPrimaryContacts(reader, row).map((contact) => ({
      entity,
      row: assignValues(contact, { isPrimary: false }, time),
    }));
  }
  return [];
}

function hasDeletedParent(reader: RowReader, { entity, row }: EntityRow): boolean {
  const field = PARENT_FIELDS[entity];
  const parent = field && reader.findRow(REFERENCED_ENTITIES[field], String(row[field]));
  return parent !== undefined && isDeleted(parent);
}

/** Predicts the rows that `change` writes if it wins. Returns none if it can no longer apply. */
export function projectChange(reader: RowReader, change: Change, author: Author): EntityRow[] {
  const previous = reader.findRow(change.entity, change.entityId);
  const isApplicable = {
    create: !previous,
    update: previous && !isDeleted(previous),
    // A delete applies to a tombstone too, because its children may not be hidden yet.
    delete: previous !== undefined,
  };
  if (!isApplicable[change.op]) return [];

  const row = buildChangedRow(previous, change, createRuleContext(reader, change, author));
  const target = { entity: change.entity, row };
  if (change.op !== 'delete' && hasDeletedParent(reader, target)) return [];
  return [...listSideEffects(reader, target, change.createdAt), target];
}
