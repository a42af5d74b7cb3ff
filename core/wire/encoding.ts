import type { Change } from '../changes/types';
import { isDeleted } from '../entities';
import {
  rowHeaderSchema,
  rowSchemas,
  type AnyRow,
  type Entity,
  type FieldValues,
} from '../schemas/rows';

export const ROW_HEADER_FIELDS = Object.keys(rowHeaderSchema.shape);

/** By convention the name of every timestamp field, and of no other field, ends in "At". */
export function isTimestampField(field: string): boolean {
  return field.endsWith('At');
}

export function encodeTimestamp(time: number): string {
  return new Date(time).toISOString();
}

function encodeValue(field: string, value: unknown): unknown {
  return typeof value === 'number' && isTimestampField(field) ? encodeTimestamp(value) : value;
}

/** Converts the timestamp fields of `values` from epoch milliseconds to ISO 8601. */
export function encodeTimestamps(values: object): FieldValues {
  const encoded: FieldValues = { ...values };
  for (const field in encoded) encoded[field] = encodeValue(field, encoded[field]);
  return encoded;
}

/** Converts the timestamp fields of `values` from ISO 8601 to epoch milliseconds. */
export function decodeTimestamps<T extends FieldValues>(values: T): T {
  const decoded: FieldValues = { ...values };
  for (const field in decoded) {
    const value = decoded[field];
    if (typeof value === 'string' && isTimestampField(field)) decoded[field] = Date.parse(value);
  }
  return decoded as T;
}

export function listRowFields(entity: Entity): string[] {
  return Object.keys(rowSchemas[entity].shape);
}

/** Returns the wire form of `row`: its public, non-empty fields, or its tombstone. */
export function encodeRow(entity: Entity, row: AnyRow): FieldValues {
  const encoded: FieldValues = {};
  for (const field of isDeleted(row) ? ROW_HEADER_FIELDS : listRowFields(entity)) {
    if (row[field] != null) encoded[field] = encodeValue(field, row[field]);
  }
  encoded.deletedAt ??= null;
  return encoded;
}

export function encodeChange(change: Change): FieldValues {
  return { ...encodeTimestamps(change), payload: encodeTimestamps(change.payload) };
}
