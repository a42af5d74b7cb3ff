import { mapValues, memoize, range } from 'es-toolkit';
import { z } from 'zod';
import type { AnyRow, Entity, FieldValues } from '../schemas/rows';
import { isTimestampField } from './encoding';
import { splitPackedIds, unpackId } from './packedIds';

/** One field's values for every row. A column of ids is one string of packed ids. */
type Column = unknown[] | string;
type CellReader = (rowIndex: number) => unknown;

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

/** Rows of one entity in the columnar format. Nothing is decoded until it is read. */
export class ColumnBatch {
  readonly length: number;
  private readonly cellReaders: Record<string, CellReader>;
  /** Its copies share a shape, which is faster than adding fields one at a time. */
  private readonly emptyRow: FieldValues;

  constructor(private readonly columns: Record<string, Column>) {
    this.length = columns.syncedAt?.length ?? 0;
    this.cellReaders = mapValues(columns, (_column, field) => this.createCellReader(field));
    this.emptyRow = mapValues(columns, () => undefined);
  }

  listPackedIds(field: string): (string | undefined)[] {
    const column = this.columns[field];
    return typeof column === 'string' ? splitPackedIds(column) : [];
  }

  /** Returns undefined for a null. */
  readCell(rowIndex: number, field: string): unknown {
    return this.cellReaders[field]?.(rowIndex);
  }

  decodeRow(rowIndex: number): AnyRow {
    const row = { ...this.emptyRow };
    for (const field in row) row[field] = this.readCell(rowIndex, field);
    return row as AnyRow;
  }

  private createCellReader(field: string): CellReader {
    const column = this.columns[field] ?? [];
    if (typeof column === 'string') return this.createIdReader(field);
    const baseField = getBaseTimestampField(field);
    if (!baseField) return (rowIndex) => column[rowIndex] ?? undefined;
    const readBaseTime = this.createCellReader(baseField);
    return (rowIndex) => {
      const difference = column[rowIndex];
      return difference == null ? undefined : Number(readBaseTime(rowIndex)) + Number(difference);
    };
  }

  private createIdReader(field: string): CellReader {
    // References repeat, and rows that share one string take less memory.
    const getId = field === 'id' ? unpackId : memoize(unpackId);
    let packedIds: (string | undefined)[] | undefined;
    return (rowIndex) => {
      const packedId = (packedIds ??= this.listPackedIds(field))[rowIndex];
      return packedId && getId(packedId);
    };
  }
}

export type RowBatch = AnyRow[] | ColumnBatch;
export type BatchesByEntity = Partial<Record<Entity, RowBatch>>;

export function decodeRows(batch: RowBatch = []): AnyRow[] {
  return Array.isArray(batch) ? batch : range(batch.length).map((index) => batch.decodeRow(index));
}

// `z.array` would copy every cell.
const columnSchema = z.custom<Column>((value) => typeof value === 'string' || Array.isArray(value));

export const columnBatchSchema = z
  .record(z.string(), columnSchema)
  .transform((columns) => new ColumnBatch(columns));
