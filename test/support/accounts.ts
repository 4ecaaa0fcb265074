import { createHash, randomUUID } from 'node:crypto';
import { generateToken, hashSecret } from '@fridgeside/server/services/secrets';
import supertest from 'supertest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { createSampleHousehold } from '../../dev/server/sampleHousehold';

export const KIOSK_PIN = '1234';
export const KIOSK_PIN_HASH = `ab12:${createHash('sha256').update(`ab12${KIOSK_PIN}`).digest('hex')}`;

/** `http` is a supertest agent, for asserting on responses. `callApi` returns the body and rejects unless 2xx. */
export function createActor(server, token, fields = {}) {
  const http = supertest.agent(server.url).set('Authorization', `Bearer ${token}`);
  return {
    token,
    http,
    callApi: createApiCaller(server.url, token),
    user: null,
    householdId: null,
    ...fields,
  };
}

/** A signed-in user without a household. The session is inserted directly, to stay clear of the sign-in limits. */
export async function createUser(server, email = `${randomUUID()}@example.com`) {
  const token = generateToken();
  await server.database.query(
    `WITH account AS (INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id)
     INSERT INTO sessions (token_hash, user_id, name) SELECT $2, id, 'Test phone' FROM account`,
    [email, hashSecret(token)],
  );
  const actor = createActor(server, token);
  return { ...actor, ...(await actor.callApi('GET', '/me')) };
}

/** The owner Alex, the adult Sam and the children Mia and Leo, with no content. Pass it to addSampleContent for some. */
export async function createFamily(server, timeZone = 'America/New_York') {
  const [owner, partner] = await Promise.all([createUser(server), createUser(server)]);
  const household = await createSampleHousehold({ owner: owner.callApi, partner: partner.callApi }, timeZone);
  const { householdId } = household;
  return { ...household, owner: { ...owner, householdId }, partner: { ...partner, householdId } };
}

export async function createKiosk(server, family, { lockdown = false } = {}) {
  const { token } = await family.owner.callApi('POST', '/kiosk/start', { pinHash: KIOSK_PIN_HASH, lockdown });
  return createActor(server, token, { householdId: family.householdId });
}

export function getSnapshot(actor, since = '') {
  return actor.callApi('GET', `/households/${actor.householdId}/snapshot?since=${encodeURIComponent(since)}`);
}
