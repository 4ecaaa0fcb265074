import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashText } from '../../mobile/adapters/browser/crypto';
import { createPinHash, verifyPin } from '../../mobile/src/lib/pinHash';
import { pinFormSchema } from '../../mobile/src/screens/kiosk/setup/pinFormSchema';
import { KioskStore } from '../../mobile/src/store/kioskState';
import { KIOSK_PIN, KIOSK_PIN_HASH } from '../support/accounts';

const START_MS = Date.parse('2027-03-13T12:00:00Z');

async function createKioskStore(context, setItem = async () => undefined) {
  context.mock.timers.enable({ apis: ['Date'], now: START_MS });
  const kiosk = new KioskStore({ getItem: async () => JSON.stringify({ pinHash: KIOSK_PIN_HASH }), setItem });
  await kiosk.load();
  return kiosk;
}

function submitWrongPins(kiosk, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => kiosk.submitPin('0000', hashText)));
}

test('a PIN hash is the salt in hex, then the SHA-256 of that text and the PIN', async () => {
  assert.equal(await createPinHash(KIOSK_PIN, Uint8Array.of(0xab, 0x12), hashText), KIOSK_PIN_HASH);
});

test('a PIN with an extra leading zero is another PIN', async () => {
  assert.equal(await verifyPin(`0${KIOSK_PIN}`, KIOSK_PIN_HASH, hashText), false);
});

test('spaces and full-width digits give the PIN that the pad can type', () => {
  assert.equal(pinFormSchema.parse({ pin: '１２３４', repeatedPin: ' 12 34', lockdown: false }).pin, '1234');
});

test('the fifth wrong PIN locks the pad, even against the right PIN', async (context) => {
  const kiosk = await createKioskStore(context);
  assert.deepEqual(await submitWrongPins(kiosk, 5), ['wrong', 'wrong', 'wrong', 'wrong', 'locked']);
  assert.equal(await kiosk.submitPin(KIOSK_PIN, hashText), 'locked');
  assert.equal(kiosk.store.getState().isExited, false);
});

test('the right PIN resets the count of wrong tries', async (context) => {
  const kiosk = await createKioskStore(context);
  await submitWrongPins(kiosk, 4);
  await kiosk.submitPin(KIOSK_PIN, hashText);
  assert.equal(kiosk.countRemainingAttempts(), 5);
});

test('a new PIN lifts the lock', async (context) => {
  const kiosk = await createKioskStore(context);
  await submitWrongPins(kiosk, 5);
  await kiosk.setPinHash(await createPinHash('5678', Uint8Array.of(1), hashText));
  assert.equal(await kiosk.submitPin('5678', hashText), 'accepted');
});

test('setting the clock back does not lengthen the lock', async (context) => {
  const kiosk = await createKioskStore(context);
  await submitWrongPins(kiosk, 5);
  context.mock.timers.setTime(START_MS - 86_400_000);
  kiosk.clampLock();
  context.mock.timers.tick(60_000);
  assert.equal(await kiosk.submitPin(KIOSK_PIN, hashText), 'accepted');
});

test('the pad still locks when the storage is full', async (context) => {
  const kiosk = await createKioskStore(context, () => Promise.reject(new Error('Quota exceeded')));
  assert.equal((await submitWrongPins(kiosk, 5)).at(-1), 'locked');
});
