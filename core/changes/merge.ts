import { pick } from 'es-toolkit';
import { listDescendants, type RowReader } from '../entities';
import { listOtherPrimaryContacts } from '../rules/contact';
import type { FieldValues } from '../schemas/rows';
import { getFieldVersion, isSameValue, type VersionedRow } from './fieldVersions';
import type { Author, Change } from './types';
import { findStoredTransitionViolation } from './validate';

type VersionedReader = RowReader<VersionedRow>;

/** A stale field that equals the stored value is in neither list. */
export interface MergeResult {
  won: string[];
  lost: string[];
}

function mergeDelete(
  reader: VersionedReader,
  stored: VersionedRow,
  change: Change,
  author: Author,
): MergeResult {
  const children = change.entity === 'account' ? listDescendants(reader, 'account', stored.id) : [];
  const hasLaterWrite = [stored, ...children.map((child) => child.row)].some((row) =>
    Object.values(row.fieldVersions).some(
      (version) => version.memberId !== author.id && version.time > change.createdAt,
    ),
  );
  return hasLaterWrite ? { won: [], lost: ['deletedAt'] } : { won: ['deletedAt'], lost: [] };
}

function hasLaterPrimaryContact(
  reader: VersionedReader,
  stored: VersionedRow | undefined,
  change: Change,
): boolean {
  return listOtherPrimaryContacts(reader, stored ?? change.payload).some(
    (contact) => getFieldVersion(contact, 'isPrimary').time > change.createdAt,
  );
}

function canWriteField(
  reader: VersionedReader,
  stored: VersionedRow | undefined,
  change: Change,
  field: string,
): boolean {
  if (stored && change.createdAt < getFieldVersion(stored, field).time) return false;
  if (field === 'isPrimary' && change.payload.isPrimary) {
    return !hasLaterPrimaryContact(reader, stored, change);
  }
  if (field === 'type' || field === 'status') return !findStoredTransitionViolation(reader, change);
  return true;
}

/** Last write wins, field by field. `stored` is undefined for a create. */
export function mergeFields(
  reader: VersionedReader,
  stored: VersionedRow | undefined,
  change: Change,
  author: Author,
): MergeResult {
  if (stored && change.op === 'delete') return mergeDelete(reader, stored, change, author);

  const result: MergeResult = { won: [], lost: [] };
  for (const [field, value] of Object.entries(change.payload)) {
    if (canWriteField(reader, stored, change, field)) result.won.push(field);
    else if (!isSameValue(value, stored?.[field])) result.lost.push(field);
  }
  return result;
}

/** Returns the values that `change` replaces and that another member stored after its base. */
export function findOverwrittenValues(
  stored: VersionedRow,
  change: Change,
  author: Author,
): FieldValues | undefined {
  const { baseSyncedAt, payload } = change;
  if (baseSyncedAt === undefined) return undefined;
  const fields = Object.keys(payload).filter((field) => {
    const version = getFieldVersion(stored, field);
    return (
      version.syncedAt > baseSyncedAt &&
      version.memberId !== author.id &&
      !isSameValue(payload[field], stored[field])
    );
  });
  return fields.length > 0 ? pick(stored, fields) : undefined;
}
