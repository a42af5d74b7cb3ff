import type { Author, Operation, Violation } from '../changes/types';
import type { RowReader } from '../entities';

export interface RuleContext {
  reader: RowReader;
  author: Author;
  op: Operation;
  /** The change's time. */
  time: number;
}

/** What is specific to one entity. The change pipeline itself is the same for all of them. */
export interface EntityRules<R> {
  operations: readonly Operation[];
  /** Fields that a create's payload must contain. */
  requiredFields: readonly string[];
  /** Fields that an update cannot change. */
  immutableFields?: readonly string[];
  /** Checks constraints between the payload's own fields. */
  findPayloadViolation?(payload: Partial<R>): Violation | undefined;
  /** Checks whether the author may update or delete `row`. */
  findPermissionViolation?(
    row: R,
    payload: Partial<R>,
    context: RuleContext,
  ): Violation | undefined;
  /** Checks the row as it would be stored. `previous` is undefined for a create. */
  findRowViolation?(row: R, previous: R | undefined, context: RuleContext): Violation | undefined;
  /** Returns a create's payload with its defaults and server-assigned fields. */
  completeCreate?(payload: Partial<R>, context: RuleContext): Partial<R>;
  /** Returns an update's payload with the fields that derive from it. */
  completeUpdate?(row: R, payload: Partial<R>, context: RuleContext): Partial<R>;
}
