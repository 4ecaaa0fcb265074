import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAppInviteLink, buildWebInviteLink, findInviteLink } from '../../mobile/src/lib/inviteLinks';

const CURRENT_SERVER_URL = 'https://current.example';
const INVITE = { code: 'ACDE2345', serverUrl: 'https://home.example' };

for (const text of [
  buildWebInviteLink(INVITE),
  buildAppInviteLink(INVITE),
  'HTTPS://Home.Example:443/app/join/acde2345/',
  'https://home.example/app/join/ACDE2345?server=https://other.example',
  'Join us (https://home.example/app/join/ACDE2345).\nSee you!',
  'fridgeside://app/join/ACDE2345?server=https://home.example/',
]) {
  test(`finds the invite in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(findInviteLink(text, CURRENT_SERVER_URL), INVITE);
  });
}

test('an app link without a server belongs to the current server', () => {
  const invite = findInviteLink('fridgeside://app/join/ACDE2345', CURRENT_SERVER_URL);
  assert.equal(invite.serverUrl, CURRENT_SERVER_URL);
});

for (const text of [
  '',
  'WIFI:S:Home;P:secret;;',
  'https://home.example/app/join/ACDE234',
  'https://home.example/app/join/ACDE23456',
  'https://home.example@other.example/app/join/ACDE2345',
  'fridgeside://app/join/ACDE2345?server=ftp://home.example',
  'fridgeside://app/join/ACDE2345?server=%',
]) {
  test(`finds no invite in ${JSON.stringify(text)}`, () => {
    assert.equal(findInviteLink(text, CURRENT_SERVER_URL), null);
  });
}
