import type { Author, Member, MemberUpdate } from '@lotline/core';
import { eq } from 'drizzle-orm';
import { findActiveMember } from '../auth/logins';
import type { Transaction } from '../db/database';
import { logins } from '../db/schema/auth';
import { createNotFoundError, HttpError } from '../http/errors';
import { findMember, type CompanyWrite } from '../sync/companyClock';
import { listActiveMembers, saveMember } from './membership';

export function assertManager(member: Author): void {
  if (member.role !== 'manager')
    throw new HttpError(403, 'forbidden', 'Only a manager can do that');
}

async function assertManagerRemains(transaction: Transaction, companyId: string): Promise<void> {
  const activeMembers = await listActiveMembers(transaction, companyId);
  if (!activeMembers.some((member) => member.role === 'manager')) {
    throw new HttpError(
      409,
      'last_manager',
      'Your company needs a manager. Make someone else a manager first.',
    );
  }
}

export async function updateMember(
  { transaction, clock, author }: CompanyWrite,
  memberId: string,
  update: MemberUpdate,
): Promise<Member> {
  const member = await findMember(transaction, author.companyId, memberId);
  if (!member) throw createNotFoundError();
  const isSelf = member.id === author.id;
  if (!isSelf || update.role !== undefined || update.active !== undefined) assertManager(author);

  if (update.active && !member.active && (await findActiveMember(transaction, member.authUserId))) {
    throw new HttpError(
      409,
      'already_member',
      `${member.displayName} now belongs to another company`,
    );
  }
  if (isSelf && update.displayName) {
    await transaction
      .update(logins)
      .set({ displayName: update.displayName })
      .where(eq(logins.id, member.authUserId));
  }
  const savedMember = await saveMember(transaction, clock, member, update);
  await assertManagerRemains(transaction, author.companyId);
  return savedMember;
}
