import { union } from 'es-toolkit';
import type { AnyRow, FieldValues } from '../schemas/rows';
import { isTimestampField } from './encoding';

/** The rows of one entity as one array for each field. */
export type Columns = Record<string, unknown[]>;

/**
 * In the columnar format `syncedAt` is epoch milliseconds, and every other timestamp is the
 * difference from the field that this function returns. The differences are usually 0 or small,
 * so they compress well.
 */
export function getBaseTimestampField(field: string): string | undefined {
  if (field === 'syncedAt' || !isTimestampField(field)) return undefined;
  if (field === 'updatedAt') return 'syncedAt';
  return field === 'createdAt' ? 'updatedAt' : 'createdAt';
}

const BASE_FIELDS_IN_DECODE_ORDER = ['syncedAt', 'updatedAt', 'createdAt'];

export function decodeColumns(columns: Columns): AnyRow[] {
  const fields = union(BASE_FIELDS_IN_DECODE_ORDER, Object.keys(columns));
  // Copies of one template share a shape, which is faster than adding fields one at a time.
  const template: FieldValues = Object.fromEntries(fields.map((field) => [field, undefined]));
  const rows = (columns.id ?? []).map(() => ({ ...template }));
  for (const field of fields) {
    const values = columns[field] ?? [];
    const baseField = getBaseTimestampField(field);
    rows.forEach((row, index) => {
      const value = values[index];
      if (value != null) row[field] = baseField ? Number(row[baseField]) + Number(value) : value;
    });
  }
  return rows as AnyRow[];
}
