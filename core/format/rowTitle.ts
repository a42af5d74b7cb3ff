import type { FieldValues } from '../schemas/rows';

const TITLE_FIELDS = ['name', 'firstName', 'lastName', 'label', 'title', 'fileName', 'displayName'];

/** The name by which users know a row. Empty for an activity, a comment and a tombstone. */
export function getRowTitle(row: FieldValues | undefined): string {
  return TITLE_FIELDS.map((field) => row?.[field])
    .filter(Boolean)
    .join(' ');
}
