import { ColumnBatch, type AnyRow } from '@lotline/core';

/** One version of a row. If it is in a `ColumnBatch`, it is decoded when it is first read whole. */
export class LazyRow<R extends AnyRow = AnyRow> {
  /** Set when the table no longer holds this version. */
  isReplaced = false;

  constructor(
    readonly packedId: string,
    readonly packedParentId: string | undefined,
    private source: R | ColumnBatch,
    private readonly rowIndex = 0,
  ) {}

  get id(): string {
    return this.readField('id');
  }

  readField<Field extends keyof R & string>(field: Field): R[Field] {
    const { source } = this;
    return source instanceof ColumnBatch
      ? (source.readCell(this.rowIndex, field) as R[Field])
      : source[field];
  }

  /** Returns the same object each time. */
  decodeRow(): R {
    if (this.source instanceof ColumnBatch) this.source = this.source.decodeRow(this.rowIndex) as R;
    return this.source;
  }
}
