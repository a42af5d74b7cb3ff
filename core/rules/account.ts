import type { Author, Violation } from '../changes/types';
import { STATUSES_BY_ACCOUNT_TYPE } from '../schemas/fields';
import type { Account } from '../schemas/rows';
import type { EntityRules } from './types';

/** `type` and `status` merge as one field. */
export type AccountStage = Pick<Account, 'type' | 'status'>;

export const CONVERTED_STAGE: AccountStage = { type: 'customer', status: 'active' };
export const REOPENED_STAGE: AccountStage = { type: 'lead', status: 'contacted' };

/** Deleting an account and changing its owner need this permission. */
export function canManageAccount(account: Account, member: Author): boolean {
  return member.role === 'manager' || account.ownerId === member.id;
}

function findStageViolation({ type, status }: Partial<AccountStage>): Violation | undefined {
  if (!type || !status) return undefined;
  const statuses: readonly string[] = STATUSES_BY_ACCOUNT_TYPE[type];
  if (statuses.includes(status)) return undefined;
  return { field: 'status', message: `A ${type} can’t have the status “${status}”` };
}

/**
 * Completes a partial stage. A new `type` without a `status` starts at that type's first status.
 */
function resolveStage(
  current: AccountStage | undefined,
  target: Partial<AccountStage>,
): AccountStage {
  const type = target.type ?? current?.type ?? 'lead';
  const defaultStatus = type === current?.type ? current.status : STATUSES_BY_ACCOUNT_TYPE[type][0];
  return { type, status: target.status ?? defaultStatus };
}

export function findTransitionViolation(
  current: AccountStage,
  target: Partial<AccountStage>,
): Violation | undefined {
  const stage = resolveStage(current, target);
  if (current.type === 'customer' && stage.type === 'lead') {
    return { field: 'type', message: 'A customer can’t become a lead again' };
  }
  if (current.status === 'lost' && !['lost', REOPENED_STAGE.status].includes(stage.status)) {
    return { field: 'status', message: 'Reopen this lost lead first' };
  }
  return findStageViolation(stage);
}

export function canTransition(current: AccountStage, target: Partial<AccountStage>): boolean {
  return findTransitionViolation(current, target) === undefined;
}

export const accountRules: EntityRules<Account> = {
  operations: ['create', 'update', 'delete'],
  requiredFields: ['name'],
  findPayloadViolation: findStageViolation,
  findRowViolation: findStageViolation,

  findPermissionViolation(account, payload, { author, op }) {
    if (canManageAccount(account, author)) return undefined;
    if (op === 'delete') return { message: 'Only a manager or the owner can delete this account' };
    if (payload.ownerId && payload.ownerId !== account.ownerId) {
      return { field: 'ownerId', message: 'Only a manager or the owner can change the owner' };
    }
    return undefined;
  },

  completeCreate: (payload, { author }) => ({
    ...payload,
    ...resolveStage(undefined, payload),
    companyId: author.companyId,
    ownerId: author.id,
  }),

  completeUpdate(account, payload, { time }) {
    if (!payload.type && !payload.status) return payload;
    const { type, status } = canTransition(account, payload)
      ? resolveStage(account, payload)
      : account;
    const convertedAt = type === account.type ? account.convertedAt : time;
    return { ...payload, type, status, convertedAt };
  },
};
