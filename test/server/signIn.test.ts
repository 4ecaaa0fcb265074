import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import supertest from 'supertest';
import { createActor, createFamily, createUser } from '../support/accounts';
import { listStatuses, startFileServer } from './helpers';

const server = await startFileServer();
const http = supertest(server.url);
let email;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.database.query('DELETE FROM rate_limit_hits');
});

async function requestCode(address = email) {
  await http.post('/auth/code').send({ email: address }).expect(204);
  return server.mailbox.findLatestCode(address);
}

function verifyCode(code, address = email) {
  return http.post('/auth/verify').send({ email: address, code });
}

async function sendWrongCodes(rightCode, count) {
  for (let index = 0; index < count; index++) {
    await verifyCode(rightCode === '000000' ? '000001' : '000000').expect(400);
  }
}

function backdateRows(table, interval) {
  return server.database.query(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [interval]);
}

test('the code in the mail subject signs a new user in, without a household', async () => {
  const { body } = await verifyCode(await requestCode()).expect(200);
  assert.deepEqual([body.user.email, body.householdId], [email, null]);
  await createActor(server, body.token).http.get('/me').expect(200, { user: body.user, householdId: null });
});

test('a known user signs in to their household with a new token', async () => {
  const { owner } = await createFamily(server);
  const { body } = await verifyCode(await requestCode(owner.user.email), owner.user.email);
  assert.deepEqual([body.user.id, body.householdId], [owner.user.id, owner.householdId]);
  assert.notEqual(body.token, owner.token);
});

test('an address ignores case and outer spaces', async () => {
  await http
    .post('/auth/code')
    .send({ email: ` ${email.toUpperCase()} ` })
    .expect(204);
  await verifyCode(server.mailbox.findLatestCode(email)).expect(200);
});

test('a code ignores spaces and dashes', async () => {
  const code = await requestCode();
  await verifyCode(` ${code.slice(0, 2)}-${code.slice(2, 4)} ${code.slice(4)} `).expect(200);
});

test('an address that could add a recipient or a mail header is refused', async () => {
  for (const address of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'nobody']) {
    const { body } = await http.post('/auth/code').send({ email: address }).expect(400);
    assert.equal(body.error.field, 'email');
  }
});

test('a code works once, even when sent three times at once', async () => {
  const code = await requestCode();
  assert.deepEqual(listStatuses(await Promise.all([1, 2, 3].map(() => verifyCode(code)))), [200, 400, 400]);
});

test('a code does not sign in another address', async () => {
  await verifyCode(await requestCode(), 'other@example.com').expect(400);
});

for (const [age, status] of [
  ['9 minutes', 200],
  ['10 minutes', 400],
]) {
  test(`a code that is ${age} old answers ${status}`, async () => {
    const code = await requestCode();
    await backdateRows('sign_in_codes', age);
    await verifyCode(code).expect(status);
  });
}

test('asking for another code leaves the first valid', async () => {
  const firstCode = await requestCode();
  await requestCode();
  await verifyCode(firstCode).expect(200);
});

test('four wrong tries leave a code valid', async () => {
  const code = await requestCode();
  await sendWrongCodes(code, 4);
  await verifyCode(code).expect(200);
});

test('five wrong tries cancel all codes of the address', async () => {
  const codes = [await requestCode(), await requestCode()];
  await sendWrongCodes(codes[0], 5);
  for (const code of codes) await verifyCode(code).expect(400);
});

test('an address gets five codes in 15 minutes', async () => {
  for (let index = 0; index < 5; index++) await requestCode();
  const { headers } = await http.post('/auth/code').send({ email }).expect(429);
  assert.ok(headers['retry-after'] > 800 && headers['retry-after'] <= 900);
  await backdateRows('rate_limit_hits', '15 minutes');
  await requestCode();
});

test('an address gets 30 wrong tries a day', async () => {
  await sendWrongCodes('', 30);
  const code = await requestCode();
  await verifyCode(code).expect(429);
  await backdateRows('rate_limit_hits', '1 day');
  await verifyCode(code).expect(200);
});

test('an IP address gets 60 codes an hour, whatever X-Forwarded-For says', async () => {
  const requests = Array.from({ length: 61 }, (_, index) =>
    http
      .post('/auth/code')
      .set('X-Forwarded-For', `192.0.2.${index}`)
      .send({ email: `${index}${email}` }),
  );
  assert.deepEqual(listStatuses(await Promise.all(requests)), [...Array(60).fill(204), 429]);
});

test('tokens and codes are stored as SHA-256 hashes', async () => {
  const { token } = (await verifyCode(await requestCode())).body;
  const rows = await server.database.query(
    `SELECT FROM sessions WHERE token_hash = sha256($1) UNION ALL SELECT FROM sign_in_codes WHERE code_hash = sha256($2)`,
    [token, `${email}:${await requestCode()}`],
  );
  assert.equal(rows.length, 2);
});

test('signing out ends that session only', async () => {
  const [phone, laptop] = [await createUser(server, email), await createUser(server, email)];
  await phone.http.post('/auth/sign-out').expect(204);
  await phone.http.get('/me').expect(401);
  await laptop.http.get('/me').expect(200);
});
