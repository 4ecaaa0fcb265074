import { SIGN_IN_CODE_LENGTH } from '@fridgeside/shared/limits';
import type { CodeVerification } from '@fridgeside/shared/schemas/accounts';
import type { SignInResult } from '@fridgeside/shared/wire';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/connection';
import { deleteHits } from '../db/rateLimits';
import { insertSession } from '../db/sessions';
import { consumeSignInCode, insertSignInCode, recordCodeFailure } from '../db/signInCodes';
import { upsertUser } from '../db/users';
import { ApiError, createInputError } from '../errors';
import { getAccount } from './accounts';
import { RecipientRejectedError } from './mailer';
import { consumeRateLimit, enforceRateLimit, recordRateLimitHit } from './rateLimits';
import { generateCode, generateToken, hashSecret } from './secrets';

function hashSignInCode(email: string, code: string): Buffer {
  return hashSecret(`${email}:${code}`);
}

export async function sendSignInCode(
  { pool, mailer }: ServerContext,
  email: string,
  networkKey: string,
): Promise<void> {
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const hitIds = await runTransaction(pool, async (client) => {
    const ipHitId = await consumeRateLimit(client, 'codesPerIp', networkKey);
    const emailHitId = await consumeRateLimit(client, 'codesPerEmail', email);
    await insertSignInCode(client, email, hashSignInCode(email, code));
    return [ipHitId, emailHitId];
  });
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    await consumeSignInCode(pool, email, hashSignInCode(email, code));
    if (cause instanceof RecipientRejectedError) {
      throw createInputError('Mail cannot be delivered to this address. Check the spelling.', 'email');
    }
    // Tries during a mail outage must not lock the person out once mail is back.
    await deleteHits(pool, hitIds);
    throw new ApiError(503, 'mail_unavailable', 'The code could not be sent. Try again soon.', { cause });
  }
}

export async function verifySignInCode(
  { pool }: ServerContext,
  { email, code, deviceName }: CodeVerification,
): Promise<SignInResult> {
  // A wrong code returns null instead of throwing, so that the recorded failure commits.
  const result = await runTransaction(pool, async (client) => {
    await enforceRateLimit(client, 'codeFailuresPerEmail', email);
    if (!(await consumeSignInCode(client, email, hashSignInCode(email, code)))) {
      await recordCodeFailure(client, email);
      await recordRateLimitHit(client, 'codeFailuresPerEmail', email);
      return null;
    }
    const token = generateToken();
    const userId = await upsertUser(client, email);
    await insertSession(client, {
      tokenHash: hashSecret(token),
      userId,
      householdId: null,
      name: deviceName || 'Device',
    });
    return { token, ...(await getAccount(client, userId)) };
  });
  if (!result)
    throw new ApiError(400, 'invalid_code', 'That code is wrong or has expired.', { field: 'code' });
  return result;
}
