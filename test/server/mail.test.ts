import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMailer, getTlsOptions, RecipientRejectedError } from '@fridgeside/server/services/mailer';
import { startMailbox } from '../support/mailbox';

const EMAIL = 'alex@example.com';
const PASSWORD = 'p@ss/w#rd: 100%';
const CREDENTIALS = `${encodeURIComponent(EMAIL)}:${encodeURIComponent(PASSWORD)}`;

// smtp-server presents its built-in self-signed certificate.
const STARTTLS = { disabledCommands: [], authOptional: true };
const AUTH = {
  disabledCommands: [],
  onAuth: ({ username, password }, _session, callback) =>
    callback(null, { user: username === EMAIL && password === PASSWORD }),
};

async function sendCode(context, origin, serverOptions, query = '') {
  const mailbox = await startMailbox(0, serverOptions);
  context.after(() => mailbox.close());
  await createSmtpMailer(`${origin}:${mailbox.port}${query}`, 'hello@example.com').sendSignInCode(
    EMAIL,
    '482913',
  );
  return mailbox;
}

function refuseRecipient(responseCode, message) {
  return {
    onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(message), { responseCode })),
  };
}

for (const [description, origin, serverOptions, isSecure] of [
  ['a plain relay', 'smtp://127.0.0.1', {}, false],
  ['a loopback relay with a self-signed certificate', 'smtp://127.0.0.1', STARTTLS, true],
  ['STARTTLS with a password in the URL', `smtp://${CREDENTIALS}@127.0.0.1`, AUTH, true],
  ['smtps with a password in the URL', `smtps://${CREDENTIALS}@127.0.0.1`, { ...AUTH, secure: true }, true],
]) {
  test(`mail is delivered through ${description}`, async (context) => {
    const mailbox = await sendCode(context, origin, serverOptions);
    assert.deepEqual([mailbox.findLatestCode(EMAIL), mailbox.messages[0].isSecure], ['482913', isSecure]);
  });
}

test('only localhost and loopback addresses skip the certificate check', () => {
  const loopbackHosts = ['localhost', '127.0.0.1', '[::1]'];
  const otherHosts = ['localhost.example.com', '127.0.0.1.example.com', '192.168.1.2'];
  const skipsCertificateCheck = (host) => !getTlsOptions(`smtp://${host}:587`).rejectUnauthorized;
  assert.deepEqual([...loopbackHosts, ...otherHosts].filter(skipsCertificateCheck), loopbackHosts);
});

test('requireTLS in the URL refuses a server without STARTTLS', async (context) => {
  await assert.rejects(sendCode(context, 'smtp://127.0.0.1', {}, '?requireTLS=true'), { code: 'ETLS' });
});

test('a wrong password fails with EAUTH', async (context) => {
  await assert.rejects(sendCode(context, 'smtp://alex:wrong@127.0.0.1', AUTH), { code: 'EAUTH' });
});

test('an unknown mailbox is a fault of the address', async (context) => {
  const serverOptions = refuseRecipient(550, '5.1.1 No such user');
  await assert.rejects(sendCode(context, 'smtp://127.0.0.1', serverOptions), RecipientRejectedError);
});

test('a refusal to relay is not blamed on the address', async (context) => {
  const serverOptions = refuseRecipient(550, '5.7.1 Relaying denied');
  await assert.rejects(sendCode(context, 'smtp://127.0.0.1', serverOptions), { code: 'EENVELOPE' });
});
