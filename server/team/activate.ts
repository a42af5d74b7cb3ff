import type { ActivateRequest, Member, SessionResponse } from '@lotline/core';
import { hash } from '@node-rs/argon2';
import { createInvalidCodeError, redeemCode } from '../auth/codes';
import { findActiveMember, type Login } from '../auth/logins';
import { createSession, deleteLoginSessions } from '../auth/sessions';
import { getOnlyRow, type Database, type Transaction } from '../db/database';
import { logins } from '../db/schema/auth';
import { joinCompany, leaveEmptyCompany } from './membership';

type LoginValues = Pick<Login, 'email' | 'displayName' | 'passwordHash'>;

async function completeSignup(
  transaction: Transaction,
  values: LoginValues,
): Promise<SessionResponse> {
  const [login] = await transaction.insert(logins).values(values).onConflictDoNothing().returning();
  if (!login) throw createInvalidCodeError();
  return { token: await createSession(transaction, login.id), member: null };
}

async function acceptInvite(
  transaction: Transaction,
  values: LoginValues,
  companyId: string,
  role: Member['role'],
): Promise<SessionResponse> {
  // The code proves access to the mailbox, so for an existing login this is also a password reset.
  const login = getOnlyRow(
    await transaction
      .insert(logins)
      .values(values)
      .onConflictDoUpdate({ target: logins.email, set: values })
      .returning(),
  );
  const currentMember = await findActiveMember(transaction, login.id);
  const isAlreadyMember = currentMember?.companyId === companyId;
  if (currentMember && !isAlreadyMember) await leaveEmptyCompany(transaction, currentMember);
  await deleteLoginSessions(transaction, login.id);

  const member = await joinCompany(
    transaction,
    login,
    companyId,
    isAlreadyMember ? currentMember.role : role,
  );
  return { token: await createSession(transaction, login.id), member };
}

export function activateLogin(
  database: Database,
  { email, code, displayName, password }: ActivateRequest,
): Promise<SessionResponse> {
  return redeemCode(
    database,
    { email, code, purposes: ['signup', 'invite'] },
    async (transaction, { companyId, role }) => {
      const values = { email, displayName, passwordHash: await hash(password) };
      return companyId && role
        ? acceptInvite(transaction, values, companyId, role)
        : completeSignup(transaction, values);
    },
  );
}
