import type { PoolClient } from 'pg';
import { insertHit, lockBucket } from '../db/rateLimits';
import { ApiError } from '../errors';
import { hashSecret } from './secrets';

const HOUR_SECONDS = 3600;

const RATE_LIMITS = {
  codesPerEmail: { maxHitCount: 5, windowSeconds: 15 * 60 },
  codesPerIp: { maxHitCount: 60, windowSeconds: HOUR_SECONDS },
  codeFailuresPerEmail: { maxHitCount: 30, windowSeconds: 24 * HOUR_SECONDS },
  inviteFailuresPerUser: { maxHitCount: 20, windowSeconds: HOUR_SECONDS },
  invitesPerUser: { maxHitCount: 200, windowSeconds: HOUR_SECONDS },
  calendarFetchesPerUser: { maxHitCount: 60, windowSeconds: HOUR_SECONDS },
  kioskStartsPerUser: { maxHitCount: 200, windowSeconds: HOUR_SECONDS },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function describeDelay(seconds: number): string {
  if (seconds <= 60) return 'a minute';
  return seconds <= HOUR_SECONDS
    ? `${Math.ceil(seconds / 60)} minutes`
    : `${Math.ceil(seconds / HOUR_SECONDS)} hours`;
}

/** Throws a 429 if `subject` has used up the limit. Holds the subject's lock until the transaction ends. */
export async function enforceRateLimit(
  client: PoolClient,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const usage = await lockBucket(client, hashSecret(`${name}:${subject}`));
  if (usage.hitCount < RATE_LIMITS[name].maxHitCount) return;
  const retryAfterSeconds = Math.max(usage.secondsUntilNextExpiry, 1);
  const message = `Too many tries. Try again in ${describeDelay(retryAfterSeconds)}.`;
  throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
}

/** Returns the hit's id. The hit counts only if the transaction commits. */
export function recordRateLimitHit(
  client: PoolClient,
  name: RateLimitName,
  subject: string,
): Promise<string> {
  return insertHit(client, hashSecret(`${name}:${subject}`), RATE_LIMITS[name].windowSeconds);
}

export async function consumeRateLimit(
  client: PoolClient,
  name: RateLimitName,
  subject: string,
): Promise<string> {
  await enforceRateLimit(client, name, subject);
  return recordRateLimitHit(client, name, subject);
}
