import { hash, randomBytes } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Database, QueryRunner } from '../db/database';
import { sessions } from '../db/schema/auth';
import { members } from '../db/schema/records';

const isExpired = sql`(${sessions.lastUsedAt} < now() - interval '30 days')`;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the bearer token. */
export async function createSession(runner: QueryRunner, loginId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await runner.insert(sessions).values({ tokenHash: hashToken(token), loginId });
  return token;
}

/** Returns a function that finds an unexpired session by token and extends its lifetime. */
export function createSessionFinder(database: Database) {
  const query = database
    .select({
      loginId: sessions.loginId,
      lastUsedAt: sessions.lastUsedAt,
      isDeactivated: sessions.isDeactivated,
      member: { id: members.id, companyId: members.companyId, role: members.role },
    })
    .from(sessions)
    .leftJoin(members, and(eq(members.authUserId, sessions.loginId), sql`${members.active}`))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired)))
    .prepare('find_session');

  return async function findSession(token: string) {
    const tokenHash = hashToken(token);
    const [session] = await query.execute({ tokenHash });
    // Throttled, so that a poll is normally read-only.
    if (session && Date.now() - session.lastUsedAt > millisecondsInHour) {
      await database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  };
}

export async function deleteSession(runner: QueryRunner, token: string): Promise<void> {
  await runner.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Keeps deactivated sessions: their devices have yet to clear their caches. */
export async function deleteLoginSessions(runner: QueryRunner, loginId: string): Promise<void> {
  await runner
    .delete(sessions)
    .where(and(eq(sessions.loginId, loginId), not(sessions.isDeactivated)));
}

export async function deactivateLoginSessions(runner: QueryRunner, loginId: string): Promise<void> {
  await runner.update(sessions).set({ isDeactivated: true }).where(eq(sessions.loginId, loginId));
}

export async function deleteExpiredSessions(runner: QueryRunner): Promise<void> {
  await runner.delete(sessions).where(isExpired);
}
