import { memoize, range } from 'es-toolkit';
import type { AnyRow, Entity, FieldValues } from '../schemas/rows';
import { isTimestampField } from './encoding';
import { PACKED_ID_LENGTH, splitPackedIds, unpackId } from './packedIds';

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

/**
 * Rows of one entity in the columnar format, which has one line of `<field>:<JSON>` for each field.
 * A line is parsed, and a cell decoded, only when it is read.
 */
export class ColumnBatch {
  readonly length: number;
  private readonly unparsedColumns = new Map<string, string>();
  private readonly columns = new Map<string, Column>();
  private readonly cellReaders: Record<string, CellReader> = {};
  /** Its copies share a shape, which is faster than adding fields one at a time. */
  private readonly emptyRow: FieldValues;

  constructor(text: string) {
    for (const line of text.split('\n')) {
      const colonIndex = line.indexOf(':');
      this.unparsedColumns.set(line.slice(0, colonIndex), line.slice(colonIndex + 1));
    }
    this.emptyRow = Object.fromEntries(
      Array.from(this.unparsedColumns.keys(), (field) => [field, undefined]),
    );
    this.length = this.getColumn('id').length / PACKED_ID_LENGTH;
  }

  /** Parses every line now, and throws if one is damaged. */
  parseColumns(): this {
    for (const field of this.unparsedColumns.keys()) this.getColumn(field);
    return this;
  }

  listPackedIds(field: string): (string | undefined)[] {
    const column = this.getColumn(field);
    return typeof column === 'string' ? splitPackedIds(column) : [];
  }

  /** Returns undefined for a null. */
  readCell(rowIndex: number, field: string): unknown {
    return (this.cellReaders[field] ??= this.createCellReader(field))(rowIndex);
  }

  decodeRow(rowIndex: number): AnyRow {
    const row = { ...this.emptyRow };
    for (const field in row) row[field] = this.readCell(rowIndex, field);
    return row as AnyRow;
  }

  /** A field without a line is null in every row. */
  private getColumn(field: string): Column {
    const json = this.unparsedColumns.get(field);
    if (json !== undefined) this.columns.set(field, JSON.parse(json) as Column);
    this.unparsedColumns.delete(field);
    return this.columns.get(field) ?? [];
  }

  private createCellReader(field: string): CellReader {
    const column = this.getColumn(field);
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
    const packedIds = this.listPackedIds(field);
    // References repeat, and rows that share one string take less memory.
    const getId = field === 'id' ? unpackId : memoize(unpackId);
    return (rowIndex) => {
      const packedId = packedIds[rowIndex];
      return packedId && getId(packedId);
    };
  }
}

export type RowBatch = AnyRow[] | ColumnBatch;
export type BatchesByEntity = Partial<Record<Entity, RowBatch>>;

export function decodeRows(batch: RowBatch = []): AnyRow[] {
  return Array.isArray(batch) ? batch : range(batch.length).map((index) => batch.decodeRow(index));
}
