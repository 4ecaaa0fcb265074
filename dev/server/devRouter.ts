import type { ServerContext } from '@fridgeside/server/context';
import { sendSignInCode, verifySignInCode } from '@fridgeside/server/services/signIn';
import type { SignInResult } from '@fridgeside/shared/wire';
import { json, Router } from 'express';
import { createApiCaller } from './apiCaller';
import { SAMPLE_ADULTS } from './sampleAdults';
import { addSampleContent } from './sampleContent';
import { createSampleHousehold } from './sampleHousehold';
import type { TerminalMailer } from './terminalMailer';

export function createDevRouter(context: ServerContext, mailer: TerminalMailer, apiUrl: string): Router {
  async function issueCode(email: string): Promise<string> {
    // Test logins are used more often than the sign-in limits allow.
    await context.pool.query('DELETE FROM rate_limit_hits');
    await sendSignInCode(context, email, 'dev');
    return mailer.latestCodeByEmail.get(email) ?? '';
  }

  async function signInAs(email: string): Promise<SignInResult> {
    return verifySignInCode(context, { email, code: await issueCode(email) });
  }

  async function ensureSampleFamily(): Promise<void> {
    const owner = await signInAs(SAMPLE_ADULTS[0].email);
    const partner = await signInAs(SAMPLE_ADULTS[1].email);
    const callers = {
      owner: createApiCaller(apiUrl, owner.token),
      partner: createApiCaller(apiUrl, partner.token),
    };
    if (owner.householdId === null && partner.householdId === null) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      await addSampleContent(await createSampleHousehold(callers, timeZone), Date.now());
    }
    await Promise.all(Object.values(callers).map((callApi) => callApi('POST', '/auth/sign-out')));
  }

  return Router()
    .use(json())
    .post('/latest-code', (request, response) => {
      response.json({ code: mailer.latestCodeByEmail.get(request.body.email) ?? '' });
    })
    .post('/test-login', async (request, response) => {
      await ensureSampleFamily();
      response.json({ code: await issueCode(request.body.email) });
    });
}
