import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@lotline/core';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, inArray, lt, or, sql } from 'drizzle-orm';
import { runTransaction, type Database, type QueryRunner, type Transaction } from '../db/database';
import { verificationCodes } from '../db/schema/auth';
import { CredentialsError } from './rateLimits';

export type VerificationCode = typeof verificationCodes.$inferSelect;
type CodeDetails = Omit<
  typeof verificationCodes.$inferInsert,
  'codeHash' | 'attemptCount' | 'expiresAt'
>;

const MAX_ATTEMPT_COUNT = 5;
const LIFETIMES = { signup: '30 minutes', reset: '30 minutes', invite: '7 days' };

export function createInvalidCodeError(): CredentialsError {
  return new CredentialsError('invalid_code', 'That code is wrong or has expired');
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces any earlier code with the same email, purpose and company. */
export async function storeCode(
  runner: QueryRunner,
  code: string,
  details: CodeDetails,
): Promise<void> {
  const values = {
    ...details,
    // Argon2, because a fast hash of eight digits is reversible by brute force.
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: sql`now() + ${LIFETIMES[details.purpose]}::interval`,
  };
  const { email, purpose, companyId } = verificationCodes;
  await runner
    .insert(verificationCodes)
    .values(values)
    .onConflictDoUpdate({ target: [email, purpose, companyId], set: values });
}

interface CodeSubmission {
  email: string;
  code: string;
  purposes: VerificationCode['purpose'][];
}

async function verifyCode(
  database: Database,
  { email, code, purposes }: CodeSubmission,
): Promise<VerificationCode> {
  const { attemptCount } = verificationCodes;
  // The attempt is counted before it is checked, so that parallel requests cannot exceed the limit.
  const candidates = await database
    .update(verificationCodes)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .where(
      and(
        eq(verificationCodes.email, email),
        inArray(verificationCodes.purpose, purposes),
        gt(verificationCodes.expiresAt, sql`now()`),
        lt(attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();

  for (const candidate of candidates) {
    if (!(await verify(candidate.codeHash, code))) continue;
    const codeHashes = candidates.map(({ codeHash }) => codeHash);
    await database
      .update(verificationCodes)
      .set({ attemptCount: sql`${attemptCount} - 1` })
      .where(inArray(verificationCodes.codeHash, codeHashes));
    return candidate;
  }
  throw createInvalidCodeError();
}

/**
 * Deletes the matching code and runs `callback` in one transaction. If it throws, the code stays.
 */
export async function redeemCode<T>(
  database: Database,
  submission: CodeSubmission,
  callback: (transaction: Transaction, code: VerificationCode) => Promise<T>,
): Promise<T> {
  const { codeHash } = await verifyCode(database, submission);
  return runTransaction(database, async (transaction) => {
    const [code] = await transaction
      .delete(verificationCodes)
      .where(eq(verificationCodes.codeHash, codeHash))
      .returning();
    if (!code) throw createInvalidCodeError();
    return callback(transaction, code);
  });
}

/** Deletes the invites to a company that a member received or sent. */
export async function revokeInvites(
  runner: QueryRunner,
  member: { companyId: string; email: string; authUserId: string },
): Promise<void> {
  const { companyId, email, inviterLoginId } = verificationCodes;
  await runner
    .delete(verificationCodes)
    .where(
      and(
        eq(companyId, member.companyId),
        or(eq(email, member.email), eq(inviterLoginId, member.authUserId)),
      ),
    );
}

export async function deleteExpiredCodes(runner: QueryRunner): Promise<void> {
  await runner.delete(verificationCodes).where(lt(verificationCodes.expiresAt, sql`now()`));
}
