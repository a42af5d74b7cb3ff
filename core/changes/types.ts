import type { WritableEntity } from '../schemas/fields';
import type { AnyRow, Entity, FieldValues, Member } from '../schemas/rows';

export const OPERATIONS = ['create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

export type Author = Pick<Member, 'id' | 'companyId' | 'role'>;

export interface Change {
  id: string;
  entity: WritableEntity;
  entityId: string;
  op: Operation;
  payload: FieldValues;
  /** When the author made the edit. Last-write-wins compares this time. */
  createdAt: number;
  /** The row's `syncedAt` when the author opened the form. */
  baseSyncedAt?: number;
}

/** A broken rule. `field` names the input that a form shows `message` beside. */
export interface Violation {
  message: string;
  field?: string;
}

export type ChangeOutcome =
  | { status: 'ok'; overwrote?: FieldValues }
  | { status: 'conflict'; lost: string[]; overwrote?: FieldValues }
  | { status: 'rejected'; message: string };

export type ChangeResult = ChangeOutcome & { id: string; row?: AnyRow };

export interface HistoryEntry {
  memberId: string;
  at: number;
  op: Operation;
  values: FieldValues;
  replaced: FieldValues;
}

/** One row's modification by a change or by its side effect. */
export interface RowEdit extends HistoryEntry {
  entity: Entity;
  entityId: string;
  syncedAt: number;
}
