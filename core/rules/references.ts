import { isSameValue } from '../changes/fieldVersions';
import type { Violation } from '../changes/types';
import { isDeleted, REFERENCE_FIELDS, REFERENCED_ENTITIES, type ReferenceField } from '../entities';
import type { AnyRow } from '../schemas/rows';
import type { RuleContext } from './types';

const VIOLATION_MESSAGES: Record<ReferenceField, string> = {
  accountId: 'Its account no longer exists',
  taskId: 'Its task no longer exists',
  contactId: 'That contact isn’t on this account',
  jobsiteId: 'That jobsite isn’t on this account',
  ownerId: 'That person isn’t on your team',
  assigneeId: 'That person isn’t on your team',
};

type ReferenceContext = Pick<RuleContext, 'reader' | 'author'>;

function isValidReference(row: AnyRow, field: ReferenceField, context: ReferenceContext): boolean {
  const entity = REFERENCED_ENTITIES[field];
  const target = context.reader.findRow(entity, String(row[field]));
  switch (entity) {
    case 'member':
      // Before its first sync, a device has no row for its own member.
      return target !== undefined || row[field] === context.author.id;
    case 'account':
    case 'task':
      return target !== undefined && !isDeleted(target);
    case 'contact':
    case 'jobsite':
      // A deleted contact or jobsite stays referable. On a device its tombstone has no `accountId`.
      return target !== undefined && (target.accountId ?? row.accountId) === row.accountId;
  }
}

/** Checks the foreign keys of `row` that differ from `previous`. */
export function findReferenceViolation(
  row: AnyRow,
  previous: AnyRow | undefined,
  context: ReferenceContext,
): Violation | undefined {
  const hasChanged = (field: ReferenceField) => !isSameValue(row[field], previous?.[field]);
  const field = REFERENCE_FIELDS.find(
    (field) =>
      row[field] != null &&
      (hasChanged(field) || (field === 'jobsiteId' && hasChanged('accountId'))) &&
      !isValidReference(row, field, context),
  );
  return field && { field, message: VIOLATION_MESSAGES[field] };
}
