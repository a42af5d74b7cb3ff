import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/auth';
import { HttpError } from '../http/errors';

const WINDOW_SECONDS = 15 * 60;

/** A wrong password or code. `limitFailures` counts these. */
export class CredentialsError extends HttpError {
  constructor(code: string, message: string) {
    super(400, code, message);
  }
}

export function createRateLimiters(database: Database) {
  const createLimiter = (keyPrefix: string, points: number, duration = WINDOW_SECONDS) =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    });
  return {
    passwordFailuresByEmail: createLimiter('password', 10),
    codeFailuresByEmail: createLimiter('code', 15),
    mailsByEmail: createLimiter('mail', 5),
    requestsByIpAddress: createLimiter('ip', 2000, 60),
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

function createRateLimitError(): HttpError {
  return new HttpError(429, 'rate_limited', 'Too many tries. Wait 15 minutes, then try again.');
}

export async function consumeQuota(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const { consumedPoints } = await limiter.penalty(key);
  if (consumedPoints > limiter.points) throw createRateLimitError();
}

async function assertQuotaRemains(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const usage = await limiter.get(key);
  if (usage && usage.consumedPoints >= limiter.points) throw createRateLimitError();
}

/** Runs `attempt` unless `key` has exceeded its limit of `CredentialsError` failures. */
export async function limitFailures<T>(
  limiter: RateLimiterPostgres,
  key: string,
  attempt: () => Promise<T>,
): Promise<T> {
  await assertQuotaRemains(limiter, key);
  try {
    const result = await attempt();
    // Parallel requests all pass the first check. This one hides a correct guess among them.
    await assertQuotaRemains(limiter, key);
    return result;
  } catch (error) {
    if (error instanceof CredentialsError) await consumeQuota(limiter, key);
    throw error;
  }
}
