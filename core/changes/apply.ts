import { pick } from 'es-toolkit';
import { isDeleted, type RowReader } from '../entities';
import { ACTIVITY_EDIT_DELIVERY_WINDOW_MS } from '../rules/activity';
import type { Entity, EntityRow, FieldValues } from '../schemas/rows';
import { isSameValue, updateFieldVersions, type VersionedRow } from './fieldVersions';
import { findOverwrittenValues, mergeFields } from './merge';
import { buildChangedRow, createRuleContext, listSideEffects } from './project';
import type { Author, Change, ChangeOutcome, RowEdit, Violation } from './types';
import { findAccessViolation, findMergedRowViolation } from './validate';

/** One company's authoritative rows, under its clock lock. */
export interface RowStore extends RowReader<VersionedRow> {
  /** The `syncedAt` that the next `putRow` call must use. */
  getNextSyncedAt(): number;
  putRow(entity: Entity, row: VersionedRow): void;
}

export interface AppliedChange {
  outcome: ChangeOutcome;
  /** Undefined if no value of the target row changed. */
  edit?: RowEdit;
  sideEffects?: RowEdit[];
}

function rejectChange({ message }: Violation): AppliedChange {
  return { outcome: { status: 'rejected', message } };
}

function buildOutcome(lost: string[], overwrote?: FieldValues): ChangeOutcome {
  return lost.length > 0 ? { status: 'conflict', lost, overwrote } : { status: 'ok', overwrote };
}

function findDeliveryViolation(
  stored: VersionedRow | undefined,
  entity: Entity,
  now: number,
): Violation | undefined {
  if (entity !== 'activity' || !stored) return undefined;
  if (now - stored.fieldVersions.created.syncedAt <= ACTIVITY_EDIT_DELIVERY_WINDOW_MS)
    return undefined;
  return { message: 'This change arrived more than 7 days after the activity was logged' };
}

/** Stores `row` with a new `syncedAt` and new versions for `fields`. */
function writeRow(
  store: RowStore,
  { entity, row }: EntityRow,
  fields: string[],
  { time, author }: { time: number; author: Author },
): RowEdit | undefined {
  const previous = store.findRow(entity, row.id);
  const syncedAt = store.getNextSyncedAt();
  const fieldVersions = updateFieldVersions(previous, fields, {
    time,
    memberId: author.id,
    syncedAt,
  });
  store.putRow(entity, { ...row, syncedAt, fieldVersions });

  const changedFields = fields.filter((field) => !isSameValue(row[field], previous?.[field]));
  if (changedFields.length === 0) return undefined;
  const pickChangedValues = (source: FieldValues) =>
    Object.fromEntries(changedFields.map((field) => [field, source[field] ?? null]));
  const operationOnStoredRow = isDeleted(row) ? 'delete' : 'update';
  return {
    entity,
    entityId: row.id,
    memberId: author.id,
    at: time,
    syncedAt,
    op: previous ? operationOnStoredRow : 'create',
    values: pickChangedValues(row),
    replaced: previous ? pickChangedValues(previous) : {},
  };
}

/** Applies one parsed change to `store`. A rejected change writes nothing. */
export function applyChange(store: RowStore, received: Change, author: Author): AppliedChange {
  const { entity, entityId } = received;
  const stored = store.findRow(entity, entityId);
  if (stored && isDeleted(stored)) return { outcome: buildOutcome(Object.keys(received.payload)) };

  // The cap prevents a fast device clock from winning against future edits.
  const now = store.getNextSyncedAt();
  const change = { ...received, createdAt: Math.min(received.createdAt, now) };
  const context = createRuleContext(store, change, author);
  const accessViolation =
    findAccessViolation(stored, change, context) ?? findDeliveryViolation(stored, entity, now);
  if (accessViolation) return rejectChange(accessViolation);

  const { won, lost } = mergeFields(store, stored, change, author);
  if (won.length === 0) return { outcome: buildOutcome(lost) };

  const winningChange = { ...change, payload: pick(change.payload, won) };
  const row = buildChangedRow(stored, winningChange, context);
  const rowViolation = findMergedRowViolation(row, stored, winningChange, context);
  if (rowViolation) return rejectChange(rowViolation);

  // Side effects get the earlier `syncedAt`, so no page shows an orphan or two primary contacts.
  const sideEffects = listSideEffects(store, { entity, row }, context.time).flatMap(
    (effect) =>
      writeRow(store, effect, [isDeleted(effect.row) ? 'deletedAt' : 'isPrimary'], context) ?? [],
  );
  return {
    outcome: buildOutcome(lost, stored && findOverwrittenValues(stored, winningChange, author)),
    edit: writeRow(store, { entity, row }, won, context),
    sideEffects,
  };
}
