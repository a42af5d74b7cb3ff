import type { LoginRequest, ResetRequest, SessionResponse } from '@lotline/core';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type QueryRunner } from '../db/database';
import { logins } from '../db/schema/auth';
import { members } from '../db/schema/records';
import { redeemCode } from './codes';
import { CredentialsError } from './rateLimits';
import { createSession, deleteLoginSessions } from './sessions';

export type Login = typeof logins.$inferSelect;

function createWrongPasswordError(): CredentialsError {
  return new CredentialsError('invalid_credentials', 'Wrong email or password');
}

export async function findLogin(runner: QueryRunner, email: string): Promise<Login | undefined> {
  const [login] = await runner.select().from(logins).where(eq(logins.email, email));
  return login;
}

export async function findActiveMember(runner: QueryRunner, loginId: string) {
  const [member] = await runner
    .select()
    .from(members)
    .where(and(eq(members.authUserId, loginId), eq(members.active, true)));
  return member;
}

export async function verifyPassword(
  database: Database,
  { email, password }: LoginRequest,
): Promise<Login> {
  const login = await findLogin(database, email);
  // An unknown email takes as long as a wrong password.
  if (!login) await hash(password);
  if (!login || !(await verify(login.passwordHash, password))) throw createWrongPasswordError();
  return login;
}

export function startSession(database: Database, login: Login): Promise<SessionResponse> {
  return runTransaction(database, async (transaction) => {
    // The lock prevents a concurrent password reset from missing this session.
    const [unchangedLogin] = await transaction
      .select({ id: logins.id })
      .from(logins)
      .where(and(eq(logins.id, login.id), eq(logins.passwordHash, login.passwordHash)))
      .for('share');
    if (!unchangedLogin) throw createWrongPasswordError();
    const token = await createSession(transaction, login.id);
    return { token, member: (await findActiveMember(transaction, login.id)) ?? null };
  });
}

export function resetPassword(
  database: Database,
  { email, code, password }: ResetRequest,
): Promise<void> {
  return redeemCode(database, { email, code, purposes: ['reset'] }, async (transaction) => {
    const passwordHash = await hash(password);
    const login = getOnlyRow(
      await transaction
        .update(logins)
        .set({ passwordHash })
        .where(eq(logins.email, email))
        .returning(),
    );
    await deleteLoginSessions(transaction, login.id);
  });
}
