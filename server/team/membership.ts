import { randomUUID } from 'node:crypto';
import type { Member, MemberUpdate } from '@lotline/core';
import { and, eq, isNull } from 'drizzle-orm';
import { revokeInvites } from '../auth/codes';
import type { Login } from '../auth/logins';
import { deactivateLoginSessions } from '../auth/sessions';
import { getOnlyRow, type Transaction } from '../db/database';
import { accounts, members, tasks } from '../db/schema/records';
import { HttpError } from '../http/errors';
import { lockCompanyClock, type CompanyClock } from '../sync/companyClock';

/** Makes `login` an active member. A returning member keeps their id. */
export function joinCompany(
  transaction: Transaction,
  login: Login,
  companyId: string,
  role: Member['role'],
): Promise<Member> {
  return lockCompanyClock(transaction, companyId, async (clock) => {
    const syncedAt = clock.allocateSyncedAt();
    const { id: authUserId, email, displayName } = login;
    const values = {
      displayName,
      role,
      active: true,
      deactivatedAt: null,
      updatedAt: syncedAt,
      syncedAt,
    };
    return getOnlyRow(
      await transaction
        .insert(members)
        .values({ ...values, id: randomUUID(), companyId, authUserId, email, createdAt: syncedAt })
        .onConflictDoUpdate({ target: [members.authUserId, members.companyId], set: values })
        .returning(),
    );
  });
}

/** Stores `update`. A deactivation also ends the member's sessions and invites. */
export async function saveMember(
  transaction: Transaction,
  clock: CompanyClock,
  member: Member,
  update: MemberUpdate,
): Promise<Member> {
  const syncedAt = clock.allocateSyncedAt();
  const isActive = update.active ?? member.active;
  if (member.active && !isActive) {
    await deactivateLoginSessions(transaction, member.authUserId);
    await revokeInvites(transaction, member);
  }
  const deactivatedAt = isActive ? null : (member.deactivatedAt ?? syncedAt);
  return getOnlyRow(
    await transaction
      .update(members)
      .set({ ...update, deactivatedAt, updatedAt: syncedAt, syncedAt })
      .where(and(eq(members.companyId, member.companyId), eq(members.id, member.id)))
      .returning(),
  );
}

export function listActiveMembers(transaction: Transaction, companyId: string): Promise<Member[]> {
  return transaction
    .select()
    .from(members)
    .where(and(eq(members.companyId, companyId), eq(members.active, true)));
}

/** Only the sole member of a company without records can leave it. */
export function leaveEmptyCompany(transaction: Transaction, member: Member): Promise<void> {
  const { companyId } = member;
  const countLiveRows = (table: typeof accounts | typeof tasks) =>
    transaction.$count(table, and(eq(table.companyId, companyId), isNull(table.deletedAt)));

  return lockCompanyClock(transaction, companyId, async (clock) => {
    const activeMembers = await listActiveMembers(transaction, companyId);
    const recordCount = (await countLiveRows(accounts)) + (await countLiveRows(tasks));
    if (activeMembers.length > 1 || recordCount > 0) {
      throw new HttpError(409, 'already_member', 'You already belong to another company');
    }
    await saveMember(transaction, clock, member, { active: false });
  });
}
