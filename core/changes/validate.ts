import { findLiveRow, isDeleted, type RowReader } from '../entities';
import { findTransitionViolation } from '../rules/account';
import { findReferenceViolation } from '../rules/references';
import { getEntityRules } from '../rules/registry';
import type { RuleContext } from '../rules/types';
import type { AnyRow } from '../schemas/rows';
import { buildChangedRow, createRuleContext } from './project';
import type { Author, Change, Violation } from './types';

/** Checks that the target row exists as `change.op` requires, and that the author may write it. */
export function findAccessViolation(
  previous: AnyRow | undefined,
  { entity, op, payload }: Change,
  context: RuleContext,
): Violation | undefined {
  if (op === 'create') return previous && { message: 'This record already exists' };
  if (!previous) return { message: 'This record no longer exists' };

  const rules = getEntityRules(entity);
  const field = rules.immutableFields?.find(
    (field) => field in payload && payload[field] !== previous[field],
  );
  if (field) return { field, message: 'This record can’t be moved to another account' };
  return rules.findPermissionViolation?.(previous, payload, context);
}

export function findMergedRowViolation(
  row: AnyRow,
  previous: AnyRow | undefined,
  change: Change,
  context: RuleContext,
): Violation | undefined {
  if (change.op === 'delete') return undefined;
  return (
    findReferenceViolation(row, previous, context) ??
    getEntityRules(change.entity).findRowViolation?.(row, previous, context)
  );
}

/** Checks an account change's `type` and `status` against the stored account. */
export function findStoredTransitionViolation(
  reader: RowReader,
  change: Change,
): Violation | undefined {
  if (change.entity !== 'account') return undefined;
  const account = findLiveRow(reader, 'account', change.entityId);
  return account && findTransitionViolation(account, change.payload);
}

/** Runs the server's checks against the rows that a device has, before it queues `change`. */
export function findChangeViolation(
  reader: RowReader,
  change: Change,
  author: Author,
): Violation | undefined {
  const context = createRuleContext(reader, change, author);
  const previous = reader.findRow(change.entity, change.entityId);
  if (previous && isDeleted(previous)) return { message: 'Someone deleted this record' };
  return (
    findAccessViolation(previous, change, context) ??
    findStoredTransitionViolation(reader, change) ??
    findMergedRowViolation(buildChangedRow(previous, change, context), previous, change, context)
  );
}
