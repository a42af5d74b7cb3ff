import { isEqual } from 'es-toolkit';
import type { AnyRow } from '../schemas/rows';

/** The last write to one field. */
export interface FieldVersion {
  time: number;
  memberId: string;
  syncedAt: number;
}

/** A field without an entry has the version `created`. */
export type FieldVersions = { created: FieldVersion } & Record<string, FieldVersion>;

/** A row as the server stores it. `fieldVersions` is never sent to a device. */
export type VersionedRow = AnyRow & { fieldVersions: FieldVersions };

/** An account's `type` shares the version of its `status`. */
function getVersionKey(field: string): string {
  return field === 'type' ? 'status' : field;
}

export function getFieldVersion(row: VersionedRow, field: string): FieldVersion {
  return row.fieldVersions[getVersionKey(field)] ?? row.fieldVersions.created;
}

export function updateFieldVersions(
  previous: VersionedRow | undefined,
  fields: string[],
  version: FieldVersion,
): FieldVersions {
  if (!previous) return { created: version };
  const fieldVersions = { ...previous.fieldVersions };
  for (const field of fields) fieldVersions[getVersionKey(field)] = version;
  return fieldVersions;
}

/** Treats `null` and an absent field as equal. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return isEqual(left ?? null, right ?? null);
}
