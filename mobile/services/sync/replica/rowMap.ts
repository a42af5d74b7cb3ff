import type { AnyRow, ColumnBatch } from '@lotline/core';

class EncodedRow {
  constructor(
    readonly batch: ColumnBatch,
    readonly rowIndex: number,
  ) {}
}

/** Rows by packed id. A row of a `ColumnBatch` is decoded when it is first read whole. */
export class RowMap {
  private readonly entries = new Map<string, AnyRow | EncodedRow>();

  get size(): number {
    return this.entries.size;
  }

  listPackedIds(): string[] {
    return [...this.entries.keys()];
  }

  hasRow(packedId: string): boolean {
    return this.entries.has(packedId);
  }

  findRow(packedId: string): AnyRow | undefined {
    const entry = this.entries.get(packedId);
    if (!(entry instanceof EncodedRow)) return entry;
    const row = entry.batch.decodeRow(entry.rowIndex);
    this.entries.set(packedId, row);
    return row;
  }

  listRows(packedIds: readonly string[]): AnyRow[] {
    return packedIds.map((packedId) => this.findRow(packedId)).filter((row) => row !== undefined);
  }

  /** Returns a function that reads the row's fields without decoding the others. */
  findFieldReader(packedId: string): ((field: string) => unknown) | undefined {
    const entry = this.entries.get(packedId);
    if (entry instanceof EncodedRow) return (field) => entry.batch.readCell(entry.rowIndex, field);
    return entry && ((field) => entry[field]);
  }

  /** Removes the row if `row` is undefined. */
  setRow(packedId: string, row: AnyRow | undefined): void {
    if (row) this.entries.set(packedId, row);
    else this.entries.delete(packedId);
  }

  setEncodedRow(packedId: string, batch: ColumnBatch, rowIndex: number): void {
    this.entries.set(packedId, new EncodedRow(batch, rowIndex));
  }
}
