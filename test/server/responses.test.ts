import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { createFamily } from '../support/accounts';
import { startFileServer } from './helpers';

const server = await startFileServer();
const http = supertest(server.url);

test('an unknown path answers with a JSON 404 and the security headers', async () => {
  await http
    .get('/.git/config')
    .expect(404)
    .expect('Content-Type', 'application/json; charset=utf-8')
    .expect('Cache-Control', 'no-store')
    .expect('X-Content-Type-Options', 'nosniff')
    .expect('Strict-Transport-Security', /max-age=31536000/)
    .expect('Content-Security-Policy', /default-src 'none'/);
});

test('a preflight from another origin is not granted', async () => {
  const { headers } = await http
    .options('/auth/code')
    .set({ Origin: 'https://example.com', 'Access-Control-Request-Method': 'POST' });
  assert.equal(headers['access-control-allow-origin'], undefined);
});

test('a body that a browser sends without a preflight is not read', async () => {
  await http.post('/auth/code').type('text/plain').send('{"email":"alex@example.com"}').expect(400);
  await http.post('/auth/code').type('form').send({ email: 'alex@example.com' }).expect(400);
});

test('logs name the failing route and hold no token, code, address or content', async () => {
  const { owner, partner } = await createFamily(server);
  const { email } = owner.user;
  const invite = await owner.callApi('POST', '/invites');
  await http.post('/auth/code').send({ email }).expect(204);
  const code = server.mailbox.findLatestCode(email);
  await http.post('/auth/verify').type('json').send(`{"email":"${email}","code":"${code}",`).expect(400);
  await partner.http.delete(`/invites/${invite.code}`).expect(403);
  await http.get(`/${invite.code}?token=${owner.token}`).expect(404);
  // PostgreSQL quotes the value in the message of this error.
  await server.database.query('ALTER TABLE meals ADD CHECK (dinner::integer > 0)');
  const { text } = await owner.http
    .put('/meals/2027-03-02')
    .send({ dinner: 'Surprise\n    at cake' })
    .expect(500);

  const { resource, route, error } = JSON.parse(server.logLines.at(-1));
  assert.deepEqual([resource, route, error.code], ['meals', '/:date', '22P02']);
  const loggedText = server.logLines.join().replace(/"(time|pid)":\d+/g, '') + text;
  for (const secret of [
    owner.token,
    partner.token,
    code,
    invite.code,
    email,
    '127.0.0.1',
    'Surprise',
    'cake',
  ]) {
    assert.ok(!loggedText.includes(secret), secret);
  }
});
