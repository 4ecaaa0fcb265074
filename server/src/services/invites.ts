import { INVITE_CODE_LENGTH } from '@fridgeside/shared/limits';
import { normalizeCode } from '@fridgeside/shared/text';
import type { Invite } from '@fridgeside/shared/wire';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { findOpenInvite, insertInvite, type OpenInvite } from '../db/invites';
import type { HouseholdUser } from '../db/sessions';
import { ApiError, createNotFoundError } from '../errors';
import { consumeRateLimit, enforceRateLimit, recordRateLimitHit } from './rateLimits';
import { generateCode, hashSecret } from './secrets';

// Omits 0, O, 1, I and L, and one character of each of the pairs 2 and Z, 5 and S, 8 and B, U and V.
const INVITE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

export function hashInviteCode(code: string): Buffer {
  return hashSecret(normalizeCode(code));
}

export function createInviteGoneError(): ApiError {
  return new ApiError(410, 'invite_gone', 'Invite no longer valid');
}

export async function createInvite(
  { pool }: ServerContext,
  { userId, householdId }: HouseholdUser,
  publicUrl: string,
): Promise<Invite> {
  const code = generateCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
  const expiresAt = await runTransaction(pool, async (client) => {
    await consumeRateLimit(client, 'invitesPerUser', userId);
    return insertInvite(client, { codeHash: hashInviteCode(code), householdId, createdBy: userId });
  });
  if (!expiresAt) throw createNotFoundError();
  return { code, expiresAt, url: `${publicUrl}/app/join/${code}` };
}

export async function getOpenInvite(
  { pool }: ServerContext,
  userId: string,
  code: string,
): Promise<OpenInvite> {
  const invite = await runTransaction(pool, async (client) => {
    await enforceRateLimit(client, 'inviteFailuresPerUser', userId);
    const openInvite = await findOpenInvite(client, hashInviteCode(code));
    if (!openInvite) await recordRateLimitHit(client, 'inviteFailuresPerUser', userId);
    return openInvite;
  });
  if (!invite) throw createInviteGoneError();
  return invite;
}
