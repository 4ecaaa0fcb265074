import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEnvironment } from '@fridgeside/server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres:///fridgeside',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'hello@example.com',
};

test('three settings are enough, and an empty one counts as unset', () => {
  const { PORT, HOST, TRUST_PROXY, PUBLIC_URL } = parseEnvironment({
    ...REQUIRED,
    PORT: '',
    PUBLIC_URL: ' ',
  });
  assert.deepEqual([PORT, HOST, TRUST_PROXY, PUBLIC_URL], [3000, '127.0.0.1', 0, undefined]);
});

test('every missing setting is named in one error', () => {
  assert.throws(() => parseEnvironment({}), /DATABASE_URL must.*\nSMTP_URL must.*\nMAIL_FROM must/);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://user:secret@localhost/fridgeside'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['SMTP_URL', 'smtps://user:12#secret@mail.example.com'],
  ['MAIL_FROM', 'Nobody'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'https://example.com/fridgeside'],
  ['TRUST_PROXY', 'true'],
]) {
  test(`${name}=${value} is refused without repeating the value`, () => {
    assert.throws(
      () => parseEnvironment({ ...REQUIRED, [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  });
}
